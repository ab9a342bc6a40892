import type { Database } from './connection';

/** Reads a long table as one JSON value, which crosses from SQLite far faster than its rows do. */
export async function selectTuples<Tuple>(
  db: Database,
  columns: string,
  source: string,
): Promise<Tuple[]> {
  const row = await db.getFirstAsync<{ tuples: string }>(
    `SELECT json_group_array(json_array(${columns})) AS tuples FROM (SELECT ${columns} FROM ${source})`,
  );
  return JSON.parse(row?.tuples ?? '[]') as Tuple[];
}

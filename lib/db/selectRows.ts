import { createStore } from 'zustand/vanilla';
import { report } from '../report';
import type { Database } from './connection';

/** The last is how a browser reports a damaged page. */
const DAMAGE = /malformed|no such (?:table|column)|Error finalizing statement/;

/** The tables that could not be read in this process. */
export const damagedTables = createStore<ReadonlySet<string>>(() => new Set());

export const isDamaged = (table: string): boolean => damagedTables.getState().has(table);

/**
 * Reads rows as arrays, in one JSON value, which crosses from SQLite far faster than rows do.
 * A damaged table reads as empty and is listed in `damagedTables`, so that the rest still works.
 */
export async function selectRows<Row>(
  db: Database,
  table: string,
  columns: string,
  clauses = '',
  params: string[] = [],
): Promise<Row[]> {
  if (isDamaged(table)) return [];
  try {
    const result = await db.getFirstAsync<{ json: string }>(
      `SELECT json_group_array(json_array(${columns})) AS json
       FROM (SELECT ${columns} FROM ${table} ${clauses})`,
      params,
    );
    return JSON.parse(result?.json ?? '[]') as Row[];
  } catch (error) {
    if (!DAMAGE.test(String(error))) throw error;
    report(error);
    damagedTables.setState(new Set(damagedTables.getState()).add(table), true);
    return [];
  }
}

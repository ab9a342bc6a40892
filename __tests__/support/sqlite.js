import initSqlJs from 'sql.js';
import { device, step } from './device';

const engine = (globalThis.sqlEngine ??= initSqlJs());

export async function installDatabase(bytes) {
  device.database?.close();
  device.database = new (await engine).Database(bytes);
}

export function query(sql, params = []) {
  const statement = device.database.prepare(sql, params);
  const rows = [];
  try {
    while (statement.step()) rows.push(statement.getAsObject());
  } finally {
    statement.free();
  }
  return rows;
}

/** The part of expo-sqlite's async API that the app uses, on a real SQLite engine. */
export async function openDatabaseAsync() {
  const execAsync = async (sql) => void device.database.exec(sql);
  return {
    execAsync,
    getAllAsync: async (sql, params) => query(sql, params),
    getFirstAsync: async (sql, params) => query(sql, params)[0] ?? null,
    async runAsync(sql, params) {
      if (device.writesUntilFailure-- <= 0) throw new Error(`database or disk is full: ${params}`);
      step();
      device.writes += 1;
      query(sql, params);
    },
    async withTransactionAsync(task) {
      try {
        await execAsync('BEGIN');
        await task();
        step();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
  };
}

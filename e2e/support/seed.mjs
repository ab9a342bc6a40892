import { readFileSync } from 'node:fs';
import { expect } from '@playwright/test';
import initSqlJs from 'sql.js';

const FIXTURE = new URL('../../__tests__/fixtures/version-1.db', import.meta.url);
/** expo-sqlite keeps the file's name in a header of this size, before the database itself. */
const HEADER_BYTES = 4096;

/** The database of a reader who has just finished onboarding, with `sql` run on it. */
async function makeDatabase(sql = '') {
  const database = new (await initSqlJs()).Database(readFileSync(FIXTURE));
  const [{ values: tables }] = database.exec(
    "SELECT name FROM sqlite_master WHERE type = 'table' AND name != 'settings'",
  );
  const topics = Object.keys(
    JSON.parse(readFileSync(new URL('../../data/strings/en.json', import.meta.url))).topics,
  );
  database.exec(`${tables.map(([name]) => `DELETE FROM ${name};`).join('')}
    REPLACE INTO settings VALUES (1, 'en', '${JSON.stringify(topics)}', 1, 'system', 1, 1, 1, 1); ${sql}`);
  return Buffer.from(database.export());
}

/** Puts the database where the app keeps it, and leaves the app closed. */
export async function seedDatabase(page, sql, origin = '') {
  await page.goto(`${origin}/`);
  await page.getByTestId('onboarding-next').waitFor();
  await page.goto(`${origin}/metadata.json`);
  const write = async ([base64, position]) => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const handle of folder.values()) {
      if (!(await (await handle.getFile()).slice(0, 512).text()).includes('daily-quotes.db\0'))
        continue;
      const file = await handle.createWritable({ keepExistingData: true });
      await file.truncate(position);
      await file.write({
        type: 'write',
        position,
        data: Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)),
      });
      return file.close();
    }
    throw new Error('The app has made no database');
  };
  const bytes = (await makeDatabase(sql)).toString('base64');
  // The app's worker lets go of the file a moment after its page has gone.
  await expect(() => page.evaluate(write, [bytes, HEADER_BYTES])).toPass({ timeout: 10_000 });
}

import type { LocalDate } from '../clock';
import type { Database } from './connection';
import { selectRows } from './selectRows';

/** Whether the reader had a quote before this date, however long ago. */
export async function hasEarlierDay(db: Database, date: LocalDate): Promise<boolean> {
  return (await selectRows(db, 'daily_pick', 'date', 'WHERE date < ? LIMIT 1', [date])).length > 0;
}

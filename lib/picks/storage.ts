import type { Moment } from '../clock';
import type { Database } from '../db/connection';
import { readFavorites } from '../db/favorites';
import { readHidden } from '../db/hidden';
import { readOwnQuoteTopics } from '../db/ownQuotes';
import {
  deletePicks,
  insertReplacedPicks,
  readPicks,
  readReplacedPicks,
  writePicks,
} from '../db/picks';
import {
  readPlannedPool,
  writeLastRefresh,
  writePlannedPool,
  type LastRefresh,
} from '../db/planBasis';
import { isDamaged } from '../db/selectRows';
import { readSettings } from '../db/settings';
import type { Decision, PickState } from './decide';

export async function readPickState(db: Database): Promise<PickState> {
  const [settings, ownQuotes, hidden, picks, replaced, plannedPool] = await Promise.all([
    readSettings(db),
    readOwnQuoteTopics(db),
    readHidden(db),
    readPicks(db),
    readReplacedPicks(db),
    readPlannedPool(db),
  ]);
  const favorites = settings.drawFrom === 'favorites' ? await readFavorites(db) : new Map();
  return { settings, ownQuotes, hidden, favorites, picks, replaced, plannedPool };
}

/** Writes only what differs. A damaged side table does not hold back the picks. */
export async function writePickChanges(
  db: Database,
  { dropped, changed, replaced, newPool }: Decision,
  { date, instant }: Moment,
  newLastRefresh: LastRefresh | null,
): Promise<void> {
  if (dropped.length > 0) await deletePicks(db, dropped);
  if (changed.length > 0) await writePicks(db, changed, instant);
  if (replaced.length > 0 && !isDamaged('replaced_pick')) await insertReplacedPicks(db, replaced);
  if (newPool !== null && !isDamaged('plan_basis')) await writePlannedPool(db, date, newPool);
  if (newLastRefresh && !isDamaged('last_refresh')) await writeLastRefresh(db, newLastRefresh);
}

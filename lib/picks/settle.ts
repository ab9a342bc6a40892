import { shiftDate, type LocalDate, type Moment } from '../clock';
import type { Database } from '../db/connection';
import { readOwnQuotesPickedSince, readOwnQuoteTopics } from '../db/ownQuotes';
import { readPicks, readPlanBasis, replacePicks, writePlanBasis } from '../db/picks';
import { readSettings, type Settings } from '../db/settings';
import { byOwnRef, LIBRARY, type OwnQuotes, type QuoteRef } from '../library/quotes';
import { DAYS_PLANNED_AHEAD, planPicks } from './plan';
import { eligiblePool } from './pool';
import { progressThrough, type Progress } from './progress';

const DAYS_OF_HISTORY = 30;

/** What one refresh found: all that Today, History, the widget and the reminders draw from. */
export type Settled = {
  today: LocalDate;
  settings: Settings;
  /** From the first day of History to the last planned day, oldest first. */
  picks: ReadonlyMap<LocalDate, QuoteRef>;
  /** The reader's own quotes among those picks. */
  ownQuotes: OwnQuotes;
  progress: Progress;
};

/** Brings the stored picks in line with the date and the pool, writing only what differs. */
export async function settlePicks(
  db: Database,
  { date: today, instant }: Moment,
  random: () => number,
): Promise<Settled> {
  const [settings, ownTopics, picks, basis] = await Promise.all([
    readSettings(db),
    readOwnQuoteTopics(db),
    readPicks(db),
    readPlanBasis(db),
  ]);
  if (!settings.onboardingDone) {
    return {
      today,
      settings,
      picks: new Map(),
      ownQuotes: new Map(),
      progress: { seen: 0, total: 0 },
    };
  }

  const pool = eligiblePool(settings, ownTopics);
  const poolKey = pool.join();
  const samePool = basis?.pool === poolKey;
  const ahead = planPicks({
    today,
    picks,
    pool,
    exists: (ref) => LIBRARY.has(ref) || ownTopics.has(ref),
    replan: !samePool || today < basis.date,
    random,
  });

  const earlier = picks.filter(({ date }) => date < today);
  const dropped = picks.slice(earlier.length).filter((pick) => !ahead.includes(pick));
  const added = ahead.filter((pick) => !picks.includes(pick, earlier.length));
  if (dropped.length + added.length > 0) await replacePicks(db, dropped, added, instant);
  if (!samePool || basis.date !== today) await writePlanBasis(db, { date: today, pool: poolKey });

  const [first, last] = [shiftDate(today, -DAYS_OF_HISTORY), shiftDate(today, DAYS_PLANNED_AHEAD)];
  const inView = [...earlier.slice(-DAYS_OF_HISTORY), ...ahead].filter(
    ({ date }) => date >= first && date <= last,
  );
  return {
    today,
    settings,
    picks: new Map(inView.map(({ date, ref }) => [date, ref])),
    ownQuotes: byOwnRef(ownTopics.size > 0 ? await readOwnQuotesPickedSince(db, first) : []),
    progress: progressThrough(
      pool,
      earlier,
      ahead.find(({ date }) => date === today),
    ),
  };
}

/** The dates that History lists, newest first. */
export function pastDates({ picks, today }: Settled): LocalDate[] {
  return [...picks.keys()].filter((date) => date < today).reverse();
}

import type { LocalDate, Moment } from '../clock';
import { transaction } from '../db/connection';
import { readLastRefresh, type LastRefresh } from '../db/planBasis';
import { report } from '../report';
import type { Settings } from '../settings';
import { askWhatRemindersShowed, askWhatWidgetShowed } from './askSystem';
import { decidePicks, type DailyPicks } from './decide';
import { readPickState, writePickChanges } from './storage';
import type { DayPick } from './types';

/** What the widget and the reminders may rely on: a restart loses no pick in it. */
export type StoredPicks = Pick<DailyPicks, 'today' | 'picks'> & {
  settings: Settings;
  /** False if the update could not be written. */
  saved: boolean;
};

/** Picks that were shown but are not stored yet, as on a full disk. Each update tries again. */
const unsaved = new Map<LocalDate, DayPick>();
/** So that a widget's removal is not forgotten. A placing is, or it would count the days before it. */
let unsavedRefresh: LastRefresh | undefined;

export function noteSeen(pick: DayPick): void {
  unsaved.set(pick.date, { ...pick, status: 'seen' });
}

/**
 * Brings the picks up to date with the day, the pool and what was seen, in one transaction.
 * `show` gets them before the write if today's pick is a stored one, and else after it, so that a
 * restart cannot change a quote that was shown. It rejects only if the picks cannot be read.
 */
export async function updatePicks(
  moment: Moment,
  random: () => number,
  show: (daily: DailyPicks, widgetPlaced: boolean) => void,
): Promise<StoredPicks> {
  const today = moment.date;
  const last = unsavedRefresh ?? (await transaction(readLastRefresh));
  const [widget, reminders] = await Promise.all([
    askWhatWidgetShowed(moment, last),
    askWhatRemindersShowed(moment),
  ]);
  const current = { zone: moment.zone, widgetPlaced: widget.placed };
  const moved =
    unsavedRefresh || last?.zone !== current.zone || last.widgetPlaced !== current.widgetPlaced;
  let ifUnsaved: StoredPicks | undefined;
  let toShowAfterWrite: DailyPicks | undefined;

  try {
    const { written, ...stored } = await transaction(async (db) => {
      const state = await readPickState(db);
      const { settings } = state;
      if (!settings.onboardingDone) return { settings, picks: new Map(), written: [] };

      const decision = decidePicks(
        state,
        [...unsaved.values()],
        { widget, reminders },
        today,
        random,
      );
      for (const pick of decision.changed)
        if (pick.date === today || pick.status !== 'planned') unsaved.set(pick.date, pick);
      const writing = [...unsaved.values()];
      const storedToday = state.picks.find(({ date }) => date === today);
      if (storedToday?.ref === decision.daily.todayPick?.ref) show(decision.daily, widget.placed);
      else toShowAfterWrite = decision.daily;

      ifUnsaved = { today, settings, picks: decision.picksIfUnsaved, saved: false };
      await writePickChanges(db, decision, moment, moved ? current : null);
      return { settings, picks: decision.daily.picks, written: writing };
    });
    for (const pick of written) if (unsaved.get(pick.date) === pick) unsaved.delete(pick.date);
    unsavedRefresh = undefined;
    return { ...stored, today, saved: true };
  } catch (error) {
    if (!ifUnsaved) throw error;
    report(error);
    if (moved && !widget.placed) unsavedRefresh = current;
    return ifUnsaved;
  } finally {
    if (toShowAfterWrite) show(toShowAfterWrite, widget.placed);
  }
}

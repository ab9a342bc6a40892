import { createStore } from 'zustand/vanilla';
import { now } from './clock';
import { mergeCalls } from './mergeCalls';
import { loadDailyQuotes, type DailyQuotes } from './picks/dailyQuotes';
import type { DailyPicks } from './picks/decide';
import { updatePicks } from './picks/update';
import { syncReminders, type ReminderStatus } from './reminders/sync';
import { report } from './report';
import { syncWidget } from './widget/sync';

export type RefreshState = {
  /** Null until onboarding is done and the picks have been read. */
  daily: DailyPicks | null;
  /** Whether the latest refresh could not read the picks. */
  failed: boolean;
  /** Null until the system has been asked. */
  widgetPlaced: boolean | null;
  reminders: ReminderStatus | null;
};

/** Screens follow this, whoever asked for the refresh. */
export const refreshState = createStore<RefreshState>(() => ({
  daily: null,
  failed: false,
  widgetPlaced: null,
  reminders: null,
}));

let latest: DailyQuotes | null = null;

const refreshPicks = mergeCalls(async (): Promise<boolean> => {
  try {
    const stored = await updatePicks(now(), Math.random, (daily, widgetPlaced) =>
      refreshState.setState({ daily, widgetPlaced, failed: false }),
    );
    latest = await loadDailyQuotes(stored);
    return true;
  } catch (error) {
    report(error);
    refreshState.setState({ failed: true });
    return false;
  }
});

/** Each runs in its own queue, so that a slow or failing one holds up nothing else. */
const syncs = [
  syncWidget,
  async (daily: DailyQuotes) => refreshState.setState({ reminders: await syncReminders(daily) }),
].map((sync) => mergeCalls(async () => latest && sync(latest).catch(report)));

/**
 * The one refresh path: updates the picks, then the widget and the reminders from them.
 * Overlapping calls merge. It never rejects; false means that the picks could not be read.
 */
export async function refresh(): Promise<boolean> {
  if (!(await refreshPicks())) return false;
  await Promise.all(syncs.map((sync) => sync()));
  return true;
}

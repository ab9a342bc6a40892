import { createStore } from 'zustand/vanilla';
import { now } from './clock';
import { transaction } from './db/connection';
import { mergeCalls } from './mergeCalls';
import { settlePicks, type Settled } from './picks/settle';
import { syncReminders, type ReminderStatus } from './reminders/sync';
import { report } from './report';
import { feedWidget } from './widget/feed';

export type RefreshOutcome = {
  settled: Settled | null;
  /** Why the latest refresh could not settle the picks, if it could not. */
  failure: { error: unknown } | null;
  reminders: ReminderStatus | null;
};

/** Screens follow this, whoever asked for the refresh. */
export const refreshOutcome = createStore<RefreshOutcome>(() => ({
  settled: null,
  failure: null,
  reminders: null,
}));

/** A refresh's first half. False if the picks could not be settled. */
export const refreshPicks = mergeCalls(async (): Promise<boolean> => {
  try {
    const settled = await transaction((db) => settlePicks(db, now(), Math.random));
    refreshOutcome.setState({ settled, failure: null });
    return true;
  } catch (error) {
    report(error);
    refreshOutcome.setState({ failure: { error } });
    return false;
  }
});

/** Each outlet runs in its own lane, so that a slow or failing one holds up nothing else. */
function outlet(feed: (settled: Settled) => Promise<void>): () => Promise<void> {
  return mergeCalls(async () => {
    const { settled } = refreshOutcome.getState();
    if (settled) await feed(settled).catch(report);
  });
}

const outlets = [
  outlet(feedWidget),
  outlet(async (settled) => refreshOutcome.setState({ reminders: await syncReminders(settled) })),
];

/** A refresh's second half. */
export async function feedOutlets(): Promise<void> {
  await Promise.all(outlets.map((feed) => feed()));
}

/**
 * The one refresh path: settles the picks, then feeds the widget and the reminders from them.
 * Overlapping calls merge. It never rejects; false means that the picks could not be settled.
 */
export async function refresh(): Promise<boolean> {
  if (!(await refreshPicks())) return false;
  await feedOutlets();
  return true;
}

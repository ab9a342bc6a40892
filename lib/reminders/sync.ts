import { now } from '../clock';
import { transaction } from '../db/connection';
import { readLedger, writeLedger, type LedgerEntry } from '../db/ledger';
import { readReminders } from '../db/reminders';
import { loadLanguagePack } from '../library/languagePack';
import { quotesByDate } from '../picks/quotesByDate';
import type { Settled } from '../picks/settle';
import { report } from '../report';
import { findDelivered } from './deliveries';
import { DUE_WITHIN_MS, planNotices, type PlannedNotice } from './plan';
import { scheduler } from './scheduler';
import type { Notice, Permission } from './types';

export type ReminderStatus = {
  access: Permission | 'failed';
  next?: PlannedNotice;
};

// Android drops alarms on a force stop but still lists them, so each process sets them all once.
let armed = false;

/** Has the next refresh set every alarm again, as it must once exact alarms are allowed. */
export function rearmAtNextRefresh(): void {
  armed = false;
}

const sameNotice = (a: Notice, b: Notice | undefined): boolean =>
  a.date.getTime() === b?.date.getTime() && a.title === b.title && a.body === b.body;

const ledgerKey = (entries: LedgerEntry[]): string =>
  entries
    .map(({ id, dueAt, delivered }) => [id, dueAt, delivered].join())
    .sort()
    .join();

async function bringInLine(settled: Settled): Promise<ReminderStatus> {
  const access = await scheduler.readPermission();
  if (access === 'unsupported') return { access };

  const pack = await loadLanguagePack(settled.settings.language);
  const [reminders, stored] = await transaction((db) =>
    Promise.all([readReminders(db), readLedger(db)]),
  );
  const pending = await scheduler.listPending();
  const moment = now();
  const delivered = findDelivered(stored, pending, moment.instant);
  const wanted = planNotices({
    moment,
    reminders: access === 'granted' ? reminders : [],
    quotes: quotesByDate(settled, pack),
    pending,
    deliveredIds: new Set(delivered.map(({ id }) => id)),
    t: pack.t,
  });

  const wantedIds = new Set(wanted.map(({ id }) => id));
  const held = new Map(
    pending.filter(({ id }) => wantedIds.has(id)).map((notice) => [notice.id, notice]),
  );
  let savedKey = ledgerKey(stored);
  async function saveLedger(): Promise<void> {
    const entries = [...held.values()].map(({ id, date }) => ({
      id,
      dueAt: date.getTime(),
      delivered: false,
    }));
    const ledger = [...delivered, ...entries];
    if (ledgerKey(ledger) !== savedKey) await transaction((db) => writeLedger(db, ledger));
    savedKey = ledgerKey(ledger);
  }

  // Struck from the ledger first, so that a cancelled notification never passes for a delivered one.
  await saveLedger();
  if (wanted.length === 0 && pending.length > 0) await scheduler.cancelAll();
  else for (const { id } of pending) if (!wantedIds.has(id)) await scheduler.cancel(id);

  try {
    for (const notice of wanted) {
      const due = notice.date.getTime() <= moment.instant + DUE_WITHIN_MS;
      if (sameNotice(notice, held.get(notice.id)) && (armed || due)) continue;
      await scheduler.schedule(notice.id, notice.date, notice.title, notice.body);
      held.set(notice.id, notice);
    }
  } finally {
    await saveLedger();
  }
  armed = true;
  return { access, next: wanted.find(({ date }) => date.getTime() > moment.instant) };
}

/** Makes the system's pending list match the plan. A failure is reported, and shown in Settings. */
export function syncReminders(settled: Settled): Promise<ReminderStatus> {
  return bringInLine(settled).catch((error: unknown) => {
    report(error);
    return { access: 'failed' };
  });
}

import type { Moment } from '../clock';
import {
  addDatedRefs,
  deletePlannedPicks,
  readDatedQuotes,
  readDatedRefs,
  writeDatedQuotes,
  writeReplacedPicks,
} from '../db/backup';
import type { Database } from '../db/connection';
import { readHidden } from '../db/hidden';
import { readOwnQuoteTopics } from '../db/ownQuotes';
import { readPicks, readReplacedPicks, writePicks } from '../db/picks';
import { deleteReminder, readReminders, writeReminder } from '../db/reminders';
import { isDamaged } from '../db/selectRows';
import { readSettings, writeSettings } from '../db/settings';
import { canShow } from '../picks/pool';
import { withUnsaved } from '../picks/seen';
import type { DayPick } from '../picks/types';
import { historyChanges, mergeOwnQuotes } from './merge';
import { carriedSettings, type Backup, type History, type ReaderData } from './types';

async function readHistory(db: Database, unsaved: DayPick[] = []): Promise<History> {
  const { picks } = withUnsaved(await readPicks(db), unsaved);
  return {
    seenDays: picks.filter(({ status }) => status !== 'planned'),
    alsoSeen: await readReplacedPicks(db),
  };
}

/** It writes nothing, so it works on a full disk, where `unsaved` picks exist only in memory. */
export async function readReaderData(db: Database, unsaved: DayPick[]): Promise<ReaderData> {
  const settings = carriedSettings(await readSettings(db));
  const reminders = await readReminders(db);
  return {
    settings: isDamaged('settings') ? null : settings,
    reminders: isDamaged('reminder') ? null : reminders,
    ownQuotes: await readDatedQuotes(db),
    favorites: await readDatedRefs(db, 'favorite'),
    hidden: await readDatedRefs(db, 'hidden'),
    ...(await readHistory(db, unsaved)),
  };
}

async function mergeHistory(db: Database, file: History, { date, instant }: Moment): Promise<void> {
  const quotes = { ownQuotes: await readOwnQuoteTopics(db), hidden: await readHidden(db) };
  // A quote that is hidden here, or from a newer library, would only make Today draw again.
  const mayTakeDate = (pick: DayPick): boolean => pick.date < date || canShow(pick.ref, quotes);
  const { seenDays, alsoSeen } = historyChanges(await readHistory(db), file, mayTakeDate);
  if (seenDays.length + alsoSeen.length === 0) return;
  // The plan may hold quotes that now count as seen.
  await deletePlannedPicks(db, date);
  await writePicks(db, seenDays, instant);
  await writeReplacedPicks(db, alsoSeen);
}

/** Call it inside one transaction. The rules are in docs/backup.md. */
export async function mergeBackup(db: Database, backup: Backup, moment: Moment): Promise<void> {
  const ownQuotes = mergeOwnQuotes(await readDatedQuotes(db), backup.ownQuotes);
  if (ownQuotes) await writeDatedQuotes(db, ownQuotes);
  await addDatedRefs(db, 'favorite', backup.favorites);
  await addDatedRefs(db, 'hidden', backup.hidden);
  await mergeHistory(db, backup, moment);

  if (backup.reminders) {
    for (const { id } of await readReminders(db)) await deleteReminder(db, id);
    for (const reminder of backup.reminders) await writeReminder(db, reminder);
  }

  const { lastBackupDate } = await readSettings(db);
  await writeSettings(db, {
    ...(backup.settings && { ...backup.settings, onboardingDone: true }),
    ...(backup.savedOn > (lastBackupDate ?? '') && { lastBackupDate: backup.savedOn }),
  });
}

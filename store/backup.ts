import { MAX_BACKUP_MB, type Backup, type BackupRefusal } from '@/lib/backup/types';
import { now } from '@/lib/clock';
import { transaction } from '@/lib/db/connection';
import { sendJsonFile } from '@/lib/files/device';
import { pickTextFile } from '@/lib/files/pickTextFile';
import { exceedsMegabytes } from '@/lib/files/size';
import { refreshState } from '@/lib/refresh';
import { report } from '@/lib/report';
import { loadStores } from './load';
import { showMessage } from './overlays';
import { askPermission } from './reminders';
import { save } from './save';
import { saveSettingsSilently } from './settings';

const loadBackupCode = (): Promise<typeof import('@/lib/backup')> => import('@/lib/backup');

/** Hands a backup to the system's share dialog. The result is true if it got there. */
export async function saveBackup(): Promise<boolean> {
  const savedOn = now().date;
  try {
    const { formatBackup, readReaderData } = await loadBackupCode();
    const pick = refreshState.getState().daily?.todayPick;
    const data = await transaction((db) => readReaderData(db, pick ? [pick] : []));
    const json = formatBackup({ savedOn, ...data });
    if (exceedsMegabytes(json, MAX_BACKUP_MB)) {
      showMessage('backup.tooLargeToSave');
      return false;
    }
    await sendJsonFile(`daily-quotes-backup-${savedOn}.json`, json);
  } catch (error) {
    report(error);
    showMessage('backup.saveFailed');
    return false;
  }
  await saveSettingsSilently({ lastBackupDate: savedOn });
  return true;
}

/** Lets the reader choose a file, and reads it. Null if they chose none. */
export async function openBackup(onPicked: () => void): Promise<Backup | BackupRefusal | null> {
  const file = await pickTextFile(MAX_BACKUP_MB, onPicked);
  if (!file || 'refused' in file) return file;
  try {
    return (await loadBackupCode()).parseBackup(file.text);
  } catch (error) {
    report(error);
    return { refused: 'unreadable' };
  }
}

export async function restoreBackup(backup: Backup): Promise<boolean> {
  const restored = await save(async () => {
    const { mergeBackup } = await loadBackupCode();
    await transaction((db) => mergeBackup(db, backup, now()));
    await transaction(loadStores);
  });
  if (!restored) return false;
  showMessage('backup.restored');
  if (backup.reminders?.some(({ enabled }) => enabled)) void askPermission();
  return true;
}

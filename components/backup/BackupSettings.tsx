import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useText } from '@/hooks/useText';
import { damagedTables } from '@/lib/db/selectRows';
import { useSettings } from '@/store/settings';
import { Row } from '../ui/Row';
import { RestoreButton } from './RestoreButton';
import { SaveBackupButton } from './SaveBackupButton';

export function BackupSettings(): ReactElement {
  const t = useText();
  const { dateWithYear } = useDateFormats();
  const lastBackupDate = useSettings((settings) => settings.lastBackupDate);
  const damaged = useStore(damagedTables, (tables) => tables.size > 0);
  const date = lastBackupDate && dateWithYear(lastBackupDate);
  return (
    <>
      {damaged && <Row icon="alert-circle-outline" label={t('problem.damaged')} />}
      <Row
        icon="content-save-outline"
        label={date ? t('backup.last', { date }) : t('backup.never')}
        detail={t('backup.onlyHere')}
      />
      <SaveBackupButton testID="backup-save" />
      <RestoreButton testID="backup-restore" label={t('backup.restore')} />
    </>
  );
}

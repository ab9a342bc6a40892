import { useState, type ReactElement } from 'react';
import { useText } from '@/hooks/useText';
import { MAX_BACKUP_MB, type Backup, type BackupRefusal } from '@/lib/backup/types';
import { openBackup } from '@/store/backup';
import { Button } from '../ui/Button';
import { ErrorText } from '../ui/ErrorText';
import { RestoreDialog } from './RestoreDialog';
import { Spinner } from '../ui/Spinner';

type Props = { label: string; testID: string };

export function RestoreButton({ label, testID }: Props): ReactElement {
  const t = useText();
  const [file, setFile] = useState<Backup | BackupRefusal | 'reading' | null>(null);

  async function choose(): Promise<void> {
    const opened = await openBackup(() => setFile('reading'));
    if (opened) setFile(opened);
  }

  if (file === 'reading') return <Spinner label={t('backup.reading')} />;
  return (
    <>
      {file && 'refused' in file && (
        <ErrorText>
          {t(`backup.refused.${file.refused}`, { megabytes: MAX_BACKUP_MB, place: file.place })}
        </ErrorText>
      )}
      <Button kind="plain" testID={testID} label={label} onPress={() => void choose()} />
      {file && 'savedOn' in file && <RestoreDialog backup={file} onClose={() => setFile(null)} />}
    </>
  );
}

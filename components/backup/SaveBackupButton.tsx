import { useState, type ReactElement } from 'react';
import { useText } from '@/hooks/useText';
import { saveBackup } from '@/store/backup';
import { Button } from '../ui/Button';
import { Spinner } from '../ui/Spinner';

/** Keep it out of dialogs: iOS freezes if a Modal goes away under the share dialog. */
export function SaveBackupButton({ testID }: { testID?: string }): ReactElement {
  const t = useText();
  const [working, setWorking] = useState(false);

  function start(): void {
    setWorking(true);
    void saveBackup().finally(() => setWorking(false));
  }

  if (working) return <Spinner label={t('backup.preparing')} />;
  return <Button kind="plain" testID={testID} label={t('backup.save')} onPress={start} />;
}

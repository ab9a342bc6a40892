import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useText } from '@/hooks/useText';
import type { Backup } from '@/lib/backup/types';
import { damagedTables } from '@/lib/db/selectRows';
import { restoreBackup } from '@/store/backup';
import { useSettings } from '@/store/settings';
import { Dialog } from '../ui/Dialog';
import { ErrorText } from '../ui/ErrorText';
import { Text } from '../ui/Text';
import { Spinner } from '../ui/Spinner';

type Props = { backup: Backup; onClose: () => void };

export function RestoreDialog({ backup, onClose }: Props): ReactElement {
  const t = useText();
  const { dateWithYear } = useDateFormats();
  const language = useSettings((settings) => settings.language);
  const [stage, setStage] = useState<'asking' | 'restoring' | 'restoreFailed' | 'restoreDamaged'>(
    'asking',
  );
  const disabled = stage === 'restoring';

  async function restore(): Promise<void> {
    setStage('restoring');
    if (await restoreBackup(backup)) onClose();
    else setStage(damagedTables.getState().size > 0 ? 'restoreDamaged' : 'restoreFailed');
  }

  const contents = [
    ['mine.title', backup.ownQuotes],
    ['tabs.favorites', backup.favorites],
    ['backup.seenDays', backup.seenDays],
    ['hidden.title', backup.hidden],
    ['reminders.title', backup.reminders],
  ] as const;
  const confirm = {
    testID: 'restore-confirm',
    label: t('backup.restore'),
    disabled,
    onPress: () => void restore(),
  };
  const cancel = { label: t('common.cancel'), disabled, onPress: onClose };

  return (
    <Dialog
      title={t('backup.previewTitle')}
      message={t('backup.savedOn', { date: dateWithYear(backup.savedOn) })}
      confirm={confirm}
      cancel={cancel}
    >
      <View>
        {contents.map(
          ([key, items]) =>
            items && (
              <View accessible key={key} style={styles.count}>
                <Text style={styles.name}>{t(key)}</Text>
                <Text variant="strong">{items.length.toLocaleString(language)}</Text>
              </View>
            ),
        )}
      </View>
      <Text variant="small" tone="muted">
        {`${t('backup.merges')} ${t('backup.replaces')}`}
      </Text>
      {stage === 'restoring' && <Spinner label={t('backup.restoring')} />}
      {stage !== 'restoring' && stage !== 'asking' && <ErrorText>{t(`backup.${stage}`)}</ErrorText>}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  count: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 1 },
  name: { flex: 1 },
});

import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/hooks/useText';
import { useVisiting } from '@/hooks/useVisiting';
import { useFavorites } from '@/store/favorites';
import { useOwnQuotes } from '@/store/ownQuotes';
import { saveSettingsSilently, useSettings } from '@/store/settings';
import { IconButton } from '../ui/IconButton';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { SaveBackupButton } from './SaveBackupButton';

/** Own quotes and favorites together. */
const QUOTES_WORTH_A_HINT = 10;

/** Shown on one visit only, to a reader who has something to lose and no backup. */
export function BackupHint(): ReactElement | null {
  const t = useText();
  const visiting = useVisiting();
  const { backupHintShown, lastBackupDate } = useSettings();
  const kept = useOwnQuotes(({ size }) => size) + useFavorites(({ size }) => size);
  const [stage, setStage] = useState<'waiting' | 'open' | 'closed'>('waiting');

  const fits = visiting && !lastBackupDate;
  if (stage === 'waiting' && fits && !backupHintShown && kept >= QUOTES_WORTH_A_HINT)
    setStage('open');
  if (stage === 'open' && !fits) setStage('closed');

  useEffect(() => {
    if (stage === 'open') void saveSettingsSilently({ backupHintShown: true });
  }, [stage]);

  if (stage !== 'open') return null;
  return (
    <Panel style={styles.panel}>
      <View style={styles.top}>
        <Text variant="small" maxScale={1.3} style={styles.words}>
          {t('backup.hint')}
        </Text>
        <IconButton
          icon="close"
          label={t('common.close')}
          style={styles.close}
          onPress={() => setStage('closed')}
        />
      </View>
      <SaveBackupButton />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginHorizontal: 16, marginTop: 4, marginBottom: 8 },
  top: { flexDirection: 'row', alignItems: 'flex-start' },
  words: { flex: 1 },
  close: { marginTop: -12, marginRight: -12 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ImportState } from '@/hooks/useImport';
import { useText } from '@/hooks/useText';
import { Spinner } from '../ui/Spinner';
import { Button } from '../ui/Button';
import { ProgressLine } from '../ui/ProgressLine';

const WORK_LABELS = {
  reading: 'backup.reading',
  checking: 'import.checking',
  saving: 'import.saving',
  saved: 'import.saving',
} as const;

type Props = Pick<ImportState, 'stage' | 'progress' | 'preview' | 'save'>;

/** The button that imports, or the work that it waits for. */
export function ImportFooter({ stage, progress, preview, save }: Props): ReactElement {
  const t = useText();
  const count = preview?.quotes.length ?? 0;
  return (
    <View style={styles.footer}>
      {stage === 'ready' ? (
        <Button
          testID="import-confirm"
          label={count > 0 ? t('import.confirm', { count }) : t('import.open')}
          disabled={count === 0}
          onPress={() => void save()}
        />
      ) : (
        <View style={styles.work}>
          <Spinner label={t(WORK_LABELS[stage])} />
          {progress !== undefined && (
            <View style={styles.progress}>
              <ProgressLine label={t('import.checking')} value={progress} total={100} />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { padding: 16, paddingTop: 8 },
  work: { minHeight: 56 },
  progress: { flexDirection: 'row' },
});

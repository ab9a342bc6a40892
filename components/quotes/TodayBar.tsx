import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/hooks/useText';
import type { Progress } from '@/lib/picks/progress';
import { Icon } from '../ui/Icon';
import { usePanelStyle } from '../ui/Panel';
import { ProgressLine } from '../ui/ProgressLine';
import { Touchable } from '../ui/Touchable';
import { Text } from '../ui/Text';

/** How far the reader is through the pool, and the way to History. */
export function TodayBar({ progress }: { progress: Progress | null }): ReactElement {
  const t = useText();
  const pill = [usePanelStyle(), styles.pill];
  return (
    <View style={styles.bar}>
      {progress && progress.seen > 0 && (
        <View style={[pill, styles.progress]}>
          <Text variant="small" tone="muted">
            {t('today.progress', progress)}
          </Text>
          <ProgressLine
            label={t('today.progressLabel')}
            value={progress.seen}
            total={progress.total}
          />
        </View>
      )}
      <Touchable onPress={() => router.push('/history')}>
        <View style={pill}>
          <Icon name="history" size={16} />
          <Text variant="small" tone="muted">
            {t('history.title')}
          </Text>
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    marginTop: -8,
    paddingHorizontal: 16,
    paddingBottom: 8,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 12,
  },
  progress: { flexGrow: 1 },
});

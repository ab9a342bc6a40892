import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCardStyle } from '@/hooks/useCardStyle';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useText } from '@/hooks/useText';
import { useTextScale } from '@/hooks/useTextScale';
import type { LocalDate } from '@/lib/clock';
import type { Progress } from '@/lib/picks/progress';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** At 100%: the longest date or count in any language, and the label of the way to History. */
const DATE_WIDTH = 208;
const LABEL_WIDTH = 84;
/** The gutters and the icon. */
const FIXED_WIDTH = 68;
/** Two lines at this size fill the bar. */
const MAX_SCALE = 1.3;

type Props = { date: LocalDate; progress: Progress | null };

/** The date, how far the reader is through the pool, and the way to History. */
export function TodayBar({ date, progress }: Props): ReactElement {
  const t = useText();
  const { dateText } = useDateFormats();
  const { colors } = useCardStyle();
  const room = useWindowDimensions().width - FIXED_WIDTH;
  const scale = Math.min(useTextScale(), MAX_SCALE, room / DATE_WIDTH);
  const small = { variant: 'small', scale: 0.92 * scale, style: { color: colors.accent } } as const;
  return (
    <>
      <View style={styles.day}>
        <Text
          role="heading"
          variant="strong"
          scale={0.92 * scale}
          numberOfLines={1}
          style={{ color: colors.text }}
        >
          {dateText(date)}
        </Text>
        {/* Its line is kept, since the count comes after the quote. */}
        <View style={{ height: 19 * scale }}>
          {progress && progress.seen > 0 && (
            <Text {...small} numberOfLines={1}>
              {t('today.seen', { seen: progress.seen, count: progress.total })}
            </Text>
          )}
        </View>
      </View>
      <Touchable
        aria-label={t('history.title')}
        style={styles.history}
        onPress={() => router.push('/history')}
      >
        {room >= (DATE_WIDTH + LABEL_WIDTH) * scale && (
          <Text {...small} style={[small.style, styles.label, { maxWidth: LABEL_WIDTH * scale }]}>
            {t('history.title')}
          </Text>
        )}
        <Icon name="history" size={22} color={colors.accent} />
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  day: { flex: 1, paddingLeft: 24 },
  history: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 6,
    paddingRight: 16,
  },
  label: { textAlign: 'right' },
});

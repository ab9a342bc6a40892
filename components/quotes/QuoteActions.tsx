import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import type { CardColors } from '@/constants/cardStyles';
import { useCardStyle } from '@/hooks/useCardStyle';
import { useText } from '@/hooks/useText';
import { withOpacity } from '@/lib/color';
import type { Quote } from '@/lib/library/quotes';
import { openSheet } from '@/store/overlays';
import { NotForMeButton } from '../steering/NotForMeButton';
import { IconButton } from '../ui/IconButton';
import { Heart } from './Heart';

export const ACTIONS_HEIGHT = 52;

/** The outlined pill that holds controls on a style's background. */
export function pillOn(colors: CardColors): ViewStyle {
  return { borderWidth: 1, borderRadius: 26, borderColor: withOpacity(colors.accent, 0.35) };
}

export function QuoteActions({ quote }: { quote: Quote }): ReactElement {
  const t = useText();
  const { colors } = useCardStyle();
  return (
    <View
      style={[styles.actions, pillOn(colors), { backgroundColor: withOpacity(colors.from, 0.4) }]}
    >
      <Heart quoteRef={quote.ref} color={colors.accent} />
      <IconButton
        icon="export-variant"
        label={t('share.title')}
        color={colors.accent}
        onPress={() => openSheet({ kind: 'share', quote })}
      />
      <IconButton
        icon="brush-variant"
        label={t('style.title')}
        color={colors.accent}
        onPress={() => openSheet({ kind: 'style', quote })}
      />
      <NotForMeButton quote={quote} color={colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    height: ACTIONS_HEIGHT,
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
  },
});

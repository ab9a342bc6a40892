import { startTransition, useOptimistic, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { useText } from '@/hooks/useText';
import { heartHaptic } from '@/lib/haptics';
import type { QuoteRef } from '@/lib/library/quotes';
import { favorite, unfavorite, useFavorites } from '@/store/favorites';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

async function spring(scale: Animated.Value): Promise<void> {
  if (await AccessibilityInfo.isReduceMotionEnabled()) return;
  scale.setValue(1.35);
  Animated.spring(scale, {
    toValue: 1,
    friction: 4,
    useNativeDriver: Platform.OS !== 'web',
  }).start();
}

export function Heart({ quoteRef, color }: { quoteRef: QuoteRef; color: string }): ReactElement {
  const t = useText();
  // Shown at once, and put back if the write fails.
  const [kept, showKept] = useOptimistic(useFavorites((favorites) => favorites.has(quoteRef)));
  const [scale] = useState(() => new Animated.Value(1));

  function toggle(): void {
    startTransition(async () => {
      showKept(!kept);
      await (kept ? unfavorite(quoteRef) : favorite(quoteRef));
    });
    heartHaptic();
    void spring(scale);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={t('quote.favorite')}
      aria-checked={kept}
      testID="heart"
      style={{ alignItems: 'center' }}
      onPress={toggle}
    >
      <Animated.View style={{ transform: [{ scale }] }}>
        <Icon name={kept ? 'heart' : 'heart-outline'} color={color} />
      </Animated.View>
    </Touchable>
  );
}

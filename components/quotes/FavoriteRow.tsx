import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { usePalette } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import type { QuoteRef } from '@/lib/library/quotes';
import { unfavoriteWithUndo } from '@/store/favorites';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { QuoteRow } from './QuoteRow';

/** A favorite's row. A swipe either way removes it, and so does its heart. */
function FavoriteRow({ quoteRef }: { quoteRef: QuoteRef }): ReactElement {
  const t = useText();
  const { gold, danger } = usePalette();
  const row = useRef<SwipeableMethods>(null);
  const swiping = useRef(false);

  async function remove(): Promise<void> {
    if (!(await unfavoriteWithUndo(quoteRef))) row.current?.close();
  }

  const behind = (): ReactElement => (
    <View style={styles.behind}>
      <Icon name="heart-off-outline" color={danger} />
    </View>
  );

  return (
    <Swipeable
      ref={row}
      renderLeftActions={behind}
      renderRightActions={behind}
      onSwipeableOpenStartDrag={() => (swiping.current = true)}
      onSwipeableClose={() => (swiping.current = false)}
      onSwipeableWillOpen={() => void remove()}
    >
      <QuoteRow quoteRef={quoteRef} ignoresPress={() => swiping.current}>
        <IconButton
          icon="heart"
          label={t('favorites.remove')}
          color={gold}
          style={styles.heart}
          onPress={() => void remove()}
        />
      </QuoteRow>
    </Swipeable>
  );
}

export const favoriteRow = ({ item }: { item: QuoteRef }): ReactElement => (
  <FavoriteRow quoteRef={item} />
);

const styles = StyleSheet.create({
  behind: { width: 160, alignItems: 'center', justifyContent: 'center' },
  heart: { margin: 8, marginLeft: -12 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DOUBLE_TAP, useLastTap } from '@/store/lastTap';

/**
 * An invisible patch over the last tap. It takes the second half of a double tap, so that whatever
 * has arrived under the finger does not. Each window needs one: the app's, and every modal's.
 */
export function TapShield(): ReactElement | null {
  const { tap } = useLastTap();
  if (!tap?.shielded) return null;
  return (
    <View
      collapsable={false}
      style={[styles.shield, { left: tap.x - DOUBLE_TAP.reach, top: tap.y - DOUBLE_TAP.reach }]}
    />
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * DOUBLE_TAP.reach, height: 2 * DOUBLE_TAP.reach },
});

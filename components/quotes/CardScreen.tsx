import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN } from '@/constants/layout';
import { useCardStyle } from '@/hooks/useCardStyle';
import { isDark } from '@/lib/color';
import { AfterFirstDraw } from '../ui/AfterFirstDraw';
import { CardBackground } from './CardBackground';

export const BAR_HEIGHT = 56;

type Props = {
  /** Above the tab bar, which clears the home bar itself. */
  inTabs?: boolean;
  bar?: ReactNode;
  children?: ReactNode;
};

/** A screen that the reader's style fills, behind the status bar too, with a slim bar on top. */
export function CardScreen({ inTabs, bar, children }: Props): ReactElement {
  const { colors } = useCardStyle();
  const { top, bottom } = useSafeAreaInsets();
  // As high as the window, so that FadingScroll can tell the colour at any point.
  const { height } = useWindowDimensions();
  const focused = useIsFocused();
  return (
    <View role="main" style={[styles.screen, { backgroundColor: colors.to }]}>
      <CardBackground fullBleed colors={colors} style={[styles.ground, { height }]} />
      {focused && <StatusBar style={isDark(colors.from) ? 'light' : 'dark'} />}
      <View style={[styles.column, { paddingTop: top, paddingBottom: inTabs ? 0 : bottom }]}>
        <View style={styles.bar}>
          <AfterFirstDraw>{bar}</AfterFirstDraw>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  ground: { position: 'absolute', top: 0, left: 0, right: 0 },
  column: { ...COLUMN, flex: 1 },
  bar: { height: BAR_HEIGHT, flexDirection: 'row', alignItems: 'center' },
});

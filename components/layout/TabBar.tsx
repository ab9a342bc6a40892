import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View } from 'react-native';
import { COLUMN } from '@/constants/layout';
import { usePalette } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import { AfterFirstDraw } from '../ui/AfterFirstDraw';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { Text } from '../ui/Text';

const TABS = [
  { route: 'index', id: 'today', icon: 'weather-sunset-up' },
  { route: 'browse', id: 'browse', icon: 'magnify' },
  { route: 'favorites', id: 'favorites', icon: 'heart-outline' },
  { route: 'mine', id: 'mine', icon: 'feather' },
  { route: 'settings', id: 'settings', icon: 'cog-outline' },
] as const;

/** iOS has no trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** The width that the five labels need at normal size, in the wordiest language. */
const LABELS_WIDTH = 294;
const MAX_LABEL_SCALE = 1.45;

/** Lighter at start than the router's own bar, which animates and draws each icon twice. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useText();
  const { background, border, gold, goldTint, muted } = usePalette();
  const look = { backgroundColor: background, borderColor: border, paddingBottom: insets.bottom };
  const maxScale = Math.min(useWindowDimensions().width / LABELS_WIDTH, MAX_LABEL_SCALE);

  function open(route: string): void {
    // The open tab's list listens for this, and scrolls to its top.
    const target = state.routes.find(({ name }) => name === route)?.key;
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(route);
  }

  return (
    <View role="navigation" style={[styles.bar, look]}>
      <View role="tablist" style={styles.tabs}>
        <AfterFirstDraw>
          {TABS.map(({ route, id, icon }) => {
            const chosen = route === state.routes[state.index]?.name;
            return (
              <Touchable
                key={id}
                repeatable
                role={TAB_ROLE}
                aria-selected={chosen}
                aria-label={t(`tabs.${id}`)}
                testID={`tab-${id}`}
                style={styles.tab}
                onPress={() => open(route)}
              >
                <View style={[styles.pill, chosen && { backgroundColor: goldTint }]}>
                  <Icon name={icon} color={chosen ? gold : muted} />
                </View>
                <Text
                  variant="tab"
                  tone={chosen ? 'gold' : 'muted'}
                  numberOfLines={1}
                  maxScale={maxScale}
                >
                  {t(`tabs.${id}`)}
                </Text>
              </Touchable>
            );
          })}
        </AfterFirstDraw>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { ...COLUMN, flexDirection: 'row', height: 62 },
  // A long label gets a wider tab.
  tab: { flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 2, paddingHorizontal: 2 },
  // Gold and muted text look alike in the light theme, so colour alone would not mark the tab.
  pill: { width: 48, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
});

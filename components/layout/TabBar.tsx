import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/usePalette';
import { useText } from '@/hooks/useText';
import { Icon } from '../ui/Icon';
import { Tappable } from '../ui/Tappable';
import { Words } from '../ui/Words';

const TABS = [
  { route: 'index', id: 'today', icon: 'weather-sunset-up' },
  { route: 'browse', id: 'browse', icon: 'magnify' },
  { route: 'favorites', id: 'favorites', icon: 'heart-outline' },
  { route: 'mine', id: 'mine', icon: 'feather' },
  { route: 'settings', id: 'settings', icon: 'cog-outline' },
] as const;

/** iOS has no trait for a tab. */
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

/** Not the router's own bar, whose animated, twice-drawn icons held up the first quote. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useText();
  const { background, border, gold, muted } = usePalette();
  const look = { backgroundColor: background, borderColor: border, paddingBottom: insets.bottom };
  return (
    <View role="navigation" style={[styles.bar, look]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ route, id, icon }) => {
          const chosen = route === state.routes[state.index]?.name;
          return (
            <Tappable
              key={id}
              role={TAB_ROLE}
              aria-selected={chosen}
              aria-label={t(`tabs.${id}`)}
              testID={`tab-${id}`}
              style={styles.tab}
              onPress={() => navigation.navigate(route)}
            >
              <Icon name={icon} color={chosen ? gold : muted} />
              <Words
                variant="tiny"
                tone={chosen ? 'gold' : 'muted'}
                numberOfLines={1}
                allowFontScaling={false}
              >
                {t(`tabs.${id}`)}
              </Words>
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
  tabs: { flexDirection: 'row', height: 60 },
  // A long name borrows room from its neighbours before it is cut.
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 'auto',
    minWidth: 56,
    alignItems: 'center',
    gap: 2,
  },
});

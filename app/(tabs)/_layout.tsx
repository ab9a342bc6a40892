import { BottomTabBar, Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { loadDeferredParts } from '@/components/deferred';
import { Icon } from '@/components/ui/Icon';
import { Words } from '@/components/ui/Words';
import { usePalette } from '@/hooks/usePalette';

const TABS = [
  { route: 'index', id: 'today', icon: 'weather-sunset-up' },
  { route: 'browse', id: 'browse', icon: 'magnify' },
  { route: 'favorites', id: 'favorites', icon: 'heart-outline' },
  { route: 'mine', id: 'mine', icon: 'feather' },
  { route: 'settings', id: 'settings', icon: 'cog-outline' },
] as const;

const BAR_HEIGHT = 62;
const PRELOAD_AFTER_MS = 150;

export default function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const height = BAR_HEIGHT + useSafeAreaInsets().bottom;

  useEffect(() => {
    const timer = setTimeout(loadDeferredParts, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Tabs
      tabBar={(props) => (
        <View role="navigation">
          <BottomTabBar {...props} />
        </View>
      )}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: palette.gold,
        tabBarInactiveTintColor: palette.muted,
        tabBarStyle: { height, backgroundColor: palette.background, borderColor: palette.border },
      }}
    >
      {TABS.map(({ route, id, icon }) => (
        <Tabs.Screen
          key={id}
          name={route}
          options={{
            tabBarButtonTestID: `tab-${id}`,
            tabBarAccessibilityLabel: t(`tabs.${id}`),
            tabBarIcon: ({ color }) => <Icon name={icon} color={color} />,
            tabBarLabel: ({ color }) => (
              <Words
                variant="tiny"
                numberOfLines={1}
                allowFontScaling={false}
                style={{ color, flexShrink: 0, maxWidth: '130%' }}
              >
                {t(`tabs.${id}`)}
              </Words>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}

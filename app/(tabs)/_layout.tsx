import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/layout/TabBar';
import { usePalette } from '@/hooks/usePalette';

export default function TabsLayout(): ReactElement {
  const sceneStyle = { backgroundColor: usePalette().background };
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle }}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { awaitLists } from '@/components/layout/awaitLists';
import { TabBar } from '@/components/layout/TabBar';
import { usePalette } from '@/hooks/usePalette';

export default function TabsLayout(): ReactElement {
  const sceneStyle = { backgroundColor: usePalette().background };
  return (
    <Tabs
      screenOptions={{ headerShown: false, sceneStyle }}
      screenLayout={awaitLists}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}

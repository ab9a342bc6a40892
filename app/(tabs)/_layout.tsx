import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactElement } from 'react';
import { loadDeferredParts } from '@/components/deferred';
import { TabBar } from '@/components/layout/TabBar';

const PRELOAD_AFTER_MS = 150;

export default function TabsLayout(): ReactElement {
  useEffect(() => {
    const timer = setTimeout(loadDeferredParts, PRELOAD_AFTER_MS);
    return () => clearTimeout(timer);
  }, []);

  return <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }} />;
}

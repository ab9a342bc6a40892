import { router, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useAutoRefresh } from '@/hooks/useAutoRefresh';
import { usePalette } from '@/hooks/usePalette';
import { scheduler } from '@/lib/reminders/scheduler';
import { useSettings } from '@/store/settings';
import { AfterFirstDraw } from '../ui/AfterFirstDraw';
import { Overlays } from './Overlays';

export function AppStack(): ReactElement {
  const onboardingDone = useSettings((settings) => settings.onboardingDone);
  const contentStyle = { backgroundColor: usePalette().background };
  useAutoRefresh();
  useEffect(
    () => scheduler.onTap((payload) => router.navigate({ pathname: '/today', params: payload })),
    [],
  );

  return (
    <>
      <Stack screenOptions={{ headerShown: false, animation: 'slide_from_right', contentStyle }}>
        <Stack.Protected guard={onboardingDone}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="today" options={{ animation: 'none' }} />
          <Stack.Screen name="history" />
          <Stack.Screen name="quote/[ref]" />
          <Stack.Screen name="editor" options={{ animation: 'slide_from_bottom' }} />
          <Stack.Screen name="language" />
          <Stack.Screen name="topics" />
          <Stack.Screen name="hidden" />
          <Stack.Screen name="import" options={{ animation: 'slide_from_bottom' }} />
          <Stack.Screen name="about" />
        </Stack.Protected>
        <Stack.Protected guard={!onboardingDone}>
          <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
      <AfterFirstDraw>
        <Overlays />
      </AfterFirstDraw>
    </>
  );
}

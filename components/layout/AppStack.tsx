import { router, Stack } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useKeepFresh } from '@/hooks/useKeepFresh';
import { usePalette } from '@/hooks/usePalette';
import { scheduler } from '@/lib/reminders/scheduler';
import { useSettings } from '@/store/settings';
import { awaitLists } from './awaitLists';
import { Overlays } from './Overlays';

export function AppStack(): ReactElement {
  const onboardingDone = useSettings((settings) => settings.onboardingDone);
  const contentStyle = { backgroundColor: usePalette().background };
  useKeepFresh();
  useEffect(() => scheduler.onTap(() => router.navigate('/today')), []);

  return (
    <>
      <Stack
        screenOptions={{ headerShown: false, animation: 'slide_from_right', contentStyle }}
        screenLayout={awaitLists}
      >
        <Stack.Protected guard={onboardingDone}>
          <Stack.Screen name="(tabs)" options={{ animation: 'fade' }} />
          <Stack.Screen name="today" options={{ animation: 'none' }} />
          <Stack.Screen name="history" />
          <Stack.Screen name="quote/[ref]" />
          <Stack.Screen name="editor" options={{ animation: 'slide_from_bottom' }} />
          <Stack.Screen name="language" />
          <Stack.Screen name="topics" />
        </Stack.Protected>
        <Stack.Protected guard={!onboardingDone}>
          <Stack.Screen name="onboarding" options={{ animation: 'fade' }} />
        </Stack.Protected>
      </Stack>
      <Overlays />
    </>
  );
}

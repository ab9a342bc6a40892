import { reloadAppAsync } from 'expo';
import { SplashScreen, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { AppStack } from '@/components/layout/AppStack';
import { GestureRoot } from '@/components/layout/GestureRoot';
import { ProblemScreen } from '@/components/layout/ProblemScreen';
import '@/hooks/useBrowserExits';
import { usePalette, useScheme } from '@/hooks/usePalette';
import { useSystemChrome } from '@/hooks/useSystemChrome';
import { useText } from '@/hooks/useText';
import { report } from '@/lib/report';
import { launch, useLaunch } from '@/store/launch';

void SplashScreen.preventAutoHideAsync();
void launch(SplashScreen.hide);

const restart = (): void => void reloadAppAsync();

export function ErrorBoundary({ error }: ErrorBoundaryProps): ReactElement {
  const t = useText();
  useEffect(() => report(error), [error]);
  return (
    <ProblemScreen
      message={t('problem.crashed')}
      action={{ label: t('common.tryAgain'), onPress: restart }}
    />
  );
}

export default function Root(): ReactElement {
  const t = useText();
  const state = useLaunch();
  useSystemChrome();
  return (
    <GestureRoot style={{ flex: 1, backgroundColor: usePalette().background }}>
      <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />
      {state === 'ready' && <AppStack />}
      {state !== 'ready' && state !== 'loading' && (
        <ProblemScreen
          title={t('problem.title')}
          message={t(`problem.${state}`)}
          action={{ label: t('common.tryAgain'), onPress: restart }}
        />
      )}
    </GestureRoot>
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ProblemScreen } from '@/components/layout/ProblemScreen';
import { useText } from '@/hooks/useText';

export default function NotFound(): ReactElement {
  const t = useText();
  return (
    <ProblemScreen
      message={t('problem.notFound')}
      action={{ label: t('problem.goToday'), onPress: () => router.dismissTo('/') }}
    />
  );
}

import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ProblemScreen } from '@/components/layout/ProblemScreen';

export default function NotFound(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProblemScreen
      message={t('problem.notFound')}
      action={{ label: t('problem.goToday'), onPress: () => router.dismissTo('/') }}
    />
  );
}

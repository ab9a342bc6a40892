import type { ComponentProps, ReactElement } from 'react';
import { useText } from '@/hooks/useText';
import { EmptyState } from '../ui/EmptyState';
import { Screen, ScrollBody } from './Screen';

type Props = Omit<ComponentProps<typeof EmptyState>, 'icon'>;

export function ProblemScreen(props: Props): ReactElement {
  const t = useText();
  return (
    <Screen title={t('appName')}>
      <ScrollBody>
        <EmptyState icon="alert-circle-outline" {...props} />
      </ScrollBody>
    </Screen>
  );
}

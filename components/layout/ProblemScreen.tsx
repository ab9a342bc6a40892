import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../ui/EmptyState';
import { Screen, Scrolling } from './Screen';

type Props = Omit<ComponentProps<typeof EmptyState>, 'icon'>;

export function ProblemScreen(props: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('appName')}>
      <Scrolling>
        <EmptyState icon="alert-circle-outline" {...props} />
      </Scrolling>
    </Screen>
  );
}

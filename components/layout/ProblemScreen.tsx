import type { ComponentProps, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useText } from '@/hooks/useText';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from './Screen';

type Props = Omit<ComponentProps<typeof EmptyState>, 'icon'>;

/** It can show in place of the navigator, so it uses nothing that needs one. */
export function ProblemScreen(props: Props): ReactElement {
  const t = useText();
  return (
    <Screen title={t('appName')}>
      <ScrollView contentContainerStyle={{ flexGrow: 1 }}>
        <EmptyState icon="alert-circle-outline" {...props} />
      </ScrollView>
    </Screen>
  );
}

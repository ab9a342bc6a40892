import type { ReactElement } from 'react';
import { useText } from '@/hooks/useText';
import { Screen } from '../layout/Screen';
import { EmptyState } from '../ui/EmptyState';

export function MissingQuote(): ReactElement {
  const t = useText();
  return (
    <Screen title={t('quote.title')} back="back">
      <EmptyState
        icon="alert-circle-outline"
        title={t('quote.deleted')}
        message={t('quote.missing')}
      />
    </Screen>
  );
}

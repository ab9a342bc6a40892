import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { QuoteList } from '@/components/quotes/QuoteList';
import { QuoteRow } from '@/components/quotes/QuoteRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useRefreshState } from '@/hooks/useRefreshState';
import { useText } from '@/hooks/useText';
import { pastDates } from '@/lib/picks/decide';

export default function History(): ReactElement {
  const t = useText();
  const { dateText } = useDateFormats();
  const daily = useRefreshState('daily');
  return (
    <Screen title={t('history.title')} back="back">
      <QuoteList
        keys={daily ? pastDates(daily) : []}
        renderItem={({ item: date }) => (
          <QuoteRow quoteRef={daily?.picks.get(date) ?? ''} heading={dateText(date)} maxLines={2} />
        )}
        ListHeaderComponent={
          <Text variant="small" tone="muted">
            {t('history.onlySeen')}
          </Text>
        }
        ListEmptyComponent={<EmptyState icon="history" message={t('history.empty')} />}
      />
    </Screen>
  );
}

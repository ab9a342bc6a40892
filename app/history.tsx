import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { QuoteList } from '@/components/quotes/QuoteList';
import { QuoteRow } from '@/components/quotes/QuoteRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useOutcome } from '@/hooks/useOutcome';
import { useText } from '@/hooks/useText';
import { pastDates } from '@/lib/picks/settle';

export default function History(): ReactElement {
  const t = useText();
  const { dateText } = useDateFormats();
  const settled = useOutcome('settled');
  return (
    <Screen title={t('history.title')} back="back">
      <QuoteList
        keys={settled ? pastDates(settled) : []}
        renderItem={({ item: date }) => (
          <QuoteRow
            quoteRef={settled?.picks.get(date) ?? ''}
            heading={dateText(date)}
            maxLines={2}
          />
        )}
        ListEmptyComponent={<EmptyState icon="history" message={t('history.empty')} />}
      />
    </Screen>
  );
}

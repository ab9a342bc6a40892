import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { QuoteList } from '@/components/quotes/QuoteList';
import { HiddenRow } from '@/components/steering/HiddenRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { useText } from '@/hooks/useText';
import { useHidden } from '@/store/hidden';

export default function Hidden(): ReactElement {
  const t = useText();
  const hidden = useHidden();
  return (
    <Screen title={t('hidden.title')} back="back">
      <QuoteList
        keys={[...hidden]}
        renderItem={({ item }) => <HiddenRow hiddenRef={item} />}
        ListEmptyComponent={<EmptyState icon="eye-off-outline" message={t('hidden.empty')} />}
      />
    </Screen>
  );
}

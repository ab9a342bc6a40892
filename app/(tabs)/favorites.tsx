import { Suspense, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SwipeToRemove } from '@/components/deferred';
import { Screen } from '@/components/layout/Screen';
import { QuoteList } from '@/components/quotes/QuoteList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFavoriteRefs } from '@/hooks/useFavoriteRefs';

const swipeableRow = ({ item }: { item: string }): ReactElement => (
  <SwipeToRemove quoteRef={item} />
);

export default function Favorites(): ReactElement {
  const { t } = useTranslation();
  const refs = useFavoriteRefs();
  return (
    <Screen inTabs title={t('tabs.favorites')}>
      <Suspense>
        <QuoteList
          keys={refs}
          renderItem={swipeableRow}
          ListEmptyComponent={<EmptyState icon="heart-outline" message={t('favorites.empty')} />}
        />
      </Suspense>
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeferredParts } from '@/components/deferred';
import { Screen } from '@/components/layout/Screen';
import { QuoteList } from '@/components/quotes/QuoteList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFavoriteRefs } from '@/hooks/useFavoriteRefs';

export default function Favorites(): ReactElement {
  const { t } = useTranslation();
  const refs = useFavoriteRefs();
  const parts = useDeferredParts(true);
  return (
    <Screen inTabs title={t('tabs.favorites')}>
      {parts && (
        <QuoteList
          keys={refs}
          renderItem={parts.favoriteRow}
          ListEmptyComponent={<EmptyState icon="heart-outline" message={t('favorites.empty')} />}
        />
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { BackupHint } from '@/components/backup/BackupHint';
import { useDeferredParts } from '@/components/deferred';
import { Screen } from '@/components/layout/Screen';
import { QuoteList } from '@/components/quotes/QuoteList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFavoriteRefs } from '@/hooks/useFavoriteRefs';
import { useText } from '@/hooks/useText';

export default function Favorites(): ReactElement {
  const t = useText();
  const refs = useFavoriteRefs();
  const parts = useDeferredParts(true);
  return (
    <Screen inTabs title={t('tabs.favorites')}>
      <BackupHint />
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

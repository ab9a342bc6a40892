import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { AdRoom } from '@/components/ads/AdRoom';
import { CardScreen } from '@/components/quotes/CardScreen';
import { TodayBar } from '@/components/quotes/TodayBar';
import { TodayCard } from '@/components/quotes/TodayCard';
import { TodayMessage } from '@/components/quotes/TodayMessage';
import { useMarkSeen } from '@/hooks/useMarkSeen';
import { useQuote } from '@/hooks/useQuote';
import { useRefreshState } from '@/hooks/useRefreshState';
import { useText } from '@/hooks/useText';
import { refresh } from '@/lib/refresh';

export default function Today(): ReactElement {
  const t = useText();
  const daily = useRefreshState('daily');
  const failed = useRefreshState('failed');
  const quote = useQuote(daily?.todayPick?.ref);
  useMarkSeen(daily?.todayPick);

  if (!daily) {
    return (
      <CardScreen inTabs>
        {failed && (
          <TodayMessage
            icon="alert-circle-outline"
            message={t('problem.unreadable')}
            action={{ label: t('common.tryAgain'), onPress: () => void refresh() }}
          />
        )}
      </CardScreen>
    );
  }
  return (
    <CardScreen inTabs bar={<TodayBar date={daily.today} progress={daily.progress} />}>
      {quote ? (
        <TodayCard quote={quote} />
      ) : (
        <TodayMessage
          icon="feather"
          title={t('today.emptyTitle')}
          message={t('today.emptyHint')}
          action={{ label: t('mine.add'), onPress: () => router.push('/editor') }}
        />
      )}
      <AdRoom />
    </CardScreen>
  );
}

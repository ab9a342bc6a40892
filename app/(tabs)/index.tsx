import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TodayBar } from '@/components/quotes/TodayBar';
import { TodayCard } from '@/components/quotes/TodayCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useMarkSeen } from '@/hooks/useMarkSeen';
import { useRefreshState } from '@/hooks/useRefreshState';
import { useQuote } from '@/hooks/useQuote';
import { useText } from '@/hooks/useText';
import { refresh } from '@/lib/refresh';

export default function Today(): ReactElement {
  const t = useText();
  const { dateText } = useDateFormats();
  const daily = useRefreshState('daily');
  const failed = useRefreshState('failed');
  const quote = useQuote(daily?.todayPick?.ref);
  useMarkSeen(daily?.todayPick);

  if (!daily) {
    const retry = { label: t('common.tryAgain'), onPress: () => void refresh() };
    return (
      <Screen inTabs>
        {failed && (
          <EmptyState
            icon="alert-circle-outline"
            message={t('problem.unreadable')}
            action={retry}
          />
        )}
      </Screen>
    );
  }
  return (
    <Screen inTabs title={dateText(daily.today)}>
      <TodayBar progress={daily.progress} />
      <TodayCard quote={quote} />
    </Screen>
  );
}

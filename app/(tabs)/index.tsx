import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { TodayBar } from '@/components/quotes/TodayBar';
import { TodayCard } from '@/components/quotes/TodayCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDateFormats } from '@/hooks/useDateFormats';
import { useOutcome } from '@/hooks/useOutcome';
import { useQuote } from '@/hooks/useQuote';
import { useText } from '@/hooks/useText';
import { refresh } from '@/lib/refresh';

export default function Today(): ReactElement {
  const t = useText();
  const { dateText } = useDateFormats();
  const settled = useOutcome('settled');
  const failure = useOutcome('failure');
  const quote = useQuote(settled?.picks.get(settled.today));

  if (!settled?.settings.onboardingDone) {
    const retry = { label: t('common.tryAgain'), onPress: () => void refresh() };
    return (
      <Screen inTabs>
        {failure && (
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
    <Screen inTabs title={dateText(settled.today)}>
      <TodayBar progress={settled.progress} />
      <TodayCard quote={quote} />
    </Screen>
  );
}

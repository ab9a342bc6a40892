import type { ReactElement } from 'react';
import type { TopicId } from '@/constants/topics';
import { usePoolInput } from '@/hooks/usePoolInput';
import { useText } from '@/hooks/useText';
import { sourceInUse } from '@/lib/picks/pool';
import { Text } from '../ui/Text';

/** Says so when an own quote's topic is what keeps it out of the daily pick. */
export function TopicOffNote({ topicId }: { topicId: TopicId | null }): ReactElement | null {
  const t = useText();
  const input = usePoolInput();
  const { selectedTopicIds, includeUserQuotes } = input.settings;
  const topicIsOff = topicId && !selectedTopicIds.includes(topicId);
  if (!topicIsOff || !includeUserQuotes || sourceInUse(input) !== 'topics') return null;
  return (
    <Text variant="small" tone="gold">
      {t('daily.topicOff')}
    </Text>
  );
}

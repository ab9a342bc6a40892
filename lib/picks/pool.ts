import type { TopicId } from '@/constants/topics';
import type { Settings } from '../db/settings';
import { LIBRARY, type QuoteRef } from '../library/quotes';

/** The quotes that may be picked. An own quote with no topic fits any choice of topics. */
export function eligiblePool(
  settings: Settings,
  ownTopics: Map<QuoteRef, TopicId | null>,
): QuoteRef[] {
  const selected = new Set<TopicId | null>([...settings.selectedTopicIds, null]);
  const pool: QuoteRef[] = [];
  LIBRARY.forEach(({ topicId }, ref) => selected.has(topicId) && pool.push(ref));
  if (settings.includeUserQuotes) {
    ownTopics.forEach((topicId, ref) => selected.has(topicId) && pool.push(ref));
  }
  return pool;
}

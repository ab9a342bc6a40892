import type { TopicId } from '@/constants/topics';
import type { Favorites } from '../db/favorites';
import type { Hidden, HiddenRef } from '../db/hidden';
import { LIBRARY, type QuoteRef } from '../library/quotes';
import type { PickSource, Settings } from '../settings';

/** What the reader has chosen, written, kept and hidden. */
export type PoolInput = {
  settings: Pick<Settings, 'selectedTopicIds' | 'includeUserQuotes' | 'drawFrom'>;
  ownQuotes: ReadonlyMap<QuoteRef, { topicId: TopicId | null }>;
  favorites: Favorites;
  hidden: Hidden;
};

type Quotes = Pick<PoolInput, 'ownQuotes' | 'hidden'>;

export const authorRef = (name: string): HiddenRef => `author:${name}`;

export const authorOfRef = (ref: HiddenRef): string | undefined => /^author:(.+)/.exec(ref)?.[1];

export function isHidden(ref: QuoteRef, hidden: Hidden): boolean {
  const entry = hidden.size > 0 && LIBRARY.get(ref);
  return entry ? hidden.has(ref) || hidden.has(authorRef(entry.author)) : false;
}

/** Whether a quote may stay today's. A retired one may, though it is not drawn again. */
export function canShow(ref: QuoteRef, { ownQuotes, hidden }: Quotes): boolean {
  return ownQuotes.has(ref) || (LIBRARY.has(ref) && !isHidden(ref, hidden));
}

export function canDraw(ref: QuoteRef, input: Quotes): boolean {
  return canShow(ref, input) && !LIBRARY.get(ref)?.retired;
}

/** An own quote with no topic fits any choice of topics. */
function inChosenTopics({ settings, ownQuotes }: PoolInput): QuoteRef[] {
  const selected = new Set<TopicId | null>([...settings.selectedTopicIds, null]);
  const refs: QuoteRef[] = [];
  for (const quotes of settings.includeUserQuotes ? [LIBRARY, ownQuotes] : [LIBRARY])
    quotes.forEach(({ topicId }, ref) => selected.has(topicId) && refs.push(ref));
  return refs;
}

function refsOf(source: PickSource, input: PoolInput): QuoteRef[] {
  if (source === 'topics') return inChosenTopics(input);
  return [...(source === 'mine' ? input.ownQuotes : input.favorites).keys()];
}

export function isEmptySource(source: PickSource, input: PoolInput): boolean {
  return !refsOf(source, input).some((ref) => canDraw(ref, input));
}

/** The reader's choice, unless it has emptied: then the topics take over. */
export function sourceInUse(input: PoolInput): PickSource {
  const { drawFrom } = input.settings;
  return drawFrom === 'topics' || isEmptySource(drawFrom, input) ? 'topics' : drawFrom;
}

/** The quotes that may be picked. */
export function poolOf(input: PoolInput): QuoteRef[] {
  return refsOf(sourceInUse(input), input).filter((ref) => canDraw(ref, input));
}

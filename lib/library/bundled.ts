import { TOPIC_IDS, type TopicId } from '@/constants/topics';
import change from '@/data/quotes/change.json';
import courage from '@/data/quotes/courage.json';
import dreams from '@/data/quotes/dreams.json';
import friendship from '@/data/quotes/friendship.json';
import gratitude from '@/data/quotes/gratitude.json';
import happiness from '@/data/quotes/happiness.json';
import health from '@/data/quotes/health.json';
import hope from '@/data/quotes/hope.json';
import kindness from '@/data/quotes/kindness.json';
import leadership from '@/data/quotes/leadership.json';
import life from '@/data/quotes/life.json';
import love from '@/data/quotes/love.json';
import motivation from '@/data/quotes/motivation.json';
import peace from '@/data/quotes/peace.json';
import success from '@/data/quotes/success.json';
import time from '@/data/quotes/time.json';
import wisdom from '@/data/quotes/wisdom.json';
import work from '@/data/quotes/work.json';

type Entry = {
  id: string;
  textEn: string;
  author: string;
  work?: string;
  /** The poem, speech or essay, where the book's title is only an edition's label. */
  piece?: string;
  /** The author's own words, which readers of that language get. */
  original?: { language: string; text: string };
  /** No longer picked or searched, but whole wherever a reader has it. */
  retired?: boolean;
};

export type LibraryQuote = Entry & { topicId: TopicId };

const BY_TOPIC: Record<TopicId, Entry[]> = {
  change,
  courage,
  dreams,
  friendship,
  gratitude,
  happiness,
  health,
  hope,
  kindness,
  leadership,
  life,
  love,
  motivation,
  peace,
  success,
  time,
  wisdom,
  work,
};

export const BUNDLED_QUOTES: LibraryQuote[] = TOPIC_IDS.flatMap((topicId) =>
  BY_TOPIC[topicId].map((entry) => ({ ...entry, topicId })),
);

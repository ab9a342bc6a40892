/** In display order. Their names are in data/strings. */
export const TOPIC_IDS = [
  'motivation',
  'success',
  'life',
  'love',
  'happiness',
  'wisdom',
  'courage',
  'kindness',
  'gratitude',
  'hope',
  'peace',
  'friendship',
  'change',
  'time',
  'health',
  'work',
  'leadership',
  'dreams',
] as const;

export type TopicId = (typeof TOPIC_IDS)[number];

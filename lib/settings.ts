import * as s from 'superstruct';
import { CARD_STYLES } from '@/constants/cardStyles';
import { LANGUAGE_CODES } from '@/constants/languages';
import { TOPIC_IDS } from '@/constants/topics';
import { TEXT_SCALES } from '@/constants/typography';
import { deviceLanguage } from './i18n';
import { localDate, orElse } from './schemas';

export const PICK_SOURCES = ['topics', 'mine', 'favorites'] as const;
export type PickSource = (typeof PICK_SOURCES)[number];

const styleId = orElse(s.enums(CARD_STYLES.map(({ id }) => id)), () => 1);
const dateOrNever = orElse(s.nullable(localDate), () => null);
const offAtFirst = orElse(s.boolean(), () => false);
const knownTopicsOrAll = s.coerce(s.array(s.enums(TOPIC_IDS)), s.unknown(), (stored) => {
  const known = TOPIC_IDS.filter((id) => Array.isArray(stored) && stored.includes(id));
  return known.length > 0 ? known : TOPIC_IDS;
});

/** A missing or bad value gives that setting's default. */
const settingsSchema = s.object({
  language: orElse(s.enums(LANGUAGE_CODES), deviceLanguage),
  selectedTopicIds: knownTopicsOrAll,
  includeUserQuotes: orElse(s.boolean(), () => true),
  drawFrom: orElse(s.enums(PICK_SOURCES), () => 'topics' as const),
  theme: orElse(s.enums(['light', 'dark', 'system']), () => 'system' as const),
  textScale: orElse(s.enums<number, readonly number[]>(TEXT_SCALES), () => 1),
  cardStyleId: styleId,
  widgetStyleId: styleId,
  onboardingDone: offAtFirst,
  /** The one day on which Today offers the widget. */
  widgetOfferDate: dateOrNever,
  widgetOfferDismissed: offAtFirst,
  lastBackupDate: dateOrNever,
  backupHintShown: offAtFirst,
});

export type Settings = s.Infer<typeof settingsSchema>;

export const parseSettings = (stored: object): Settings => s.mask(stored, settingsSchema);

export const defaultSettings = (): Settings => parseSettings({});

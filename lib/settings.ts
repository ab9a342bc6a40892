import * as v from 'valibot';
import { CARD_STYLES } from '@/constants/cardStyles';
import { LANGUAGE_CODES } from '@/constants/languages';
import { TOPIC_IDS } from '@/constants/topics';
import { TEXT_SCALES } from '@/constants/typography';
import { deviceLanguage } from './i18n';

export const PICK_SOURCES = ['topics', 'mine', 'favorites'] as const;
export type PickSource = (typeof PICK_SOURCES)[number];

const styleId = v.fallback(v.picklist(CARD_STYLES.map(({ id }): number => id)), 1);
const dateOrNever = v.fallback(v.nullable(v.pipe(v.string(), v.isoDate())), null);
const offAtFirst = v.fallback(v.boolean(), false);

/** A missing or bad value gives that setting's default. */
const settingsSchema = v.object({
  language: v.fallback(v.picklist(LANGUAGE_CODES), deviceLanguage),
  selectedTopicIds: v.fallback(
    v.pipe(
      v.array(v.unknown()),
      v.transform((stored) => TOPIC_IDS.filter((id) => stored.includes(id))),
      v.nonEmpty(),
    ),
    () => [...TOPIC_IDS],
  ),
  includeUserQuotes: v.fallback(v.boolean(), true),
  drawFrom: v.fallback(v.picklist(PICK_SOURCES), 'topics'),
  theme: v.fallback(v.picklist(['light', 'dark', 'system']), 'system'),
  textScale: v.fallback(v.picklist<readonly number[]>(TEXT_SCALES), 1),
  cardStyleId: styleId,
  widgetStyleId: styleId,
  onboardingDone: offAtFirst,
  /** The one day on which Today offers the widget. */
  widgetOfferDate: dateOrNever,
  widgetOfferDismissed: offAtFirst,
  lastBackupDate: dateOrNever,
  backupHintShown: offAtFirst,
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const parseSettings = (stored: object): Settings => v.parse(settingsSchema, stored);

export const defaultSettings = (): Settings => parseSettings({});

import type { ThemeChoice } from '@/constants/colors';
import type { Language } from '@/constants/languages';
import { TOPIC_IDS, type TopicId } from '@/constants/topics';
import { deviceLanguage } from '../i18n';
import type { Database } from './connection';

export type Settings = {
  language: Language;
  selectedTopicIds: TopicId[];
  includeUserQuotes: boolean;
  theme: ThemeChoice;
  textScale: number;
  cardStyleId: number;
  widgetStyleId: number;
  onboardingDone: boolean;
};

type Row = Omit<Settings, 'selectedTopicIds' | 'includeUserQuotes' | 'onboardingDone'> & {
  selectedTopicIds: string;
  includeUserQuotes: number;
  onboardingDone: number;
};

export function firstSettings(): Settings {
  return {
    language: deviceLanguage(),
    selectedTopicIds: [...TOPIC_IDS],
    includeUserQuotes: true,
    theme: 'system',
    textScale: 1,
    cardStyleId: 1,
    widgetStyleId: 1,
    onboardingDone: false,
  };
}

export async function readSettings(db: Database): Promise<Settings> {
  const row = await db.getFirstAsync<Row>(
    `SELECT language, selected_topic_ids AS selectedTopicIds, theme, text_scale AS textScale,
       include_user_quotes AS includeUserQuotes, card_style_id AS cardStyleId,
       widget_style_id AS widgetStyleId, onboarding_done AS onboardingDone
     FROM settings`,
  );
  if (!row) return firstSettings();
  return {
    ...row,
    selectedTopicIds: JSON.parse(row.selectedTopicIds) as TopicId[],
    includeUserQuotes: Boolean(row.includeUserQuotes),
    onboardingDone: Boolean(row.onboardingDone),
  };
}

export async function writeSettings(db: Database, settings: Settings): Promise<void> {
  await db.runAsync('REPLACE INTO settings VALUES (1, ?, ?, ?, ?, ?, ?, ?, ?)', [
    settings.language,
    JSON.stringify(settings.selectedTopicIds),
    settings.includeUserQuotes,
    settings.theme,
    settings.textScale,
    settings.cardStyleId,
    settings.widgetStyleId,
    settings.onboardingDone,
  ]);
}

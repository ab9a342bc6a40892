import { create } from 'zustand';
import { TOPIC_IDS, type TopicId } from '@/constants/topics';
import { transaction } from '@/lib/db/connection';
import { firstSettings, writeSettings, type Settings } from '@/lib/db/settings';
import { loadCardFonts } from '@/lib/fonts';
import { i18n } from '@/lib/i18n';
import { ENGLISH_PACK, loadLanguagePack, type LanguagePack } from '@/lib/library/languagePack';
import { refresh } from '@/lib/refresh';
import { showMessage } from './overlays';
import { saving } from './saving';

export const useSettings = create<Settings & { pack: LanguagePack }>(() => ({
  ...firstSettings(),
  pack: ENGLISH_PACK,
}));

/** Loads the language and fonts that the settings need, and returns the step that shows them. */
export async function prepareSettings(settings: Settings): Promise<() => void> {
  const [pack] = await Promise.all([loadLanguagePack(settings.language), loadCardFonts(settings)]);
  return () => {
    if (i18n.language !== settings.language) void i18n.changeLanguage(settings.language);
    useSettings.setState({ ...settings, pack });
  };
}

async function applyChange(change: Partial<Settings>): Promise<void> {
  const settings = { ...useSettings.getState(), ...change };
  const show = await prepareSettings(settings);
  await transaction((db) => writeSettings(db, settings));
  show();
  void refresh();
}

export function changeSettings(change: Partial<Settings>): Promise<boolean> {
  return saving(() => applyChange(change));
}

export function toggleTopic(topicId: TopicId): Promise<boolean> {
  return saving(async () => {
    const before = useSettings.getState().selectedTopicIds;
    const selectedTopicIds = TOPIC_IDS.filter((id) => before.includes(id) !== (id === topicId));
    if (selectedTopicIds.length > 0) return applyChange({ selectedTopicIds });
    showMessage('settings.keepOneTopic');
    return false;
  });
}

import { create } from 'zustand';
import { TOPIC_IDS, type TopicId } from '@/constants/topics';
import { transaction } from '@/lib/db/connection';
import { firstSettings, writeSettings, type Settings } from '@/lib/db/settings';
import { loadCardFonts } from '@/lib/fonts';
import { ENGLISH_PACK, loadLanguagePack, type LanguagePack } from '@/lib/library/languagePack';
import { refresh } from '@/lib/refresh';
import { showMessage } from './overlays';
import { saving } from './saving';

type ShownSettings = Settings & { pack: LanguagePack };

export const useSettings = create<ShownSettings>(() => ({
  ...firstSettings(),
  pack: ENGLISH_PACK,
}));

/** Loads the language and fonts that the settings need before they can be shown. */
export async function prepareSettings(settings: Settings): Promise<ShownSettings> {
  const [pack] = await Promise.all([loadLanguagePack(settings.language), loadCardFonts(settings)]);
  return { ...settings, pack };
}

async function applyChange(change: Partial<Settings>): Promise<void> {
  const settings = await prepareSettings({ ...useSettings.getState(), ...change });
  await transaction((db) => writeSettings(db, settings));
  useSettings.setState(settings);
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

import { create } from 'zustand';
import { TOPIC_IDS, type TopicId } from '@/constants/topics';
import { transaction } from '@/lib/db/connection';
import { writeSettings } from '@/lib/db/settings';
import { loadCardFonts } from '@/lib/fonts';
import { ENGLISH_PACK, loadLanguagePack, type LanguagePack } from '@/lib/library/languagePack';
import { report } from '@/lib/report';
import { defaultSettings, type Settings } from '@/lib/settings';
import { showMessage } from './overlays';
import { save } from './save';

/** `pack` is English if the chosen language could not be loaded. */
export const useSettings = create<Settings & { pack: LanguagePack }>(() => ({
  ...defaultSettings(),
  pack: ENGLISH_PACK,
}));

/** Shows stored settings, once the language and fonts that they need have loaded. */
export async function showSettings(change: Partial<Settings>): Promise<void> {
  const settings = { ...useSettings.getState(), ...change };
  const [pack] = await Promise.all([loadLanguagePack(settings.language), loadCardFonts(settings)]);
  useSettings.setState({ ...change, pack });
  if (change.language && change.language !== pack.language) showMessage('problem.languageFailed');
}

async function applyChange(change: Partial<Settings>): Promise<void> {
  await transaction((db) => writeSettings(db, change));
  await showSettings(change);
}

export function changeSettings(change: Partial<Settings>): Promise<boolean> {
  return save(() => applyChange(change));
}

/** For bookkeeping that the reader did not ask for. On a full disk it holds until the app ends. */
export async function saveSettingsSilently(change: Partial<Settings>): Promise<void> {
  await transaction((db) => writeSettings(db, change)).catch(report);
  useSettings.setState(change);
}

export function toggleTopic(topicId: TopicId): Promise<boolean> {
  return save(async () => {
    const before = useSettings.getState().selectedTopicIds;
    const selectedTopicIds = TOPIC_IDS.filter((id) => before.includes(id) !== (id === topicId));
    if (selectedTopicIds.length > 0) return applyChange({ selectedTopicIds });
    showMessage('settings.keepOneTopic');
    return false;
  });
}

import { cardStyleOf } from '@/constants/cardStyles';
import { FONT_FILES } from '@/constants/fontFiles';
import { loadFontFiles } from './loadFontFiles';
import type { Settings } from './settings';
import { report } from './report';

type FontFile = keyof typeof FONT_FILES;

/** Never rejects: without its font, text is still drawn in the system's. */
function loadFonts(names: FontFile[]): Promise<void> {
  return loadFontFiles(Object.fromEntries(names.map((name) => [name, FONT_FILES[name]]))).catch(
    report,
  );
}

export function loadInterfaceFonts(): Promise<void> {
  return loadFonts([
    'Icons',
    'Inter_400Regular',
    'Inter_600SemiBold',
    'PlayfairDisplay_400Regular',
  ]);
}

/** The card's own font, and the italic of the English line under a translation. */
export function loadCardFonts({ cardStyleId, language }: Settings): Promise<void> {
  const italic: FontFile[] = language === 'en' ? [] : ['PlayfairDisplay_400Regular_Italic'];
  return loadFonts([cardStyleOf(cardStyleId).fontFamily, ...italic]);
}

export function loadAllFonts(): Promise<void> {
  return loadFonts(Object.keys(FONT_FILES) as FontFile[]);
}

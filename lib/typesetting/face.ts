import { Platform, type TextStyle } from 'react-native';
import { TYPEFACES, type FontName, type Typeface } from '@/constants/typography';
import { scriptOf, type Script } from './script';

/** A browser's plain `serif` falls back to a sans for these scripts. */
const WEB_SERIFS: Partial<Record<Script, string>> = {
  japanese: '"Hiragino Mincho ProN", "Yu Mincho", "Noto Serif CJK JP", serif',
  chinese: '"Songti SC", "Noto Serif CJK SC", SimSun, serif',
  korean: 'AppleMyungjo, "Noto Serif CJK KR", Batang, serif',
  devanagari: '"Noto Serif Devanagari", "ITF Devanagari", serif',
};

function systemSerif(script: Script): string {
  return Platform.select({
    ios: script === 'japanese' ? 'Hiragino Mincho ProN' : 'ui-serif',
    web: WEB_SERIFS[script] ?? 'serif',
    default: 'serif',
  });
}

/** The bundled font or, for a script that it lacks, the system's nearest. None is ever slanted. */
export function faceFor(text: string, font: FontName): TextStyle {
  const script = scriptOf(text);
  if (script === 'latin') return { fontFamily: font };
  const { design, bold }: Typeface = TYPEFACES[font];
  return {
    fontFamily: design === 'serif' ? systemSerif(script) : undefined,
    fontWeight: bold || font.endsWith('SemiBold') ? '700' : '400',
  };
}

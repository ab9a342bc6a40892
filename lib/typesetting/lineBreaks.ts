import { Platform } from 'react-native';
// By path: the package's entry would bring an HTML parser and four more models.
import { model } from '@/node_modules/budoux/dist/data/models/ja';
import { Parser } from '@/node_modules/budoux/dist/parser';
import { scriptOf, shortClauses, type Script } from './script';
import type { LineBreakOptions, LineBreakProps } from './types';

const WORD_JOINER = '\u2060';
const NO_BREAK_SPACE = '\u00a0';
/** Between two CJK characters, so never inside an emoji or before an accent. */
const CJK_GAPS =
  /([\u3005-\u3098\u309b-\u9fff\uac00-\ud7af])(?=[\u3005-\u3098\u309b-\u9fff\uac00-\ud7af])/g;
/** Only two short words are tied, so that they fit on a line at any size. */
const SHORT_ENDING = /(\s\S{1,7}) (\S{1,5})$/;
const LAST_CHARACTERS = /[\u4e00-\u9fff]{2,3}[^\u4e00-\u9fff]{0,3}$/;

/** In characters. */
const PHRASE = { longest: 8, ending: 5 };

let japanese: Parser | undefined;

const keepWhole = (run: string): string => run.replace(CJK_GAPS, `$1${WORD_JOINER}`);

/** A phrase that is wider than a line would be broken at its very end, so it may break earlier. */
function splitIfLong(phrase: string): string[] {
  if (phrase.length <= PHRASE.longest) return [phrase];
  return [...splitIfLong(phrase.slice(0, -PHRASE.ending)), phrase.slice(-PHRASE.ending)];
}

function withJoiners(text: string, script: Script): string {
  switch (script) {
    case 'japanese':
      japanese ??= new Parser(model);
      return japanese.parse(text).flatMap(splitIfLong).map(keepWhole).join('');
    case 'chinese':
      return shortClauses(text) ? keepWhole(text) : text.replace(LAST_CHARACTERS, keepWhole);
    case 'korean':
      // iOS has a setting for this.
      return Platform.OS === 'ios' ? text : keepWhole(text);
    default:
      return text.replace(SHORT_ENDING, `$1${NO_BREAK_SPACE}$2`);
  }
}

/**
 * Props for a Text, `children` included, that make its lines break between words and phrases and
 * leave no stray ending. What is added for that is drawn only: the label is the text as given.
 */
export function lineBreaks(
  text: string,
  { balance, hyphenate }: LineBreakOptions = {},
): LineBreakProps {
  const script = scriptOf(text);
  const children = withJoiners(text, script);
  return {
    children,
    accessibilityLabel: children === text ? undefined : text,
    lineBreakStrategyIOS: script === 'korean' ? 'hangul-word' : 'standard',
    textBreakStrategy: balance ? 'balanced' : 'highQuality',
    android_hyphenationFrequency: hyphenate ? 'full' : 'none',
  };
}

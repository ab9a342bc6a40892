import type { TextStyle } from 'react-native';
import { scriptOf, shortClauses } from './script';
import type { LineBreakOptions, LineBreakProps } from './types';

/** A browser does it all in CSS, so the text itself is untouched. */
export function lineBreaks(
  text: string,
  { balance, hyphenate }: LineBreakOptions = {},
): LineBreakProps {
  const script = scriptOf(text);
  const byWord = script === 'korean' || (script === 'chinese' && shortClauses(text));
  const style = {
    wordBreak: script === 'japanese' ? 'auto-phrase' : byWord ? 'keep-all' : 'normal',
    lineBreak: 'strict',
    textWrapStyle: balance ? 'balance' : 'pretty',
    hyphens: hyphenate ? 'auto' : 'manual',
  } as TextStyle;
  // Phrases are found only in text that is marked as Japanese.
  return { children: text, style, ...(script === 'japanese' && { lang: 'ja' }) };
}

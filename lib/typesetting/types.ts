import type { TextProps } from 'react-native';

export type LineBreakOptions = {
  /** Evens out the lines, which suits a few large ones. */
  balance?: boolean;
  /** For a text with a word that is wider than a line. */
  hyphenate?: boolean;
};

export type LineBreakProps = Omit<TextProps, 'children'> & { children: string };

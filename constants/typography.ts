export const TEXT_SCALES = [0.85, 1, 1.15, 1.3, 1.45] as const;

export type Typeface = {
  /** The nearest system face, for where the font is not bundled or lacks the script. */
  design: 'serif' | 'default' | 'rounded' | 'monospaced';
  italic?: boolean;
  bold?: boolean;
  /** Evens out faces that look small or large at the same size. */
  sizeFactor?: number;
};

/** Keyed by file name, which is how the Android widget finds a font. */
export const TYPEFACES = {
  PlayfairDisplay_400Regular: { design: 'serif' },
  PlayfairDisplay_400Regular_Italic: { design: 'serif', italic: true },
  Inter_400Regular: { design: 'default', sizeFactor: 0.95 },
  Inter_600SemiBold: { design: 'default', bold: true, sizeFactor: 0.95 },
  Quicksand_600SemiBold: { design: 'rounded', bold: true },
  RobotoSlab_400Regular: { design: 'serif', sizeFactor: 0.95 },
  SpaceMono_400Regular: { design: 'monospaced', sizeFactor: 0.85 },
  DancingScript_600SemiBold: { design: 'serif', italic: true, sizeFactor: 1.25 },
  Oswald_400Regular: { design: 'default', bold: true, sizeFactor: 1.1 },
} satisfies Record<string, Typeface>;

export type FontName = keyof typeof TYPEFACES;

/** The width of a lower-case letter such as "n", in ems: enough to tell where lines will break. */
export const LETTER_WIDTHS: Record<FontName, number> = {
  PlayfairDisplay_400Regular: 0.55,
  PlayfairDisplay_400Regular_Italic: 0.515,
  Inter_400Regular: 0.585,
  Inter_600SemiBold: 0.6,
  Quicksand_600SemiBold: 0.59,
  RobotoSlab_400Regular: 0.58,
  SpaceMono_400Regular: 0.612,
  DancingScript_600SemiBold: 0.44,
  Oswald_400Regular: 0.435,
};

/** Greek to the Indic and South-East Asian scripts, CJK, Hangul and full-width forms. */
const OTHER_SCRIPTS = /[\u0370-\u1aaf\u1f00-\u1fff\u2e80-\ud7ff\uf900-\ufdff\uff00-\uffef]/;

/** The bundled fonts hold Latin script only. */
export function needsSystemFont(text: string): boolean {
  return OTHER_SCRIPTS.test(text);
}

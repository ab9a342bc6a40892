import { CARD_STYLES } from '@/constants/cardStyles';

/** Every style in each scheme, for the two widgets' drawing tests. */
export const LOOKS = CARD_STYLES.flatMap((style) =>
  ['light', 'dark'].map((scheme) => ({ style, scheme })),
);

const GIBRAN = { ref: 'lib:hope-002', work: 'The Prophet' };
const original = 'Work is love made visible.';

export const SAMPLES = {
  short: { ...GIBRAN, text: original, author: 'Kahlil Gibran' },
  hindi: { ...GIBRAN, text: 'काम प्रेम का साकार रूप है।', author: 'ख़लील जिब्रान', original },
  japanese: {
    ...GIBRAN,
    text: '仕事とは、目に見える愛である。',
    author: 'ハリール・ジブラーン',
    original,
  },
  own: {
    ref: 'user:a',
    text: '"Five" \\ hundred\n'.repeat(30).slice(0, 500),
    author: 'A'.repeat(80),
  },
};

export function faceOf(quote, style, theme = 'system') {
  const { i18n } = require('@/lib/i18n');
  return require('@/lib/widget/face').widgetFace(quote, { theme, widgetStyleId: style.id }, i18n.t);
}

/** A timeline entry as release 1.0.0 stored it. */
export const firstReleaseEntry = (date, text) => ({
  date,
  startsAt: Date.parse(date),
  face: {
    text,
    author: 'An author',
    label: `${text} — An author`,
    light: { from: '#FBF8F1', to: '#EDE8DC', text: '#2C2417', accent: '#7A5C1E' },
    dark: { from: '#1C1A18', to: '#141210', text: '#E8E0D0', accent: '#B8975A' },
    fontFamily: 'PlayfairDisplay_400Regular',
    authorFontFamily: 'Inter_600SemiBold',
    typeface: { design: 'serif' },
    align: 'center',
    link: 'dailyquotes://today',
  },
});

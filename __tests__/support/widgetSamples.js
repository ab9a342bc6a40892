import { CARD_STYLES } from '@/constants/cardStyles';

/** Every style in each scheme, for the two widgets' drawing tests. */
export const LOOKS = CARD_STYLES.flatMap((style) =>
  ['light', 'dark'].map((scheme) => ({ style, scheme })),
);

export const SAMPLES = {
  short: { text: 'Work is love made visible.', author: 'Kahlil Gibran' },
  long: { text: '"Five" \\ hundred\n'.repeat(30).slice(0, 500), author: 'A'.repeat(80) },
  hindi: { text: 'काम प्रेम का साकार रूप है।', author: 'ख़लील जिब्रान' },
  japanese: { text: '仕事とは、目に見える愛である。', author: 'ハリール・ジブラーン' },
};

export function faceOf(quote, style) {
  const { i18n } = require('@/lib/i18n');
  return require('@/lib/widget/face').widgetFace(
    quote,
    { theme: 'system', widgetStyleId: style.id },
    i18n.t,
  );
}

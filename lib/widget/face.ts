import type { TFunction } from 'i18next';
import { cardStyleOf } from '@/constants/cardStyles';
import { needsSystemFont, TYPEFACES, type Typeface } from '@/constants/typography';
import { TODAY_LINK, type WidgetFace } from '@/widgets/timeline';
import type { Settings } from '../settings';
import { withCredit, type Quote } from '../library/quotes';

type Look = Pick<Settings, 'theme' | 'widgetStyleId'>;

/** The quote in the widget's style; with no quote, the invitation to open the app. */
export function widgetFace(
  quote: Quote | undefined,
  { theme, widgetStyleId }: Look,
  t: TFunction,
): WidgetFace {
  const style = cardStyleOf(widgetStyleId);
  const typeface: Typeface = TYPEFACES[style.fontFamily];
  const text = quote?.text ?? t('widget.invitation');
  const author = quote?.author ?? '';
  const systemFont = needsSystemFont(text);
  return {
    text,
    author,
    label: quote ? withCredit(text, author) : text,
    light: style[theme === 'system' ? 'light' : theme],
    dark: style[theme === 'system' ? 'dark' : theme],
    fontFamily: systemFont ? '' : style.fontFamily,
    authorFontFamily: needsSystemFont(author) ? '' : 'Inter_600SemiBold',
    typeface: systemFont ? { design: typeface.design } : typeface,
    align: style.align,
    link: TODAY_LINK,
  };
}

import type { TFunction } from 'i18next';
import { cardStyleOf } from '@/constants/cardStyles';
import { needsSystemFont, TYPEFACES, type Typeface } from '@/constants/typography';
import { TODAY_LINK, type WidgetFace } from '@/widgets/timeline';
import { NO_CREDITS, workTitle, type Credits } from '../library/credits';
import { LIBRARY, withCredit, type Quote } from '../library/quotes';
import type { Settings } from '../settings';

type Look = Pick<Settings, 'theme' | 'widgetStyleId'>;

/** The quote in the widget's style; with no quote, the invitation to open the app. */
export function widgetFace(
  quote: Quote | null | undefined,
  { theme, widgetStyleId }: Look,
  t: TFunction,
  credits: Credits = NO_CREDITS,
): WidgetFace {
  const style = cardStyleOf(widgetStyleId);
  const typeface: Typeface = TYPEFACES[style.fontFamily];
  const text = quote?.text ?? t('widget.invitation');
  const author = quote?.author ?? '';
  const work = workTitle(quote?.work, credits);
  const systemFont = needsSystemFont(text);
  return {
    text,
    author,
    ...(quote?.original && { original: quote.original }),
    ...(work && { work }),
    ...(quote && !LIBRARY.has(quote.ref) && { lockedText: t('widget.ownQuoteLocked') }),
    label: quote ? withCredit(text, author) : text,
    light: style[theme === 'system' ? 'light' : theme],
    dark: style[theme === 'system' ? 'dark' : theme],
    onBlack: style.dark,
    fontFamily: systemFont ? '' : style.fontFamily,
    typeface: systemFont ? { design: typeface.design } : typeface,
    align: style.align,
    link: TODAY_LINK,
  };
}

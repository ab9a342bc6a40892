import type { TFunction } from 'i18next';
import type { AuthorFacts } from './credits';

/** "1817–1862", "c. 551–479 BC" or "c. 4 BC–AD 65". Undefined where no year is known. */
export function lifeYears(facts: AuthorFacts | undefined, t: TFunction): string | undefined {
  const { born, died, circa } = facts ?? {};
  const year = (value: number): string =>
    value < 0 ? t('quote.yearBC', { year: -value }) : String(value);
  const about = (years: string): string => (circa ? t('quote.circa', { years }) : years);

  if (born === undefined)
    return died === undefined ? undefined : t('quote.died', { year: about(year(died)) });
  if (died === undefined) return t('quote.born', { year: about(year(born)) });
  if (died < 0)
    return about(t('quote.yearBC', { year: t('quote.years', { born: -born, died: -died }) }));
  const end = born < 0 ? t('quote.yearAD', { year: died }) : died;
  return about(t('quote.years', { born: year(born), died: end }));
}

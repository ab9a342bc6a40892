import { LANGUAGES, type Language } from '@/constants/languages';
import type { LocalDate } from '../clock';

/** "January 6, 2027": a backup may be years old. */
export function formatSavedOn(date: LocalDate, language: Language): string {
  return new Date(`${date}T12:00Z`).toLocaleDateString(LANGUAGES[language].locale, {
    timeZone: 'UTC',
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
}

import { getCalendars } from 'expo-localization';
import { LANGUAGES, type Language } from '@/constants/languages';
import type { LocalDate, WallTime } from './clock';

export function uses24HourClock(): boolean {
  // A browser's calendar names no hour cycle, but its default time format shows it.
  return (
    getCalendars()[0].uses24hourClock ??
    !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12
  );
}

/** "Wednesday, January 6", or with the year, "January 6, 2027". */
export function formatDate(date: LocalDate, language: Language, withYear = false): string {
  return new Date(`${date}T12:00Z`).toLocaleDateString(LANGUAGES[language].locale, {
    timeZone: 'UTC',
    ...(withYear ? { year: 'numeric' } : { weekday: 'long' }),
    month: 'long',
    day: 'numeric',
  });
}

/** A Date that shows the time when read in UTC, so that no zone can shift it. */
export function timeAsUtcDate(time: WallTime): Date {
  return new Date(`2000-01-01T${time}Z`);
}

export function timeOfUtcDate(date: Date): WallTime {
  return date.toISOString().slice(11, 16);
}

/** In the device's 12- or 24-hour form. */
export function formatTime(time: WallTime, language: Language): string {
  if (uses24HourClock()) return time;
  return timeAsUtcDate(time).toLocaleTimeString(LANGUAGES[language].locale, {
    timeZone: 'UTC',
    hour: 'numeric',
    minute: '2-digit',
    hourCycle: 'h12',
  });
}

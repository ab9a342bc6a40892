import { addDays } from 'date-fns/addDays';
import { lightFormat } from 'date-fns/lightFormat';
import { getCalendars } from 'expo-localization';

/** YYYY-MM-DD on the device's calendar. These compare as strings. */
export type LocalDate = string;
/** HH:mm on the device's clock. */
export type WallTime = string;
export type Moment = { instant: number; zone: string; date: LocalDate };

const DAY_MS = 86_400_000;
const zoneFormats = new Map<string, Intl.DateTimeFormat>();

/** How far the zone's clocks are ahead of UTC at that instant. */
function offsetMs(instant: number, zone: string): number {
  const format =
    zoneFormats.get(zone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
  zoneFormats.set(zone, format);
  const [month = 1, day, year = 0, hour = 0, minute] = format
    .format(instant)
    .split(/\D+/)
    .map(Number);
  const shown = Date.UTC(year, month - 1, day, hour % 24, minute);
  return shown - Math.floor(instant / 60_000) * 60_000;
}

export function wallClockAt(instant: number, zone: string): { date: LocalDate; time: WallTime } {
  const shown = new Date(instant + offsetMs(instant, zone)).toISOString();
  return { date: shown.slice(0, 10), time: shown.slice(11, 16) };
}

/** The zone is asked for afresh, because Hermes's Date keeps the one that the process began in. */
export function now(): Moment {
  const instant = Date.now();
  const zone = getCalendars()[0].timeZone ?? 'UTC';
  return { instant, zone, date: wallClockAt(instant, zone).date };
}

/** A doubled time gives its first occurrence; a skipped one moves on by the length of the skip. */
export function instantOf(date: LocalDate, time: WallTime, zone: string): number {
  const shown = Date.parse(`${date}T${time}Z`);
  const byOldOffset = shown - offsetMs(shown - DAY_MS, zone);
  const newOffset = offsetMs(byOldOffset, zone);
  if (byOldOffset + newOffset === shown) return byOldOffset;
  const byNewOffset = shown - newOffset;
  return offsetMs(byNewOffset, zone) === newOffset ? byNewOffset : byOldOffset;
}

export function shiftDate(date: LocalDate, days: number): LocalDate {
  return lightFormat(addDays(new Date(`${date}T12:00`), days), 'yyyy-MM-dd');
}

export function msUntilMidnight({ instant, zone, date }: Moment): number {
  return instantOf(shiftDate(date, 1), '00:00', zone) - instant;
}

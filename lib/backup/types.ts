import type { LocalDate } from '../clock';
import type { Reminder } from '../db/reminders';
import type { OwnQuote } from '../library/quotes';
import type { DayPick, Showing } from '../picks/types';
import type { Settings } from '../settings';

/** The other settings describe one phone, such as whether it has been offered the widget. */
const CARRIED_SETTINGS = [
  'language',
  'selectedTopicIds',
  'includeUserQuotes',
  'drawFrom',
  'theme',
  'textScale',
  'cardStyleId',
  'widgetStyleId',
] as const satisfies (keyof Settings)[];

export type CarriedSettings = Pick<Settings, (typeof CARRIED_SETTINGS)[number]>;

export function carriedSettings(settings: Settings): CarriedSettings {
  return Object.fromEntries(CARRIED_SETTINGS.map((key) => [key, settings[key]])) as CarriedSettings;
}

export type DatedQuote = OwnQuote & { createdAt: number; updatedAt: number };

export type DatedRef = { ref: string; createdAt: number };

export type History = {
  seenDays: DayPick[];
  /** Quotes that were seen and then lost their date to another. */
  alsoSeen: Showing[];
};

/** All that a reader would miss on a new phone. Lists are oldest first. */
export type ReaderData = History & {
  /** Null if they could not be read, so that a restore leaves the phone's alone. */
  settings: CarriedSettings | null;
  reminders: Reminder[] | null;
  ownQuotes: DatedQuote[];
  favorites: DatedRef[];
  hidden: DatedRef[];
};

export type Backup = ReaderData & { savedOn: LocalDate };

export const BACKUP_FORMAT = 'daily-quotes-backup';
export const MAX_BACKUP_MB = 50;

export type BackupRefusal = {
  refused: 'tooLarge' | 'unreadable' | 'cutOff' | 'foreign' | 'newer' | 'invalid';
  /** The first entry that is invalid, such as "ownQuotes 12 text". */
  place?: string;
};

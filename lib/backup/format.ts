import * as s from 'superstruct';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { TOPIC_IDS } from '@/constants/topics';
import { validateReminder } from '../reminders/rules';
import { localDate, orElse } from '../schemas';
import { parseSettings } from '../settings';
import { BACKUP_FORMAT, carriedSettings, type Backup, type BackupRefusal } from './types';

/** Raise it only for a change that older releases would misread. See docs/backup.md. */
const VERSION = 1;

/** How every backup begins, less its white space. */
const OPENING = `{"format":"${BACKUP_FORMAT}"`;

/** The range of a Date. */
const MAX_INSTANT = 8.64e15;

const matching = (pattern: RegExp): s.Struct<string, null> => s.pattern(s.string(), pattern);

function listWithUnique<Entry>(key: keyof Entry, entry: s.Struct<Entry>): s.Struct<Entry[]> {
  return s.refine(
    s.array(entry),
    'unique',
    (all) => new Set(all.map((each) => each[key])).size === all.length,
  );
}

const id = matching(/^[\w-]{1,100}$/);
const quoteRef = matching(/^(lib|user):.{1,200}$/);
const instant = s.coerce(
  s.size(s.integer(), -MAX_INSTANT, MAX_INSTANT),
  matching(/^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/),
  Date.parse,
);
const showing = { date: localDate, ref: quoteRef, cycle: s.size(s.integer(), 1, 1e9) };

/**
 * The limits of release 1.0.0, the loosest so far. They do not follow the editor's, because what
 * any release has saved must come back whole.
 */
function savedText(maxCharacters: number): s.Struct<string, null> {
  const fits = (text: string): boolean =>
    text.length <= maxCharacters ||
    (text.length <= maxCharacters * 20 && countGraphemes(text) <= maxCharacters);
  const isReadable = (text: string): boolean =>
    text.trim() !== '' && !/[\0-\x08\x0b-\x1f\x7f]/.test(text);
  return s.coerce(
    s.refine(s.string(), 'text', (text) => fits(text) && isReadable(text)),
    s.string(),
    // Half a surrogate pair has no UTF-8 form for SQLite to store.
    (text) => text.replace(/[\ud800-\udfff]/gu, '\ufffd'),
  );
}

const envelopeSchema = s.type({ format: s.literal(BACKUP_FORMAT), version: s.unknown() });

const backupSchema = s.object({
  version: s.literal(VERSION),
  savedOn: localDate,
  settings: s.nullable(s.object()),
  reminders: s.nullable(
    s.refine(
      listWithUnique('id', s.object({ id, time: s.string(), enabled: s.boolean() })),
      'reminders',
      (all) => all.every((reminder) => !validateReminder(reminder, all)),
    ),
  ),
  ownQuotes: listWithUnique(
    'id',
    s.object({
      id,
      text: savedText(500),
      author: s.nullable(savedText(80)),
      topicId: orElse(s.nullable(s.enums(TOPIC_IDS)), () => null),
      createdAt: instant,
      updatedAt: instant,
    }),
  ),
  favorites: s.array(s.object({ ref: quoteRef, createdAt: instant })),
  hidden: s.array(s.object({ ref: matching(/^(lib|author):.{1,200}$/), createdAt: instant })),
  seenDays: listWithUnique('date', s.object({ ...showing, status: s.enums(['seen', 'presumed']) })),
  alsoSeen: s.array(s.object(showing)),
});

export function formatBackup({ savedOn, ...data }: Backup): string {
  const withReadableTimes = (key: string, value: unknown): unknown =>
    key === 'createdAt' || key === 'updatedAt' ? new Date(value as number).toISOString() : value;
  const file = { format: BACKUP_FORMAT, version: VERSION, savedOn, ...data };
  return `${JSON.stringify(file, withReadableTimes, 2)}\n`;
}

export function parseBackup(text: string): Backup | BackupRefusal {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch {
    const opening = text.slice(0, 200).replace(/\s/g, '').slice(0, OPENING.length);
    return { refused: OPENING.startsWith(opening) ? 'cutOff' : 'foreign' };
  }
  if (!s.is(json, envelopeSchema)) return { refused: 'foreign' };
  if (typeof json.version === 'number' && json.version > VERSION) return { refused: 'newer' };

  const [fault, backup] = s.validate(json, backupSchema, { coerce: true, mask: true });
  if (fault) {
    const keys = fault.path.map((key: unknown) => (typeof key === 'number' ? key + 1 : key));
    return { refused: 'invalid', place: keys.join(' ') };
  }
  return {
    ...backup,
    settings: backup.settings && carriedSettings(parseSettings(backup.settings)),
  };
}

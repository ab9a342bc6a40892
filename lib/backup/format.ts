import { countGraphemes } from 'unicode-segmenter/grapheme';
import * as v from 'valibot';
import { TOPIC_IDS } from '@/constants/topics';
import { validateReminder } from '../reminders/rules';
import { parseSettings } from '../settings';
import { BACKUP_FORMAT, carriedSettings, type Backup, type BackupRefusal } from './types';

/** Raise it only for a change that older releases would misread. See docs/backup.md. */
const VERSION = 1;

/** How every backup begins, less its white space. */
const OPENING = `{"format":"${BACKUP_FORMAT}"`;

const matching = (pattern: RegExp): v.GenericSchema<string> => v.pipe(v.string(), v.regex(pattern));

const id = matching(/^[\w-]{1,100}$/);
const quoteRef = matching(/^(lib|user):.{1,200}$/);
const date = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((day) => new Date(day).toJSON()?.startsWith(day)),
);
const instant = v.pipe(v.string(), v.isoTimestamp(), v.transform(Date.parse), v.finite());
const showing = {
  date,
  ref: quoteRef,
  cycle: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(1e9)),
};

/**
 * The limits of release 1.0.0, the loosest so far. They do not follow the editor's, because what
 * any release has saved must come back whole.
 */
function savedText(maxCharacters: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.maxLength(maxCharacters * 20),
    v.check((text) => text.length <= maxCharacters || countGraphemes(text) <= maxCharacters),
    v.check((text) => text.trim() !== '' && !/[\0-\x08\x0b-\x1f\x7f]/.test(text)),
    // Half a surrogate pair has no UTF-8 form for SQLite to store.
    v.transform((text) => text.replace(/[\ud800-\udfff]/gu, '\ufffd')),
  );
}

const envelopeSchema = v.object({
  format: v.literal(BACKUP_FORMAT),
  version: v.optional(v.unknown()),
});

const backupSchema = v.object({
  version: v.literal(VERSION),
  savedOn: date,
  settings: v.nullable(
    v.pipe(
      v.looseObject({}),
      v.transform((stored) => carriedSettings(parseSettings(stored))),
    ),
  ),
  reminders: v.nullable(
    v.pipe(
      v.array(v.object({ id, time: v.string(), enabled: v.boolean() })),
      v.check((all) => new Set(all.map((reminder) => reminder.id)).size === all.length),
      v.check((all) => all.every((reminder) => !validateReminder(reminder, all))),
    ),
  ),
  ownQuotes: v.pipe(
    v.array(
      v.object({
        id,
        text: savedText(500),
        author: v.nullable(savedText(80)),
        topicId: v.fallback(v.nullable(v.picklist(TOPIC_IDS)), null),
        createdAt: instant,
        updatedAt: instant,
      }),
    ),
    v.check((all) => new Set(all.map((quote) => quote.id)).size === all.length),
  ),
  favorites: v.array(v.object({ ref: quoteRef, createdAt: instant })),
  hidden: v.array(v.object({ ref: matching(/^(lib|author):.{1,200}$/), createdAt: instant })),
  seenDays: v.pipe(
    v.array(v.object({ ...showing, status: v.picklist(['seen', 'presumed']) })),
    v.check((all) => new Set(all.map((day) => day.date)).size === all.length),
  ),
  alsoSeen: v.array(v.object(showing)),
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
  if (!v.is(envelopeSchema, json)) return { refused: 'foreign' };
  if (typeof json.version === 'number' && json.version > VERSION) return { refused: 'newer' };

  const result = v.safeParse(backupSchema, json, { abortEarly: true });
  if (result.success) return result.output;
  const keys = result.issues[0].path?.map(({ key }) => (typeof key === 'number' ? key + 1 : key));
  return { refused: 'invalid', place: keys?.join(' ') };
}

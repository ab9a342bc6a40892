import type { TFunction } from 'i18next';
import { instantOf, shiftDate, type LocalDate, type Moment, type WallTime } from '../clock';
import type { Reminder } from '../db/reminders';
import type { Quote } from '../library/quotes';
import { noticeBody } from './body';
import type { Notice } from './types';

const OCCURRENCES = 7;
/** A pending notification this near its time counts as due: replacing it could lose it. */
export const DUE_WITHIN_MS = 10_000;

export type NoticePlanInput = {
  moment: Moment;
  reminders: Reminder[];
  quotes: ReadonlyMap<LocalDate, Quote>;
  pending: Notice[];
  deliveredIds: ReadonlySet<string>;
  t: TFunction;
};

export type PlannedNotice = Notice & { day: LocalDate; time: WallTime };

/** Every notification that should be pending now, earliest first. */
export function planNotices({
  moment,
  reminders,
  quotes,
  pending,
  deliveredIds,
  t,
}: NoticePlanInput): PlannedNotice[] {
  const yesterday = shiftDate(moment.date, -1);
  const soon = moment.instant + DUE_WITHIN_MS;
  const dueById = new Map(
    pending.filter(({ date }) => date.getTime() <= soon).map((due) => [due.id, due]),
  );
  const title = t('notification.title');

  function occurrencesOf({ id: reminderId, time }: Reminder): PlannedNotice[] {
    const late: PlannedNotice[] = [];
    const coming: PlannedNotice[] = [];
    for (const [day, quote] of quotes) {
      if (coming.length === OCCURRENCES) break;
      const id = `${reminderId}/${day}T${time}`;
      if (day < yesterday || deliveredIds.has(id)) continue;
      const notice = { id, day, time, title, body: noticeBody(quote) };
      const instant = instantOf(day, time, moment.zone);
      const due = dueById.get(id);
      if (due) {
        // A past date cannot be scheduled, so a late one with outdated words goes out afresh.
        const date = due.title === title && due.body === notice.body ? due.date : new Date(soon);
        (instant > moment.instant ? coming : late).push({ ...notice, date });
      } else if (instant > moment.instant) {
        coming.push({ ...notice, date: new Date(instant) });
      }
    }
    return [...late, ...coming];
  }

  const notices = reminders
    .filter(({ enabled }) => enabled)
    .flatMap(occurrencesOf)
    .sort((a, b) => a.date.getTime() - b.date.getTime());
  const final = notices.at(-1);
  if (!final) return [];

  const day = shiftDate(final.day, 1);
  const lastNotice = {
    id: `last-notice/${day}`,
    day,
    time: final.time,
    date: new Date(instantOf(day, final.time, moment.zone)),
    title: t('notification.lastTitle'),
    body: t('notification.lastBody'),
  };
  return [...notices, lastNotice];
}

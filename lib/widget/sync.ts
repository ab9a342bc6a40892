import { widgetHost } from '@/widgets/host';
import type { TimelineEntry } from '@/widgets/timeline';
import { instantOf, now, shiftDate, type LocalDate } from '../clock';
import { loadCredits } from '../library/credits';
import type { DailyQuotes } from '../picks/dailyQuotes';
import { widgetFace } from './face';
import { layOutFace } from './layout';

/** The dates after today, to the one after the last quote: that one holds the invitation. */
function laterDates({ today, quotes }: DailyQuotes): LocalDate[] {
  const last = [...quotes.keys()].at(-1) ?? '';
  const dates: LocalDate[] = [];
  for (let date = today; date <= last; dates.push(date)) date = shiftDate(date, 1);
  return dates;
}

let published = '';

/** Hands the timeline to the widget, unless this process has already handed over the same one. */
export async function syncWidget(daily: DailyQuotes): Promise<void> {
  if (!widgetHost.isAvailable) return;
  const { quotes, settings, pack } = daily;
  const credits = await loadCredits(pack.language);
  const { zone } = now();
  const entryOn = (date: LocalDate): TimelineEntry => ({
    date,
    startsAt: instantOf(date, '00:00', zone),
    face: widgetFace(quotes.get(date), settings, pack.t, credits),
  });
  // After a flight west it can be yesterday again.
  const yesterday = [shiftDate(daily.today, -1)].filter((date) => quotes.has(date));
  const today = entryOn(daily.today);
  const timeline = [...yesterday.map(entryOn), today, ...laterDates(daily).map(entryOn)];

  const contents = JSON.stringify([daily.today, timeline]);
  if (contents === published) return;
  published = '';
  await widgetHost.publish(timeline, today, layOutFace);
  published = contents;
}

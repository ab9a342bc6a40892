import { widgetHost } from '@/widgets/host';
import type { Timeline } from '@/widgets/timeline';
import { instantOf, now, shiftDate, type LocalDate } from '../clock';
import type { DailyQuotes } from '../picks/dailyQuotes';
import { widgetFace } from './face';

function buildTimeline({ today, quotes, settings, pack }: DailyQuotes, zone: string): Timeline {
  const timeline: Timeline = [];
  for (let date: LocalDate = today; ; date = shiftDate(date, 1)) {
    const quote = quotes.get(date);
    timeline.push({
      date,
      startsAt: instantOf(date, '00:00', zone),
      face: widgetFace(quote, settings, pack.t),
    });
    if (!quote) return timeline;
  }
}

let published = '';

/** Hands the timeline to the widget, unless this process has already handed over the same one. */
export async function syncWidget(daily: DailyQuotes): Promise<void> {
  if (!widgetHost.isAvailable) return;
  const timeline = buildTimeline(daily, now().zone);
  const contents = JSON.stringify(timeline);
  if (contents === published) return;
  published = '';
  await widgetHost.publish(timeline);
  published = contents;
}

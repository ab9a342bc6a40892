import { widgetHost } from '@/widgets/host';
import type { Timeline } from '@/widgets/timeline';
import { instantOf, now, shiftDate, type LocalDate } from '../clock';
import { loadLanguagePack, type LanguagePack } from '../library/languagePack';
import { quotesByDate } from '../picks/quotesByDate';
import type { Settled } from '../picks/settle';
import { widgetFace } from './face';

function buildTimeline(settled: Settled, pack: LanguagePack, zone: string): Timeline {
  const quotes = quotesByDate(settled, pack);
  const timeline: Timeline = [];
  for (let date: LocalDate = settled.today; ; date = shiftDate(date, 1)) {
    const quote = quotes.get(date);
    timeline.push({
      date,
      startsAt: instantOf(date, '00:00', zone),
      face: widgetFace(quote, settled.settings, pack.t),
    });
    if (!quote) return timeline;
  }
}

let published = '';

/** Hands the timeline to the widget, unless this process has already handed over the same one. */
export async function feedWidget(settled: Settled): Promise<void> {
  if (!widgetHost.isAvailable) return;
  const timeline = buildTimeline(
    settled,
    await loadLanguagePack(settled.settings.language),
    now().zone,
  );
  const contents = JSON.stringify(timeline);
  if (contents === published) return;
  published = '';
  await widgetHost.publish(timeline);
  published = contents;
}

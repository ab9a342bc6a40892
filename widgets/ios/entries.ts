import { WIDGET_SIZES, type WidgetMetrics } from '../sizes';
import type { Timeline, TimelineEntry, WidgetFace } from '../timeline';

/** The layout can import nothing, so each entry brings the size table with it. */
export type IosProps = WidgetFace & {
  metrics: Record<string, WidgetMetrics>;
  date: string;
  /** For after a flight west, when this entry's instant falls on the date before. */
  dayBefore?: WidgetFace;
};

const metrics = Object.fromEntries(
  Object.values(WIDGET_SIZES).map((size) => [size.iosFamily, size.metrics]),
);

export function iosEntries(
  timeline: Timeline,
  today: TimelineEntry,
): { date: Date; props: IosProps }[] {
  const [first = today] = timeline;
  // The gallery shows the first entry. One that lasts a millisecond makes that today's quote.
  const forGallery = first === today ? [] : [{ ...today, startsAt: first.startsAt - 1 }];
  return [...forGallery, ...timeline].map((entry) => {
    const dayBefore = timeline[timeline.indexOf(entry) - 1]?.face;
    return {
      date: new Date(entry.startsAt),
      props: { ...entry.face, metrics, date: entry.date, ...(dayBefore && { dayBefore }) },
    };
  });
}

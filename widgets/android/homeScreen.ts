import {
  getWidgetInfo,
  requestPinWidget,
  requestWidgetUpdateById,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type { LayOutFace } from '../blocks';
import { HOME_SIZES, WIDGET_SIZES, type HomeSize } from '../sizes';
import type { Timeline, TimelineEntry, WidgetFace } from '../timeline';
import { drawAndroidWidget } from './drawing';
import { isStored, keepInMemory, writeTimeline } from './storage';

/** The face that this process last drew on each widget, by its id. */
const drawn = new Map<number, string>();
/** Widgets that the system has said are gone, though it may list them a little longer. */
const removed = new Set<number>();

export function noteRemoved({ widgetId }: WidgetInfo, isRemoved: boolean): void {
  if (isRemoved) removed.add(widgetId);
  else removed.delete(widgetId);
}

export async function placedWidgets(): Promise<WidgetInfo[]> {
  const bySize = HOME_SIZES.map((size) => getWidgetInfo(WIDGET_SIZES[size].android.name));
  return (await Promise.all(bySize)).flat().filter(({ widgetId }) => !removed.has(widgetId));
}

export function isShowing(face: WidgetFace, { widgetId }: WidgetInfo): boolean {
  return drawn.get(widgetId) === JSON.stringify(face);
}

/** The drawing to hand to the library, noted as what this widget now shows. */
export function show(
  face: WidgetFace,
  widget: WidgetInfo,
  layOut: LayOutFace,
): WidgetRepresentation {
  const drawing = drawAndroidWidget(face, layOut(face, widget));
  drawn.set(widget.widgetId, JSON.stringify(face));
  return drawing;
}

async function showOnAll(face: WidgetFace, layOut: LayOutFace): Promise<void> {
  for (const widget of await placedWidgets()) {
    if (isShowing(face, widget)) continue;
    await requestWidgetUpdateById({ ...widget, renderWidget: (info) => show(face, info, layOut) });
  }
}

/** Draws before it writes, so that a full disk cannot hold back the quote. */
export async function publishTimeline(
  timeline: Timeline,
  today: TimelineEntry,
  layOut: LayOutFace,
): Promise<void> {
  keepInMemory(timeline);
  const unchanged = isStored(timeline);
  // After a tick that changed nothing, the other widgets are left to their own ticks.
  if (unchanged && [...drawn.values()].includes(JSON.stringify(today.face))) return;
  try {
    await showOnAll(today.face, layOut);
  } finally {
    if (!unchanged) await writeTimeline(timeline);
  }
}

export function requestPin(size: HomeSize): Promise<boolean> {
  return requestPinWidget({ widgetName: WIDGET_SIZES[size].android.name });
}

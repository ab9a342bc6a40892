import type { WidgetTaskHandlerProps } from 'react-native-android-widget';
import { now } from '@/lib/clock';
import { loadLanguagePack } from '@/lib/library/languagePack';
import { refresh } from '@/lib/refresh';
import { rearmAtNextRefresh } from '@/lib/reminders/sync';
import { defaultSettings } from '@/lib/settings';
import { widgetFace } from '@/lib/widget/face';
import { layOutFace } from '@/lib/widget/layout';
import { isShowing, noteRemoved, show } from '@/widgets/android/homeScreen';
import { readTimeline } from '@/widgets/android/storage';
import { faceOn, type WidgetFace } from '@/widgets/timeline';

/** The timeline's own, in the reader's style; failing that, one in the device's language. */
async function invitation(): Promise<WidgetFace> {
  const settings = defaultSettings();
  return (
    readTimeline().at(-1)?.face ??
    widgetFace(undefined, settings, (await loadLanguagePack(settings.language)).t)
  );
}

/** Draws from the stored timeline first, so that the widget is right even if the database fails. */
async function drawAndRefresh({ widgetInfo, renderWidget }: WidgetTaskHandlerProps): Promise<void> {
  const draw = (face: WidgetFace): void => renderWidget(show(face, widgetInfo, layOutFace));
  const stored = faceOn(now().date, readTimeline());
  if (stored) draw(stored);
  await refresh();
  const face = faceOn(now().date, readTimeline()) ?? (await invitation());
  if (!isShowing(face, widgetInfo)) draw(face);
}

/**
 * Every action runs the refresh, which is also what counts the days that the widget has shown.
 * The library drops a drawing for a widget that is being removed.
 */
export async function runWidgetTask(task: WidgetTaskHandlerProps): Promise<void> {
  if (task.widgetInfo.widgetName) {
    noteRemoved(task.widgetInfo, task.widgetAction === 'WIDGET_DELETED');
    return drawAndRefresh(task);
  }
  // Started by the daily job or a system event, after which alarms may have been lost.
  rearmAtNextRefresh();
  await refresh();
}

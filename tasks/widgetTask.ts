import type { WidgetTaskHandlerProps } from 'react-native-android-widget';
import { now } from '@/lib/clock';
import { firstSettings } from '@/lib/db/settings';
import { latestPack } from '@/lib/library/languagePack';
import { refresh } from '@/lib/refresh';
import { report } from '@/lib/report';
import { widgetFace } from '@/lib/widget/face';
import { drawAndroidWidget } from '@/widgets/android/drawing';
import { readTimeline } from '@/widgets/android/storage';
import { faceOn, type Timeline } from '@/widgets/timeline';

function storedTimeline(): Timeline {
  try {
    return readTimeline();
  } catch (error) {
    report(error);
    return [];
  }
}

/**
 * Draws from the stored timeline first, so that the widget is right even if the database fails.
 * The refresh then draws again if it changes anything.
 */
export async function runWidgetTask({
  widgetInfo,
  renderWidget,
}: WidgetTaskHandlerProps): Promise<void> {
  // The midnight receiver also starts this task for no widget, to keep the reminders going.
  if (widgetInfo.widgetName) {
    const face =
      faceOn(now().date, storedTimeline()) ??
      widgetFace(undefined, firstSettings(), latestPack().t);
    renderWidget(drawAndroidWidget(face, widgetInfo));
  }
  await refresh();
}

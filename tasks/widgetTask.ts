import type { WidgetTaskHandlerProps } from 'react-native-android-widget';
import { now } from '@/lib/clock';
import { ENGLISH_PACK } from '@/lib/library/languagePack';
import { refresh } from '@/lib/refresh';
import { rearmAtNextRefresh } from '@/lib/reminders/sync';
import { report } from '@/lib/report';
import { defaultSettings } from '@/lib/settings';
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
  if (widgetInfo.widgetName) {
    const face =
      faceOn(now().date, storedTimeline()) ??
      widgetFace(undefined, defaultSettings(), ENGLISH_PACK.t);
    renderWidget(drawAndroidWidget(face, widgetInfo));
  } else {
    // Started by the daily job or a system event, after which alarms may have been lost.
    rearmAtNextRefresh();
  }
  await refresh();
}

import { TurboModuleRegistry } from 'react-native';
import { writeTimeline } from './android/storage';
import type { WidgetHost } from './timeline';

/** As named in app.config.ts and in the midnight receiver. */
const WIDGET_NAMES = ['DailyQuoteSmall', 'DailyQuoteMedium'];

export const widgetHost: WidgetHost = {
  isAvailable: TurboModuleRegistry.get('AndroidWidget') !== null,

  runsAppCode: true,

  async isPlaced() {
    const { getWidgetInfo } = await import('react-native-android-widget');
    return (await Promise.all(WIDGET_NAMES.map(getWidgetInfo))).flat().length > 0;
  },

  async publish(timeline) {
    writeTimeline(timeline);
    // Imported late: the library throws where its native module is missing.
    const { requestWidgetUpdate } = await import('react-native-android-widget');
    const { drawAndroidWidget } = await import('./android/drawing');
    const [today] = timeline;
    if (!today) return;
    for (const widgetName of WIDGET_NAMES) {
      await requestWidgetUpdate({
        widgetName,
        renderWidget: (size) => drawAndroidWidget(today.face, size),
      });
    }
  },
};

import { requireNativeModule, requireOptionalNativeModule } from 'expo';
import type { WidgetHost } from './timeline';

export const widgetHost: WidgetHost = {
  isAvailable: requireOptionalNativeModule('ExpoWidgets') !== null,

  runsAppCode: false,

  isPlaced: () =>
    requireNativeModule<{ isWidgetPlaced(): Promise<boolean> }>('Housekeeping').isWidgetPlaced(),

  async publish(timeline) {
    // Imported late: the library throws where its native module is missing.
    const { iosWidget } = await import('./ios/widget');
    iosWidget.updateTimeline(
      timeline.map(({ startsAt, face }) => ({ date: new Date(startsAt), props: face })),
    );
  },
};

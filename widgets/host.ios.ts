import { requireNativeModule, requireOptionalNativeModule } from 'expo';
import { iosEntries } from './ios/entries';
import type { WidgetHost } from './timeline';

export const widgetHost: WidgetHost = {
  isAvailable: requireOptionalNativeModule('ExpoWidgets') !== null,

  runsAppCode: false,

  isPlaced: () =>
    requireNativeModule<{ isWidgetPlaced(): Promise<boolean> }>('Housekeeping').isWidgetPlaced(),

  async publish(timeline, today) {
    // Imported late: the library throws where its native module is missing.
    const { iosWidget } = await import('./ios/widget');
    iosWidget.updateTimeline(iosEntries(timeline, today));
  },
};

import type { WidgetHost } from './timeline';

/** A browser has no home screen widget. Phones use host.android.ts and host.ios.ts. */
export const widgetHost: WidgetHost = {
  isAvailable: false,
  runsAppCode: false,
  isPlaced: async () => false,
  publish: async () => {},
};

/**
 * Every size of the widget, in dp. app.config.ts reads this table too, so it imports nothing.
 * `frame` is what a typical phone gives it. Only a size with `details` shows the English line
 * and the work.
 */
export const WIDGET_SIZES = {
  small: {
    iosFamily: 'systemSmall',
    android: { name: 'DailyQuoteSmall', columns: 2, rows: 2 },
    frame: { width: 160, height: 160 },
    metrics: { text: 13, credit: 11, gap: 4, paddingX: 12, paddingY: 8, details: false },
  },
  medium: {
    iosFamily: 'systemMedium',
    android: { name: 'DailyQuoteMedium', columns: 4, rows: 2 },
    frame: { width: 320, height: 150 },
    metrics: { text: 16, credit: 11, gap: 4, paddingX: 16, paddingY: 7, details: false },
  },
  large: {
    iosFamily: 'systemLarge',
    android: { name: 'DailyQuoteLarge', columns: 4, rows: 4 },
    frame: { width: 320, height: 330 },
    metrics: { text: 22, credit: 13, gap: 12, paddingX: 20, paddingY: 14, details: true },
  },
  lockScreen: {
    iosFamily: 'accessoryRectangular',
    metrics: { text: 13, credit: 11, gap: 0, paddingX: 0, paddingY: 0, details: false },
  },
} as const;

export const HOME_SIZES = ['small', 'medium', 'large'] as const;

export type HomeSize = (typeof HOME_SIZES)[number];
export type WidgetMetrics = (typeof WIDGET_SIZES)[keyof typeof WIDGET_SIZES]['metrics'];

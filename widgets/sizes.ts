// app.config.ts reads this table too, so it imports nothing.
export const WIDGET_SIZES = {
  small: {
    iosFamily: 'systemSmall',
    android: { name: 'DailyQuoteSmall', columns: 2, rows: 2 },
  },
  medium: {
    iosFamily: 'systemMedium',
    android: { name: 'DailyQuoteMedium', columns: 4, rows: 2 },
  },
  large: {
    iosFamily: 'systemLarge',
    android: { name: 'DailyQuoteLarge', columns: 4, rows: 4 },
  },
  lockScreen: { iosFamily: 'accessoryRectangular' },
} as const;

import { widgetHost } from '@/widgets/host';

// The widget's task also serves the daily job and the system events of modules/housekeeping.
if (widgetHost.isAvailable) {
  // Required here, in the entry's first tick, and only where the native module exists.
  /* eslint-disable @typescript-eslint/no-require-imports */
  const library =
    require('react-native-android-widget') as typeof import('react-native-android-widget');
  const { runWidgetTask } = require('./widgetTask') as typeof import('./widgetTask');
  library.registerWidgetTaskHandler(runWidgetTask);
}

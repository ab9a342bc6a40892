import { Platform } from 'react-native';
import { widgetHost } from '@/widgets/host';
import { registerBackgroundRefresh } from './backgroundRefresh';

registerBackgroundRefresh();

if (Platform.OS === 'android' && widgetHost.isAvailable) {
  // Required here, in the entry's first tick, and only where the native module exists.
  /* eslint-disable @typescript-eslint/no-require-imports */
  const library =
    require('react-native-android-widget') as typeof import('react-native-android-widget');
  const { runWidgetTask } = require('./widgetTask') as typeof import('./widgetTask');
  library.registerWidgetTaskHandler(runWidgetTask);
}

import { TurboModuleRegistry } from 'react-native';
import type { WidgetHost } from './timeline';

// Imported late: the library throws where its native module is missing.
const homeScreen = (): Promise<typeof import('./android/homeScreen')> =>
  import('./android/homeScreen');

export const widgetHost: WidgetHost = {
  isAvailable: TurboModuleRegistry.get('AndroidWidget') !== null,
  runsAppCode: true,
  isPlaced: async () => (await (await homeScreen()).placedWidgets()).length > 0,
  publish: async (...update) => (await homeScreen()).publishTimeline(...update),
  requestPin: async (size) => (await homeScreen()).requestPin(size),
};

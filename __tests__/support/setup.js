import { device, resetDevice } from './device';
import { installDatabase } from './sqlite';

jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('expo-file-system', () => require('./files'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-font', () => ({ loadAsync: async () => {} }));
jest.mock('expo-localization', () => ({
  getLocales: () => globalThis.device.locales.map((languageTag) => ({ languageTag })),
  getCalendars: () => [
    { timeZone: globalThis.device.zone, uses24hourClock: globalThis.device.uses24hourClock },
  ],
}));

// The native ends of the two widget libraries. Their JavaScript is the real thing.
jest.mock('@/node_modules/expo-widgets/build/ExpoWidgets', () => ({
  Widget: class {
    constructor(name, layout) {
      Object.assign(globalThis.device.iosWidget, { name, layout });
    }
    updateTimeline(entries) {
      require('./device').step();
      if (globalThis.device.widgetFails) throw new Error('The widget failed');
      globalThis.device.iosWidget.entries = entries;
    }
  },
}));
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireOptionalNativeModule: (name) =>
    name === 'ExpoWidgets' ? {} : jest.requireActual('expo').requireOptionalNativeModule(name),
  requireNativeModule: (name) =>
    name === 'Housekeeping'
      ? { isWidgetPlaced: async () => globalThis.device.widgets.length > 0 }
      : jest.requireActual('expo').requireNativeModule(name),
}));

resetDevice();
Date.now = () => device.time;

beforeEach(async () => {
  resetDevice();
  await installDatabase();
});

afterEach(() => console.error.mockRestore?.());

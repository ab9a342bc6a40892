import { startProcess } from './app';
import { device } from './device';
import { documentPicker, fileSystem, resetSharedFiles, sharing } from './sharedFiles';

/** The native ends that only the screens reach. */
function standInForNativeParts() {
  jest.doMock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
  jest.doMock('expo-haptics', () => ({
    selectionAsync: async () => {},
    impactAsync: async () => {},
    ImpactFeedbackStyle: {},
  }));
  jest.doMock('expo-navigation-bar', () => ({ NavigationBar: { setStyle() {} } }));
  jest.doMock('@gorhom/bottom-sheet', () => {
    const library = require('@gorhom/bottom-sheet/mock');
    library.default.prototype.close = function close() {
      this.props.onClose();
    };
    return { __esModule: true, ...library };
  });
  jest.doMock('expo-document-picker', () => documentPicker);
  jest.doMock('expo-file-system', () => fileSystem);
  jest.doMock('expo-sharing', () => sharing);
  jest.doMock('expo-intent-launcher', () => ({ ActivityAction: {} }));
  jest.doMock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: 'DateTimePicker',
    DateTimePickerAndroid: {
      open: (options) => (device.clockDialog = options),
      dismiss: async () => (device.clockDialog = null),
    },
  }));
  const { AccessibilityInfo, AppState, Dimensions } = require('react-native');
  const size = { width: 360, height: 740, scale: 2, fontScale: 1 };
  Dimensions.set({ window: size, screen: size });
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return (state) => {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  };
}

/** Mounts the real app, from its routes, in a new process. */
export async function mountApp() {
  resetSharedFiles();
  const app = startProcess();
  const setAppState = standInForNativeParts();
  // The library's own clean-up hooks cannot be added from inside a test.
  process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
  const library = require('expo-router/testing-library');
  const { act, fireEvent } = library;
  const dateNow = Date.now;
  const view = library.renderRouter('./app');
  Date.now = dateNow;

  const pass = (ms) =>
    act(async () => {
      device.time += ms;
      await jest.advanceTimersByTimeAsync(ms);
    });
  /** Long enough for a transition, and for a control that has just arrived to take taps. */
  async function settle() {
    for (let turn = 0; turn < 3; turn++) await pass(200);
  }
  await settle();

  const find = (target) => (target.props ? target : view.getByRole('button', { name: target }));
  return {
    app,
    view,
    pass,
    shows: (text) => view.queryAllByText(text).length > 0,
    id: (testId) => view.getByTestId(testId),

    /** Presses an element, or the button of that name. */
    async press(target) {
      fireEvent.press(find(target));
      await settle();
    },

    async fire(element, ...event) {
      fireEvent(element, ...event);
      await settle();
    },

    async outside(event) {
      act(() => void event());
      await settle();
    },

    setAppState,
  };
}

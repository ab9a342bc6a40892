import { NavigationBar } from 'expo-navigation-bar';
import {
  act,
  fireEvent,
  render,
  renderHook,
  renderRouter,
  screen,
} from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { AccessibilityInfo, Animated, Dimensions, Platform, Share, StyleSheet } from 'react-native';
import { Overlays } from '@/components/layout/Overlays';
import { Button } from '@/components/ui/Button';
import { Field } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { Toggle } from '@/components/ui/Toggle';
import { useSystemChrome } from '@/hooks/useSystemChrome';
import { launch } from '@/store/launch';
import { dismissOverlays, openSheet, showMessage, useOverlays } from '@/store/overlays';
import { useSettings } from '@/store/settings';
import { device } from '../support/device';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-reanimated-carousel', () => ({ Carousel: () => null }));
jest.mock('expo-navigation-bar', () => ({ NavigationBar: { setStyle: jest.fn() } }));
jest.mock('@/lib/haptics');
// There is no layout here, so the image says at once that its text fits.
jest.mock('@/components/sheets/ShareImage', () => ({
  ShareImage({ ref, onFitted }) {
    const { useEffect, useImperativeHandle } = require('react');
    useImperativeHandle(ref, () => ({}));
    useEffect(() => onFitted?.(), [onFitted]);
    return null;
  },
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'file:///shot.png' }));

const ON_IOS = Platform.OS === 'ios';
const QUOTE = { ref: 'user:a', text: 'A line', author: 'Gran' };
const pass = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const button = (name) => screen.getByRole('button', { name });
const announced = () => AccessibilityInfo.announceForAccessibility.mock.calls.flat();

async function show(overlay) {
  renderRouter({ index: Overlays });
  act(overlay);
  await pass();
  await pass();
}

function setSystemTextSize(fontScale) {
  const size = { width: 320, height: 568, scale: 2, fontScale };
  Dimensions.set({ window: size, screen: size });
}

beforeEach(async () => {
  jest.useFakeTimers({ now: device.time });
  jest.clearAllMocks();
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(false);
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(false);
  setSystemTextSize(1);
  useOverlays.setState(useOverlays.getInitialState());
  useSettings.setState(useSettings.getInitialState());
});

test.each([
  [1.45, 1, 1.45],
  [1.15, 1.5, 1.725],
  [1.45, 3.57, 2],
])('text at %d, times the system’s %d, is drawn at %d', (textScale, fontScale, expected) => {
  useSettings.setState({ textScale });
  setSystemTextSize(fontScale);
  render(
    <>
      <Text>Body</Text>
      <Text scale={1}>Fixed</Text>
      <Field label="Field" />
    </>,
  );
  for (const [element, size] of [
    [screen.getByText('Body'), 15 * expected],
    [screen.getByLabelText('Field'), 16 * expected],
    [screen.getByText('Fixed'), 15],
  ]) {
    expect(StyleSheet.flatten(element.props.style).fontSize).toBeCloseTo(size);
    expect(element.props.allowFontScaling).toBe(false);
  }
});

test('Taps: a second tap is ignored only on the same spot and within 350 ms', async () => {
  const onPress = jest.fn();
  render(<Button label="Continue" onPress={onPress} />);
  const counts = (pageX) => {
    onPress.mockClear();
    fireEvent.press(button('Continue'), pageX && { nativeEvent: { pageX, pageY: 500 } });
    return onPress.mock.calls.length === 1;
  };
  expect([counts(100), counts(110), counts(), counts(200)]).toEqual([true, false, true, true]);
  await pass(340);
  expect(counts(200)).toBe(false);
  await pass(10);
  expect(counts(200)).toBe(true);
  await pass(350);
});

test('Taps: a switch takes every tap, but what replaces it does not take the second', async () => {
  const [onChange, onPress] = [jest.fn(), jest.fn()];
  const tap = { nativeEvent: { pageX: 9, pageY: 9 } };
  render(<Toggle label="Remind me" on onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch'), tap);
  fireEvent.press(screen.getByRole('switch'), tap);
  screen.unmount();
  render(<Button label="Share" onPress={onPress} />);
  fireEvent.press(button('Share'), tap);
  expect([onChange.mock.calls.length, onPress.mock.calls.length]).toEqual([2, 0]);
  await pass(350);
});

test.each([false, true])('a switch slides, unless motion is reduced (%s)', async (reduced) => {
  AccessibilityInfo.isReduceMotionEnabled.mockResolvedValue(reduced);
  const timing = jest.spyOn(Animated, 'timing');
  render(<Toggle label="On" on={false} />);
  screen.rerender(<Toggle label="On" on />);
  await pass(500);
  expect(timing.mock.calls.map(([, { toValue, duration }]) => [toValue, duration > 0])).toEqual([
    [20, !reduced],
  ]);
});

test('Android’s navigation bar follows the chosen theme', () => {
  useSettings.setState({ theme: 'dark' });
  renderHook(useSystemChrome);
  act(() => useSettings.setState({ theme: 'light' }));
  expect(NavigationBar.setStyle.mock.calls.flat()).toEqual(ON_IOS ? [] : ['light', 'dark']);
});

test('a toast is announced, and a screen reader has time to reach its Undo', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true);
  const run = jest.fn();
  await show(() => showMessage('favorites.removed', run));
  expect(announced()).toEqual(['Removed from favorites. Undo']);
  await pass(20_000);
  // VoiceOver cannot enter an element that is itself accessible.
  for (let above = button('Undo').parent; above; above = above.parent)
    expect(above.props.accessible === true && above.props.role !== 'button').toBe(false);
  fireEvent.press(button('Undo'));
  expect(run).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Removed from favorites')).toBeNull();
});

describe.each([
  ['Share image', () => shareAsync],
  ['Share as text', () => jest.spyOn(Share, 'share')],
])('with the system dialog of "%s" open', (label, systemCall) => {
  test('a widget or reminder tap closes the sheet, on iOS only once that dialog has gone', async () => {
    let closeDialog;
    systemCall().mockImplementation(() => new Promise((resolve) => (closeDialog = resolve)));
    device.files.set('file:///shot.png', 'image');
    await show(() => openSheet({ kind: 'share', quote: QUOTE }));
    fireEvent.press(button(label));
    await pass();
    act(dismissOverlays);
    await pass();
    expect(screen.queryByText(label) !== null).toBe(ON_IOS);
    closeDialog();
    await pass();
    expect(screen.queryByText(label)).toBeNull();
  });
});

describe('the style picker', () => {
  const widgetStyle = () => useSettings.getState().widgetStyleId;
  async function press(control) {
    fireEvent.press(control);
    await pass(500);
  }

  test('announces each style’s name', async () => {
    await show(() => openSheet({ kind: 'style', quote: QUOTE }));
    await press(button('Next style'));
    await press(button('Next style'));
    expect(announced()).toEqual(['Dawn', 'Lagoon']);
  });

  test('never gives the widget a style that the reader did not choose', async () => {
    await launch(() => {});
    await show(() => openSheet({ kind: 'style', quote: QUOTE }));
    await press(screen.getByRole('switch'));
    expect(widgetStyle()).toBe(1);
    expect(screen.getByText(/The widget needs a style/)).toBeTruthy();
    for (const id of [2, 3]) {
      await press(button('Next style'));
      await press(screen.getByRole('switch'));
      expect(widgetStyle()).toBe(id);
    }
    await press(screen.getByRole('switch'));
    expect(widgetStyle()).toBe(2);
  });
});

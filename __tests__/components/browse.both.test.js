import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, DeviceEventEmitter, Platform, StyleSheet, View } from 'react-native';
import Browse from '@/app/(tabs)/browse';

jest.mock('expo-haptics', () => ({ selectionAsync: async () => {} }));

const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const type = (text) => fireEvent.changeText(screen.getByTestId('search-field'), text);
const status = () => screen.getByTestId('search-status').props.children;

async function openBrowse() {
  renderRouter({ index: View, browse: Browse }, { initialUrl: '/browse' });
  await pass(0);
  await pass(1000);
}

test('Search: results follow 250 ms after the last key, and their count is announced', async () => {
  await openBrowse();
  const all = status();
  type('zzzz');
  await pass(200);
  type('cultivate our garden');
  await pass(249);
  expect(status()).toBe(all);
  await pass(1);
  expect(status()).toBe('1 quote');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('1 quote');
});

test('Search: after clearing, the old query does not come back with the next key', async () => {
  await openBrowse();
  const all = status();
  type('cultivate our garden');
  await pass(250);
  type('');
  expect(status()).toBe(all);
  type('h');
  expect(status()).toBe(all);
});

test('Search: the keyboard does not cover "Clear filters"', async () => {
  const [height, keyboardTop] = [680, 400];
  await openBrowse();
  type('zzzz');
  await pass(250);
  const frames = [];
  for (let view = screen.getByRole('button', { name: 'Clear filters' }); view; view = view.parent)
    if (typeof view.type === 'string') frames.push(view);
  const layout = { x: 0, y: 0, width: 360, height };
  await act(async () =>
    frames.forEach(({ props }) => props.onLayout?.({ persist() {}, nativeEvent: { layout } })),
  );
  await act(async () =>
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: keyboardTop },
    }),
  );
  expect(frames.map(({ props }) => StyleSheet.flatten(props.style)?.paddingBottom)).toContain(
    height - keyboardTop,
  );
});

import { act, render, screen } from '@testing-library/react-native';
import { AppState, Text } from 'react-native';
import { AdSlot } from '@/components/ads/AdSlot';
import { adBanner } from '@/lib/ads/adBanner';
import { captureReports } from '../support/app';

let mockFocused;
jest.mock('expo-router', () => ({ useIsFocused: () => mockFocused }));
jest.mock('@/lib/ads/adBanner', () => ({ adBanner: jest.fn() }));

const banner = <Text>Banner</Text>;
const slot = () => <AdSlot placement="today" captionColor="#000000" />;
const after = (ms) => () => new Promise((resolve) => setTimeout(resolve, ms, banner));
const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const expectCollapsed = () =>
  expect(screen.toJSON()).toEqual({ type: 'View', props: { testID: 'ad-slot' }, children: null });

function focus(focused) {
  mockFocused = focused;
  screen.rerender(slot());
}

function moveApp(state) {
  AppState.currentState = state;
  act(() => AppState.addEventListener.mock.calls.at(-1)[1](state));
}

beforeEach(() => {
  jest.useFakeTimers();
  adBanner.mockReset();
  mockFocused = true;
  AppState.currentState = 'active';
});

afterEach(() => jest.useRealTimers());

test('the shipped version yields nothing', async () => {
  expect(await jest.requireActual('@/lib/ads/adBanner').adBanner('today')).toBeNull();
});

test('a banner in time is labelled, and the network is told the placement alone', async () => {
  adBanner.mockImplementation(after(1900));
  render(slot());
  await pass(1800);
  expectCollapsed();
  await pass(200);
  expect(screen.getByText('Banner')).toBeOnTheScreen();
  expect(screen.getByText('Advertisement')).toBeOnTheScreen();
  expect(adBanner.mock.calls).toEqual([['today']]);
});

function Crashing() {
  throw new RangeError();
}

test.each([
  ['is slow', after(2100), false],
  ['never answers', () => new Promise(() => {}), false],
  ['rejects', () => Promise.reject(new RangeError()), true],
  ['throws', Crashing, true],
  ['crashes while drawing', async () => <Crashing />, true],
])(
  'a network that %s leaves the slot collapsed, and is not asked again during the visit',
  async (_, network, reported) => {
    const reports = captureReports();
    adBanner.mockImplementation(network);
    render(slot());
    await pass(60_000);
    expectCollapsed();
    expect(adBanner).toHaveBeenCalledTimes(1);
    expect(reports().includes('RangeError\n')).toBe(reported);
  },
);

test('an answer after the reader has left is dropped, and the next visit asks afresh', async () => {
  adBanner.mockImplementationOnce(after(500)).mockImplementation(after(1500));
  render(slot());
  await pass(100);
  focus(false);
  await pass(100);
  focus(true);
  await pass(1000);
  expectCollapsed();
  await pass(600);
  expect(screen.getByText('Banner')).toBeOnTheScreen();
  expect(adBanner).toHaveBeenCalledTimes(2);
});

test('after a failure, the next visit asks again', async () => {
  captureReports();
  adBanner.mockRejectedValueOnce(new RangeError()).mockImplementation(after(100));
  render(slot());
  await pass(5000);
  focus(false);
  focus(true);
  await pass(200);
  expect(screen.getByText('Banner')).toBeOnTheScreen();
});

test('nothing is asked in the background', async () => {
  adBanner.mockImplementation(after(100));
  AppState.currentState = 'background';
  render(slot());
  await pass(5000);
  expect(adBanner).not.toHaveBeenCalled();
  moveApp('active');
  await pass(200);
  expect(screen.getByText('Banner')).toBeOnTheScreen();
  moveApp('background');
  expectCollapsed();
});

import { acceptTap, DOUBLE_TAP, shieldSpotOf } from '@/store/lastTap';

const tapAt = (x, y, shielded = true) => acceptTap({ x, y, control: 'tapped', shielded });

beforeAll(() => jest.useFakeTimers());
afterEach(() => jest.runAllTimers());

test('Taps: a quick tap on the row below counts, and gets its own full shield', () => {
  tapAt(100, 100);
  jest.advanceTimersByTime(DOUBLE_TAP.ms - 1);
  expect(tapAt(100, 150)).toBe(true);
  jest.advanceTimersByTime(DOUBLE_TAP.ms - 1);
  expect(tapAt(100, 150)).toBe(false);
});

test('Taps: a control that goes away shields the spot only if it took the tap', () => {
  tapAt(100, 100, false);
  shieldSpotOf('another');
  expect(tapAt(100, 100, false)).toBe(true);
  shieldSpotOf('tapped');
  expect(tapAt(100, 100, false)).toBe(false);
});

import { create } from 'zustand';

/** Two taps closer than this, in time and in points, are one double tap. */
export const DOUBLE_TAP = { ms: 350, reach: 32 };

type Tap = {
  x: number;
  y: number;
  /** The id of the control that took it. */
  control: string;
  /** Whether a second tap on this spot is ignored. */
  shielded: boolean;
};

/** The latest tap, for as long as another could make it a double tap. */
export const useLastTap = create<{ tap: Tap | null }>(() => ({ tap: null }));

let expiry: ReturnType<typeof setTimeout> | undefined;

/** Records the tap. False if it is the second half of a double tap, which must do nothing. */
export function acceptTap(tap: Tap): boolean {
  const last = useLastTap.getState().tap;
  const distance = last ? Math.max(Math.abs(tap.x - last.x), Math.abs(tap.y - last.y)) : Infinity;
  if (last?.shielded && distance < DOUBLE_TAP.reach) return false;
  useLastTap.setState({ tap });
  clearTimeout(expiry);
  expiry = setTimeout(() => useLastTap.setState({ tap: null }), DOUBLE_TAP.ms);
  return true;
}

/** Shields the spot of a control that has gone just after it was tapped. */
export function shieldSpotOf(control: string): void {
  const { tap } = useLastTap.getState();
  if (tap?.control === control) useLastTap.setState({ tap: { ...tap, shielded: true } });
}

import { now } from '@/lib/clock';
import type { DayPick } from '@/lib/picks/types';
import { noteSeen } from '@/lib/picks/update';
import { refresh } from '@/lib/refresh';

/** Counts the day as seen. The refresh stores that, and a later one does if it cannot. */
export function markSeen(pick: DayPick): void {
  // On a return to the app, an earlier day's pick is there for the moment until the refresh.
  if (pick.status === 'seen' || pick.date !== now().date) return;
  noteSeen(pick);
  void refresh();
}

import type { DayPick } from '@/lib/picks/types';
import { noteSeen } from '@/lib/picks/update';
import { refresh } from '@/lib/refresh';

/** Counts the day as seen. The refresh stores that, and a later one does if it cannot. */
export function markSeen(pick: DayPick): void {
  if (pick.status === 'seen') return;
  noteSeen(pick);
  void refresh();
}

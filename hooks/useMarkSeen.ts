import { useEffect } from 'react';
import { now } from '@/lib/clock';
import type { DayPick } from '@/lib/picks/types';
import { markSeen } from '@/store/seen';
import { useVisiting } from './useVisiting';

/** Counts the pick as seen once the reader has this screen in front of them. */
export function useMarkSeen(pick: DayPick | undefined): void {
  const visiting = useVisiting();
  useEffect(() => {
    // On a return to the app, an earlier day's pick is there for the moment until the refresh.
    if (visiting && pick?.date === now().date) markSeen(pick);
  }, [visiting, pick]);
}

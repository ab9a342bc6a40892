import { useEffect } from 'react';
import type { DayPick } from '@/lib/picks/types';
import { markSeen } from '@/store/seen';
import { useVisiting } from './useVisiting';

/** Counts the pick as seen once the reader has this screen in front of them. */
export function useMarkSeen(pick: DayPick | undefined): void {
  const visiting = useVisiting();
  useEffect(() => {
    if (visiting && pick) markSeen(pick);
  }, [visiting, pick]);
}

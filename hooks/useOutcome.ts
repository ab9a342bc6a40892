import { useStore } from 'zustand';
import { refreshOutcome, type RefreshOutcome } from '@/lib/refresh';

/** Follows one part of what the latest refresh found. */
export function useOutcome<Part extends keyof RefreshOutcome>(part: Part): RefreshOutcome[Part] {
  return useStore(refreshOutcome, (outcome) => outcome[part]);
}

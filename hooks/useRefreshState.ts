import { useStore } from 'zustand';
import { refreshState, type RefreshState } from '@/lib/refresh';

/** Follows one part of what the latest refresh found. */
export function useRefreshState<Part extends keyof RefreshState>(part: Part): RefreshState[Part] {
  return useStore(refreshState, (outcome) => outcome[part]);
}

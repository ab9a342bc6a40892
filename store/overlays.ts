import type { ParseKeys } from 'i18next';
import { create } from 'zustand';
import type { Quote } from '@/lib/library/quotes';

export type Message = { key: ParseKeys; action?: { key: ParseKeys; run: () => void } };
export type OpenSheet = { kind: 'share' | 'style'; quote: Quote };

/** What is drawn above the screens. */
export const useOverlays = create<{ message: Message | null; sheet: OpenSheet | null }>(() => ({
  message: null,
  sheet: null,
}));

export function showMessage(key: ParseKeys, action?: Message['action']): void {
  useOverlays.setState({ message: { key, action } });
}

export const clearMessage = (): void => useOverlays.setState({ message: null });
export const openSheet = (sheet: OpenSheet): void => useOverlays.setState({ sheet });
export const closeSheet = (): void => useOverlays.setState({ sheet: null });

import type { ParseKeys } from 'i18next';
import { create } from 'zustand';
import type { Quote } from '@/lib/library/quotes';

export type Message = { key: ParseKeys; action?: { key: ParseKeys; run: () => void } };
export type OpenSheet = { kind: 'share' | 'style'; quote: Quote };

type Overlays = {
  message: Message | null;
  sheet: OpenSheet | null;
  /** Counts the calls to `dismissOverlays`, which open dialogs listen for. */
  dismissals: number;
};

/** What is drawn above the screens. */
export const useOverlays = create<Overlays>(() => ({ message: null, sheet: null, dismissals: 0 }));

export function showMessage(key: ParseKeys, action?: Message['action']): void {
  useOverlays.setState({ message: { key, action } });
}

export const clearMessage = (): void => useOverlays.setState({ message: null });
export const openSheet = (sheet: OpenSheet): void => useOverlays.setState({ sheet });
export const closeSheet = (): void => useOverlays.setState({ sheet: null });

/** Closes every sheet and dialog, as a tap on the widget or a reminder must. */
export function dismissOverlays(): void {
  useOverlays.setState(({ dismissals }) => ({ dismissals: dismissals + 1 }));
}

import type { ParseKeys } from 'i18next';
import { create } from 'zustand';
import type { Quote } from '@/lib/library/quotes';

export type Message = {
  id: string;
  key: ParseKeys;
  undo?: () => void;
  /** How many changes its Undo takes back. */
  count: number;
};

export type OpenSheet = { kind: 'share' | 'style'; quote: Quote };

type Overlays = {
  message: Message | null;
  /** Undos that a newer message has covered, newest first. Each gets its turn again. */
  waiting: Message[];
  sheet: OpenSheet | null;
  /** Counts the calls to `dismissOverlays`, which open dialogs listen for. */
  dismissals: number;
};

/** What is drawn above the screens. */
export const useOverlays = create<Overlays>(() => ({
  message: null,
  waiting: [],
  sheet: null,
  dismissals: 0,
}));

let messagesShown = 0;

/** Shows a toast. It never takes an Undo away: one of the same kind joins it, and any other waits. */
export function showMessage(key: ParseKeys, undo?: () => void): void {
  const { message: shown, waiting } = useOverlays.getState();
  const undos = (shown ? [shown, ...waiting] : waiting).filter((other) => other.undo);
  const earlier = undo && undos.find((other) => other.key === key);

  function undoBoth(): void {
    undo?.();
    earlier?.undo?.();
  }

  useOverlays.setState({
    message: {
      id: String(++messagesShown),
      key,
      undo: undo && undoBoth,
      count: (earlier?.count ?? 0) + 1,
    },
    waiting: undos.filter((other) => other !== earlier),
  });
}

export function dismissMessage(message: Message): void {
  const { message: shown, waiting } = useOverlays.getState();
  if (shown === message)
    useOverlays.setState({ message: waiting[0] ?? null, waiting: waiting.slice(1) });
}

export const openSheet = (sheet: OpenSheet): void => useOverlays.setState({ sheet });
export const closeSheet = (): void => useOverlays.setState({ sheet: null });

/** Closes every sheet and dialog, as a tap on the widget or a reminder must. */
export function dismissOverlays(): void {
  useOverlays.setState(({ dismissals }) => ({ dismissals: dismissals + 1 }));
}

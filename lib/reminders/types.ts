export type Permission =
  | 'granted'
  | 'denied'
  /** Not granted, but the system would show its prompt. */
  | 'askable'
  /** A browser. */
  | 'unsupported';

export type Notice = { id: string; date: Date; title: string; body: string };

/** `reminderId` names one occurrence of a reminder. Scheduling it again replaces it. */
export interface ReminderScheduler {
  requestPermission(): Promise<'granted' | 'denied'>;
  schedule(reminderId: string, date: Date, title: string, body: string): Promise<void>;
  cancel(reminderId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Never prompts. */
  readPermission(): Promise<Permission>;
  listPending(): Promise<Notice[]>;
  /** Hears of taps, the one that launched the app included. Returns a function that stops it. */
  onTap(listener: () => void): () => void;
}

import type { ReminderPayload } from './payload';

export type Permission =
  | 'granted'
  | 'denied'
  /** Not granted, but the system would show its prompt. */
  | 'askable'
  /** A browser. */
  | 'unsupported';

export type ScheduledNotification = {
  id: string;
  date: Date;
  title: string;
  body: string;
  payload?: ReminderPayload;
};

/** `reminderId` names one occurrence of a reminder. Scheduling it again replaces it. */
export interface ReminderScheduler {
  /** How many occurrences of a reminder to keep pending. */
  daysAhead: number;
  /** Android needs its channel before it can prompt or show anything. */
  nameChannel(name: string): Promise<void>;
  requestPermission(): Promise<'granted' | 'denied'>;
  schedule(
    reminderId: string,
    date: Date,
    title: string,
    body: string,
    payload?: ReminderPayload,
  ): Promise<void>;
  cancel(reminderId: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** Never prompts. */
  readPermission(): Promise<Permission>;
  listPending(): Promise<ScheduledNotification[]>;
  /** Hears of taps, the one that launched the app included. Returns a function that stops it. */
  onTap(listener: (payload?: ReminderPayload) => void): () => void;
}

import type { ReminderScheduler } from './types';

/** A browser cannot schedule a notification, and Settings says so. */
export const scheduler: ReminderScheduler = {
  daysAhead: 0,
  nameChannel: async () => {},
  readPermission: async () => 'unsupported',
  requestPermission: async () => 'denied',
  schedule: () => Promise.reject(new Error('Reminders need the phone app')),
  cancel: async () => {},
  cancelAll: async () => {},
  listPending: async () => [],
  onTap: () => () => {},
};

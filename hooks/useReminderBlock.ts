import { useReminders } from '@/store/reminders';
import { useRefreshState } from './useRefreshState';

/** Why reminders cannot be delivered, if they cannot. */
export function useReminderBlock(): 'denied' | 'failed' | 'unsupported' | null {
  const access = useRefreshState('reminders')?.access;
  const { reminders, refused } = useReminders();
  if (access === 'askable')
    return refused || reminders.some(({ enabled }) => enabled) ? 'denied' : null;
  return access && access !== 'granted' ? access : null;
}

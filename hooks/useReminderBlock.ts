import { useReminders } from '@/store/reminders';
import { useOutcome } from './useOutcome';

/** Why reminders cannot be delivered, if they cannot. */
export function useReminderBlock(): 'denied' | 'failed' | 'unsupported' | null {
  const access = useOutcome('reminders')?.access;
  const { reminders, refused } = useReminders();
  if (access === 'askable')
    return refused || reminders.some(({ enabled }) => enabled) ? 'denied' : null;
  return access && access !== 'granted' ? access : null;
}

import { useEffect } from 'react';
import { AppState } from 'react-native';
import { msUntilMidnight, now } from '@/lib/clock';
import { refresh, refreshState } from '@/lib/refresh';

/** JavaScript hears nothing of a clock or zone change, so it looks this often. */
const LOOK_EVERY_MS = 10_000;

/** Refreshes at midnight, on return to the foreground, and when the clock or zone changes. */
export function useAutoRefresh(): void {
  useEffect(() => {
    let last = { ...now(), date: refreshState.getState().daily?.today ?? now().date };
    let timer: ReturnType<typeof setTimeout>;

    function look(): void {
      const moment = now();
      const elapsed = moment.instant - last.instant;
      const clockJumped = elapsed < 0 || elapsed > 3 * LOOK_EVERY_MS;
      const reminderPassed =
        Number(refreshState.getState().reminders?.next?.date) <= moment.instant;
      if (moment.date !== last.date || moment.zone !== last.zone || clockJumped || reminderPassed)
        void refresh();
      last = moment;
      timer = setTimeout(look, Math.min(LOOK_EVERY_MS, msUntilMidnight(moment)));
    }

    timer = setTimeout(look);
    const foreground = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void refresh(),
    );
    return () => {
      clearTimeout(timer);
      foreground.remove();
    };
  }, []);
}

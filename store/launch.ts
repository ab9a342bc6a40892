import { create } from 'zustand';
import { now } from '@/lib/clock';
import { openProblemOf, transaction, type OpenProblem } from '@/lib/db/connection';
import { readCertainPick } from '@/lib/db/picks';
import { damagedTables } from '@/lib/db/selectRows';
import { loadInterfaceFonts } from '@/lib/fonts';
import type { DailyPicks } from '@/lib/picks/decide';
import { canDraw, canShow } from '@/lib/picks/pool';
import type { DayPick } from '@/lib/picks/types';
import { refresh, refreshState } from '@/lib/refresh';
import { rearmAtNextRefresh } from '@/lib/reminders/sync';
import { report } from '@/lib/report';
import { useHidden } from './hidden';
import { loadStores } from './load';
import { showMessage } from './overlays';
import { useOwnQuotes } from './ownQuotes';
import { showSettings } from './settings';

export const useLaunch = create<'loading' | 'ready' | OpenProblem>(() => 'loading');

/** Lets Today show a stored pick without waiting for the refresh, which reads the whole history. */
function dailyPicksOf(pick: DayPick): DailyPicks | null {
  const quotes = { ownQuotes: useOwnQuotes.getState(), hidden: useHidden.getState() };
  if (!(pick.status === 'planned' ? canDraw : canShow)(pick.ref, quotes)) return null;
  const picks = new Map([[pick.date, pick.ref]]);
  return { today: pick.date, todayPick: pick, picks, progress: null };
}

/** Fills the stores and opens the gate, by reads alone. The refresh follows the first quote. */
export async function launch(onShown?: () => void): Promise<void> {
  const fonts = loadInterfaceFonts();
  try {
    const { date } = now();
    const [, pick] = await transaction((db) =>
      Promise.all([loadStores(db), readCertainPick(db, date)]),
    );
    await fonts;
    refreshState.setState({ daily: pick ? dailyPicksOf(pick) : null });
  } catch (error) {
    report(error);
    await Promise.all([showSettings({}), fonts]);
    useLaunch.setState(openProblemOf(error));
    return onShown?.();
  }
  useLaunch.setState('ready');
  onShown?.();
  rearmAtNextRefresh();
  await refresh();
}

damagedTables.subscribe(() => showMessage('problem.damaged'));

import { create } from 'zustand';
import { openProblemOf, transaction, type OpenProblem } from '@/lib/db/connection';
import { readFavorites } from '@/lib/db/favorites';
import { readOwnQuotes } from '@/lib/db/ownQuotes';
import { readReminders } from '@/lib/db/reminders';
import { readSettings } from '@/lib/db/settings';
import { loadInterfaceFonts } from '@/lib/fonts';
import { byOwnRef } from '@/lib/library/quotes';
import { feedOutlets, refreshOutcome, refreshPicks } from '@/lib/refresh';
import { report } from '@/lib/report';
import { useFavorites } from './favorites';
import { showMessage } from './overlays';
import { useOwnQuotes } from './ownQuotes';
import { useReminders } from './reminders';
import { prepareSettings, useSettings } from './settings';

/** At 'today' the stores hold what Today shows, and at 'ready' everything. */
export const useLaunch = create<'loading' | 'today' | 'ready' | OpenProblem>(() => 'loading');

async function loadToday(): Promise<void> {
  await refreshPicks();
  const { settled } = refreshOutcome.getState();
  // The picks may fail to settle, on a full disk say, while all else can still be read.
  const settings = settled?.settings ?? (await transaction(readSettings));
  const [prepared, favorites] = await Promise.all([
    prepareSettings(settings),
    transaction(readFavorites),
  ]);
  useSettings.setState(prepared);
  useFavorites.setState(favorites, true);
  if (settled) useOwnQuotes.setState(settled.ownQuotes, true);
}

async function loadLists(): Promise<void> {
  const [ownQuotes, reminders] = await transaction((db) =>
    Promise.all([readOwnQuotes(db), readReminders(db)]),
  );
  useOwnQuotes.setState(byOwnRef(ownQuotes), true);
  useReminders.setState({ reminders });
}

/** A refresh with Today put up halfway, so that the first quote waits for nothing else. */
export async function launch(onShown?: () => void): Promise<void> {
  const fonts = loadInterfaceFonts();
  try {
    await Promise.all([loadToday(), fonts]);
    useLaunch.setState('today');
    onShown?.();
    await loadLists();
    useLaunch.setState('ready');
  } catch (error) {
    report(error);
    // If the stored language is out of reach, the message is in the device's.
    await Promise.all([
      prepareSettings(useSettings.getState()).then(useSettings.setState, report),
      fonts,
    ]);
    useLaunch.setState(openProblemOf(error));
    onShown?.();
  }
  await feedOutlets();
}

refreshOutcome.subscribe(({ failure }, before) => {
  if (failure && failure !== before.failure && useLaunch.getState() === 'ready')
    showMessage('problem.saveFailed');
});

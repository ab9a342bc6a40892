import { create } from 'zustand';
import { openProblemOf, transaction, type OpenProblem } from '@/lib/db/connection';
import { readFavorites } from '@/lib/db/favorites';
import { readOwnQuotes } from '@/lib/db/ownQuotes';
import { readReminders } from '@/lib/db/reminders';
import { readSettings } from '@/lib/db/settings';
import { loadInterfaceFonts } from '@/lib/fonts';
import { byOwnRef } from '@/lib/library/quotes';
import { refreshForScreen, refreshOutcome } from '@/lib/refresh';
import { report } from '@/lib/report';
import { useFavorites } from './favorites';
import { showMessage } from './overlays';
import { useOwnQuotes } from './ownQuotes';
import { useReminders } from './reminders';
import { prepareSettings, useSettings } from './settings';

export const useLaunch = create<'loading' | 'ready' | OpenProblem>(() => 'loading');

async function fillStores(): Promise<void> {
  const stored = transaction((db) =>
    Promise.all([readSettings(db), readFavorites(db), readOwnQuotes(db), readReminders(db)]),
  );
  const [[settings, favorites, ownQuotes, reminders]] = await Promise.all([
    stored,
    refreshForScreen(),
  ]);
  useFavorites.setState(favorites, true);
  useOwnQuotes.setState(byOwnRef(ownQuotes), true);
  useReminders.setState({ reminders });
  (await prepareSettings(settings))();
}

export async function launch(): Promise<void> {
  const fonts = loadInterfaceFonts();
  try {
    await Promise.all([fillStores(), fonts]);
    useLaunch.setState('ready');
  } catch (error) {
    report(error);
    // The stored language is out of reach, so the message is in the device's.
    await Promise.all([
      prepareSettings(useSettings.getState()).then((show) => show(), report),
      fonts,
    ]);
    useLaunch.setState(openProblemOf(error));
  }
}

refreshOutcome.subscribe(({ failure }, before) => {
  if (failure && failure !== before.failure && useLaunch.getState() === 'ready')
    showMessage('problem.saveFailed');
});

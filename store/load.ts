import type { Database } from '@/lib/db/connection';
import { readFavorites } from '@/lib/db/favorites';
import { readHidden } from '@/lib/db/hidden';
import { readOwnQuotes } from '@/lib/db/ownQuotes';
import { readReminders } from '@/lib/db/reminders';
import { readSettings } from '@/lib/db/settings';
import { useFavorites } from './favorites';
import { useHidden } from './hidden';
import { useOwnQuotes } from './ownQuotes';
import { useReminders } from './reminders';
import { showSettings } from './settings';

/** The one way from the database into the stores, for a launch and a restore alike. */
export async function loadStores(db: Database): Promise<void> {
  const [, ownQuotes, favorites, hidden, reminders] = await Promise.all([
    readSettings(db).then(showSettings),
    readOwnQuotes(db),
    readFavorites(db),
    readHidden(db),
    readReminders(db),
  ]);
  useOwnQuotes.setState(ownQuotes, true);
  useFavorites.setState(favorites, true);
  useHidden.setState(hidden, true);
  useReminders.setState({ reminders });
}

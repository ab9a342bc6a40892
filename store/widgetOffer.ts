import type { LocalDate } from '@/lib/clock';
import { transaction } from '@/lib/db/connection';
import { hasEarlierDay } from '@/lib/db/earlierDay';
import { writeSettings } from '@/lib/db/settings';
import { report } from '@/lib/report';
import type { Settings } from '@/lib/settings';
import { showSettings, useSettings } from './settings';

async function dueChange(today: LocalDate, placed: boolean): Promise<Partial<Settings> | null> {
  const { widgetOfferDate, widgetOfferDismissed } = useSettings.getState();
  if (widgetOfferDismissed) return null;
  if (placed) return { widgetOfferDismissed: true };
  if (widgetOfferDate) return null;
  return (await transaction((db) => hasEarlierDay(db, today))) ? { widgetOfferDate: today } : null;
}

/**
 * Gives the offer its one day, the reader's second, and ends it for good once a widget is placed.
 * The reader asked for none of this, so a failure shows no message.
 */
export async function updateWidgetOffer(today: LocalDate, placed: boolean): Promise<void> {
  try {
    const change = await dueChange(today, placed);
    if (!change) return;
    await transaction((db) => writeSettings(db, change));
    await showSettings(change);
  } catch (error) {
    report(error);
  }
}

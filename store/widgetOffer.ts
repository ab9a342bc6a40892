import type { LocalDate } from '@/lib/clock';
import { transaction } from '@/lib/db/connection';
import { hasEarlierDay } from '@/lib/db/picks';
import { report } from '@/lib/report';
import { saveSettingsSilently, useSettings } from './settings';

/** Gives the offer its one day, the reader's second, and ends it for good once a widget is placed. */
export async function updateWidgetOffer(today: LocalDate, placed: boolean): Promise<void> {
  const { widgetOfferDate, widgetOfferDismissed } = useSettings.getState();
  if (widgetOfferDismissed) return;
  if (placed) return saveSettingsSilently({ widgetOfferDismissed: true });
  if (!widgetOfferDate && (await transaction((db) => hasEarlierDay(db, today)).catch(report)))
    await saveSettingsSilently({ widgetOfferDate: today });
}

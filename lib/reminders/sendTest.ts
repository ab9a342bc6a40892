import type { TFunction } from 'i18next';
import type { LocalDate } from '../clock';
import type { Quote } from '../library/quotes';
import { contentOf } from './plan';
import { scheduler } from './scheduler';

export const TEST_NOTIFICATION_ID = 'test';
/** iOS refuses a time that has passed when the request arrives. */
const TEST_DELAY_MS = 3000;

/** Sends the quote the way a reminder goes, so that it meets whatever would stop one. */
export function sendTestNotification(today: LocalDate, quote: Quote, t: TFunction): Promise<void> {
  const { title, body, payload } = contentOf(today, quote, t);
  const date = new Date(Date.now() + TEST_DELAY_MS);
  return scheduler.schedule(TEST_NOTIFICATION_ID, date, title, body, payload);
}

import type { LocalDate } from '../clock';
import type { QuoteRef } from '../library/quotes';

/**
 * In stored order. "presumed" is a day that passed with the app closed while the widget or a
 * reminder had its quote: it counts as seen, unless the clock turns out to have been wrong.
 */
export const PICK_STATUSES = ['planned', 'seen', 'presumed'] as const;

/** A quote that had its turn on a date, in a cycle. */
export type Showing = { date: LocalDate; ref: QuoteRef; cycle: number };

export type DayPick = Showing & { status: (typeof PICK_STATUSES)[number] };

export const byDate = (a: Showing, b: Showing): number =>
  a.date < b.date ? -1 : Number(a.date > b.date);

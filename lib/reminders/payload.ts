import { is, string, type, type Infer } from 'superstruct';
import { localDate } from '../schemas';

const payloadSchema = type({ date: localDate, quoteRef: string() });

/** The day that a reminder is for, and the quote that it shows. */
export type ReminderPayload = Infer<typeof payloadSchema>;

/** Undefined for a notification that shows no quote. */
export function parsePayload(data: unknown): ReminderPayload | undefined {
  return is(data, payloadSchema) ? { date: data.date, quoteRef: data.quoteRef } : undefined;
}

import * as v from 'valibot';

const payloadSchema = v.object({ date: v.pipe(v.string(), v.isoDate()), quoteRef: v.string() });

/** The day that a reminder is for, and the quote that it shows. */
export type ReminderPayload = v.InferOutput<typeof payloadSchema>;

/** Undefined for a notification that shows no quote. */
export function parsePayload(data: unknown): ReminderPayload | undefined {
  const result = v.safeParse(payloadSchema, data);
  return result.success ? result.output : undefined;
}

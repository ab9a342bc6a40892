import { coerce, is, refine, string, unknown, type Struct } from 'superstruct';

/** YYYY-MM-DD, and a day that the calendar has. */
export const localDate = refine(
  string(),
  'date',
  (day) => new Date(day).toJSON()?.slice(0, 10) === day,
);

/** A missing or bad value gives the fallback. */
export function orElse<Value, Schema>(
  schema: Struct<Value, Schema>,
  fallback: () => NoInfer<Value>,
): Struct<Value, Schema> {
  return coerce(schema, unknown(), (value) => (is(value, schema) ? value : fallback()));
}

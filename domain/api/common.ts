import * as z from 'zod';
import { parseWholeNumber } from '../typing';

// Input schemas clean what they are given. Answer schemas change nothing, and use the `stored` forms.

export const id = z.guid('This is not a valid id.').toLowerCase();

const isSaneYear = (text: string) => text >= '1900' && text < '2200';

export const isoDate = z.iso
  .date({ error: 'Give a real date.', abort: true })
  .refine(isSaneYear, 'Give a date between 1900 and 2199.');

export const instant = z.iso
  .datetime({ offset: true, error: 'Give a real date and time.', abort: true })
  .refine(isSaneYear, { error: 'Give a date between 1900 and 2199.', abort: true })
  .transform((text) => new Date(text).toISOString());

export const stored = {
  id: z.string().meta({ format: 'uuid' }),
  date: z.string().meta({ format: 'date' }),
  instant: z.string().meta({ format: 'date-time' }),
};

const withCommas = (count: number) => count.toLocaleString('en');

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Trimmed text, which may be empty. */
export const text = (max: number) =>
  z
    .string('Type some text here.')
    .trim()
    .max(max, `Keep this to ${withCommas(max)} characters or fewer.`)
    .refine((value) => !UNSTORABLE.test(value), 'This text holds a character that cannot be saved.');

export const requiredText = (max: number, whenEmpty: string) => text(max).min(1, whenEmpty);

/** A whole number, given as a number or as people type it. */
export function wholeNumber(
  min: number,
  max: number,
  message = `Enter a whole number from ${withCommas(min)} to ${withCommas(max)}.`,
) {
  return z
    .union([z.number(), z.string()], message)
    .transform((value) => (typeof value === 'string' ? (parseWholeNumber(value) ?? NaN) : value))
    .pipe(z.int(message).min(min, message).max(max, message));
}

/** For a field that may be left empty: blank text and `null` both give `null`. */
export const orBlank = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess(
    (value: z.input<Schema> | null) => (typeof value === 'string' && value.trim() === '' ? null : value),
    schema.nullable(),
  );

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item), nextCursor: z.string().optional() });
export interface List<Item> {
  items: Item[];
  nextCursor?: string;
}

export const IdParams = z.object({ id });

/** A place in a list that is ordered by an instant and then by id. */
const cursor = z
  .string()
  .transform((value) => value.split('_'))
  .pipe(z.tuple([instant, id], 'This is not a cursor that the server gave.'))
  .transform(([at, lastId]) => ({ at, id: lastId }));
export type Cursor = z.output<typeof cursor>;
export const PageQuery = z.object({ cursor: cursor.optional() });

export const Done = z.object({ ok: z.literal(true) });
export type Done = z.output<typeof Done>;

export const Problem = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional().describe('The dotted path of the input at fault'),
});
export type Problem = z.output<typeof Problem>;

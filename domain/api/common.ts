import * as z from 'zod';
import { parseInteger } from '../normalization';
import { formatInteger } from '../numbers';

// Request schemas normalize their input. Response schemas do not, and use the types in `responseField`.

export const uuid = z.guid('This is not a valid id.').toLowerCase();

const isSupportedYear = (text: string) => text >= '1900' && text < '2200';

export const isoDate = z.iso
  .date({ error: 'Give a real date.', abort: true })
  .refine(isSupportedYear, { error: 'Give a date between 1900 and 2199.', abort: true });

export const instant = z.iso
  .datetime({ offset: true, error: 'Give a real date and time.', abort: true })
  .refine(isSupportedYear, { error: 'Give a date between 1900 and 2199.', abort: true })
  .transform((text) => new Date(text).toISOString());

export const responseField = {
  id: z.string().meta({ format: 'uuid' }),
  date: z.string().meta({ format: 'date' }),
  instant: z.string().meta({ format: 'date-time' }),
};

/** PostgreSQL rejects NUL characters and unpaired surrogates. */
const UNSTORABLE_CHARACTER = /[\0\ud800-\udfff]/u;

/** Trimmed text, which may be empty. */
export function createTextSchema(maxLength: number) {
  return z
    .string('Type some text here.')
    .trim()
    .max(maxLength, `Keep this to ${formatInteger(maxLength)} characters or fewer.`)
    .refine(
      (value) => !UNSTORABLE_CHARACTER.test(value),
      'This text holds a character that cannot be saved.',
    );
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string) {
  return createTextSchema(maxLength).min(1, emptyMessage);
}

/** An integer in [`min`, `max`], given as a number or as text such as `5,000`. */
export function createIntegerSchema(
  min: number,
  max: number,
  message = `Enter a whole number from ${formatInteger(min)} to ${formatInteger(max)}.`,
) {
  return z
    .union([z.number(), z.string()], message)
    .transform((value) => (typeof value === 'string' ? (parseInteger(value) ?? NaN) : value))
    .pipe(z.int(message).min(min, message).max(max, message));
}

/** Makes `schema` nullable, and maps blank text to `null`. */
export function allowBlank<Schema extends z.ZodType>(schema: Schema) {
  return z.preprocess(
    (value: z.input<Schema> | null) => (typeof value === 'string' && value.trim() === '' ? null : value),
    schema.nullable(),
  );
}

export function createListSchema<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item), nextCursor: z.string().optional() });
}
export interface List<Item> {
  items: Item[];
  nextCursor?: string;
}

export const IdParams = z.object({ id: uuid });

/** Keyset cursor of a list that is ordered by timestamp, then id. */
const cursor = z
  .string()
  .transform((value) => value.split('_'))
  .pipe(z.tuple([instant, uuid], 'This is not a cursor that the server gave.'))
  .transform(([timestamp, id]) => ({ timestamp, id }));
export type Cursor = z.output<typeof cursor>;
export const PageQuery = z.object({ cursor: cursor.optional() });

export const OkResponse = z.object({ ok: z.literal(true) });
export type OkResponse = z.output<typeof OkResponse>;

export const ErrorResponse = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional().describe('Dotted path of the invalid request field'),
});
export type ErrorResponse = z.output<typeof ErrorResponse>;

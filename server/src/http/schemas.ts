import { z } from 'zod';

const MAX_SERIAL_ID = 2_147_483_647;

/** An integer primary key in a body or a response. */
export const serialIdSchema = z.int().min(1).max(MAX_SERIAL_ID);

/** PostgreSQL returns a UUID in lower case, so comparisons need the same. */
export const uuidSchema = z.uuid().toLowerCase();

/** A `Date` in a response, serialized as an ISO 8601 string. */
export const timestampSchema = z.date().meta({ format: 'date-time' });

/** An ISO 8601 string in a request, parsed to a `Date`. */
export const timestampInputSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text))
  .pipe(z.date().min(new Date(0)).max(new Date('9999-01-01')));

export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);

/**
 * User text, trimmed and in NFC. PostgreSQL cannot store U+0000, and its JSON
 * types refuse an unpaired surrogate.
 */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .normalize('NFC')
    .trim()
    .max(maxLength)
    .refine(
      (text) => !/[\0\p{Surrogate}]/u.test(text),
      'Text must not contain U+0000 or an unpaired surrogate'
    );
}

/** A number in a path or query. Unlike `z.coerce`, it refuses an empty value. */
export function createNumberParameterSchema(
  schema: z.ZodNumber
): z.ZodType<number> {
  return z.preprocess(
    (value) => (typeof value === 'string' && value.trim() ? +value : value),
    schema
  );
}

export const serialIdParameterSchema =
  createNumberParameterSchema(serialIdSchema);

export const booleanParameterSchema = z.preprocess(
  (value) => z.stringbool().safeParse(value).data ?? value,
  z.boolean()
);

/** A repeatable query parameter, which Express parses to a string if single. */
export function createListParameterSchema<Item>(
  itemSchema: z.ZodType<Item>,
  maxLength: number
): z.ZodType<Item[]> {
  return z.preprocess(
    (value) => (typeof value === 'string' ? [value] : value),
    z.array(itemSchema).max(maxLength)
  );
}

export const uuidParamsSchema = z.object({ id: uuidSchema });

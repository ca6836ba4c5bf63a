import { addDays, subDays } from 'date-fns';
import { mapValues } from 'es-toolkit';
import fc from 'fast-check';

import { TEST_START_TIME } from '../fake-clock.ts';
import { JPEG } from './fixtures.ts';
import { resolveSchema } from './openapi.ts';

const UUID = '00000000-0000-4000-8000-000000000000';
const TIME = TEST_START_TIME.toISOString();

const SPECIAL_TEXTS = [
  ...['', ' ', '%', '_', '\\', "'", '"', '((', '[a', '*', '=1+1', ',', '{}'],
  ...['🚂', '👩‍👩‍👧', 'İß', 'ﬃ', '\u202e', '\0', 'a\0b', '\ud83d', 'a\r\nb'],
  ...['NS 8099', 'ns 21m', 'Fostoria, OH', '__proto__', 'constructor'],
];

const CURSORS = [
  ...[`${TIME}_${UUID}`, `${TIME}_${UUID}_0`, '0_9004_8099', '1_1_A'],
  ...[`${TIME}_x`, `0000-01-01T00:00:00Z_${UUID}`, `${TIME}_${UUID}_99999`],
  ...['0_99999999999_1', '99_1_A', '0_1_\0', '__'],
];

const EXTREME_NUMBERS = [
  0,
  -1,
  0.5,
  5e-324,
  1e-300,
  2 ** 15,
  2 ** 31,
  2 ** 53,
  1e308,
  -1e308,
];

/** A value that disregards the field's schema. Undefined omits the field. */
const arbitraryValue = fc.oneof(
  fc.constantFrom(...SPECIAL_TEXTS, 'a'.repeat(5000), UUID.slice(1)),
  fc.constantFrom(...EXTREME_NUMBERS, 'NaN', 'Infinity', '1e999'),
  fc.constantFrom(undefined, null, true, [], [null], [[1]], { a: 1 }),
  fc.constantFrom('0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59')
);

function createStringArbitrary(schema, ids) {
  const { format, pattern, minLength, maxLength } = schema;
  if (format === 'uuid') {
    const existingIds = ids.filter((id) => typeof id === 'string');
    return fc.constantFrom(
      ...existingIds,
      UUID,
      ...existingIds.map((id) => id.toUpperCase())
    );
  }
  if (format === 'date-time') {
    const [min, max] = [subDays(TIME, 8), addDays(TIME, 1)];
    return fc
      .date({ min, max, noInvalidDate: true })
      .map((date) => date.toISOString());
  }
  if (format === 'binary') {
    return fc
      .tuple(fc.nat(JPEG.length - 1), fc.nat(255))
      .map(([index, byte]) => Buffer.from(JPEG.with(index, byte)));
  }
  if (format === 'email')
    return fc.stringMatching(/^[\w.+'-]{1,9}@example\.com$/);
  if (pattern) return fc.stringMatching(new RegExp(pattern));
  return fc.oneof(
    fc.constantFrom(...SPECIAL_TEXTS),
    fc.string({ minLength, maxLength }),
    fc.string({ unit: 'grapheme', minLength, maxLength })
  );
}

function createNumberArbitrary({ type, minimum: min, maximum: max }, ids) {
  if (type === 'number') return fc.double({ min, max, noNaN: true });
  const existingIds = ids.filter((id) => id >= min && id <= max);
  return fc.oneof(
    fc.integer({ min, max }),
    fc.constantFrom(min, max),
    fc.constantFrom(min, ...existingIds)
  );
}

function createValidArbitrary(schema, ids) {
  const alternatives =
    schema.anyOf ??
    schema.oneOf ??
    (Array.isArray(schema.type) &&
      schema.type.map((type) => ({ ...schema, type })));
  if (alternatives) {
    return fc.oneof(
      ...alternatives.map((item) =>
        createValidArbitrary(resolveSchema(item), ids)
      )
    );
  }
  if ('const' in schema) return fc.constant(schema.const);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'string':
      return createStringArbitrary(schema, ids);
    case 'array':
      return fc.array(createFieldArbitrary(schema.items, ids), {
        minLength: schema.minItems,
        maxLength: 2,
      });
    case 'object':
      return fc.record(
        mapValues(schema.properties, (item) => createFieldArbitrary(item, ids)),
        { requiredKeys: schema.required ?? [] }
      );
    default:
      return createNumberArbitrary(schema, ids);
  }
}

function createFieldArbitrary(schema, ids) {
  return fc.oneof(
    { weight: 3, arbitrary: createValidArbitrary(resolveSchema(schema), ids) },
    { weight: 1, arbitrary: arbitraryValue }
  );
}

/** Lists `[name, schema]` for each path, query and body field. */
export function listFields({ parameters = [], requestBody }) {
  const bodies = Object.values(requestBody?.content ?? {})
    .map(({ schema }) => resolveSchema(schema))
    .flatMap((schema) => schema.oneOf ?? schema.anyOf ?? schema);
  return [
    ...parameters.map(({ name, schema }) => [name, schema]),
    ...bodies.flatMap((body) => Object.entries(body.properties)),
  ];
}

/**
 * Generates replacements for one or two fields of a valid input. The other
 * fields stay valid, so that the request can reach the handler.
 *
 * @param ids - The ids of existing rows.
 */
export function createChangesArbitrary(operation, ids) {
  const changes = listFields(operation).map(([name, schema]) =>
    fc.tuple(
      fc.constant(name),
      name === 'cursor'
        ? fc.constantFrom(...CURSORS)
        : createFieldArbitrary(schema, ids)
    )
  );
  if (changes.length === 0) return fc.constant({});
  return fc
    .array(fc.oneof(...changes), { minLength: 1, maxLength: 2 })
    .map(Object.fromEntries);
}

import { range, snakeCase } from 'es-toolkit';
import { z } from 'zod';

import { railroadCategoryEnum } from '../../../db/schema/railroads.ts';
import { latitudeSchema, longitudeSchema } from '../../../http/schemas.ts';
import {
  buildYearSchema,
  fieldTextSchema,
  locomotiveNumberSchema,
  symbolCodeSchema,
} from '../field-schemas.ts';

const MAX_RANGE_SIZE = 10_000;
const NUMBER_RANGE_PATTERN = /^(\d+)\s*\p{Pd}\s*(\d+)$/u;

const reportingMarkSchema = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2,4}$/, 'Expected 2 to 4 letters');

const numberCellSchema = z
  .string()
  .transform(Number)
  .pipe(z.number('Expected a number, with a point before any decimals'));

/** One road number, or a range such as `600-699`. */
const numberRangeSchema = z
  .string()
  .transform((cell, context) => {
    const [, first, last] = NUMBER_RANGE_PATTERN.exec(cell) ?? [];
    if (!first || !last) return [cell];
    const size = Number(last) - Number(first) + 1;
    if (size < 1 || size > MAX_RANGE_SIZE) {
      context.addIssue(
        `Expected an ascending range of at most ${MAX_RANGE_SIZE} numbers`
      );
      return z.NEVER;
    }
    return range(size).map((offset) =>
      String(Number(first) + offset).padStart(first.length, '0')
    );
  })
  .pipe(z.array(locomotiveNumberSchema));

export const railroadRowSchema = z.object({
  reportingMark: reportingMarkSchema,
  name: fieldTextSchema,
  category: z
    .string()
    .transform((cell) => snakeCase(cell))
    .pipe(z.enum(railroadCategoryEnum.enumValues))
    .optional(),
  parentMark: reportingMarkSchema.optional(),
  aliases: z
    .string()
    .transform((cell) => cell.split('|').filter((alias) => alias.trim()))
    .pipe(z.array(fieldTextSchema))
    .optional(),
  color: z
    .string()
    .toUpperCase()
    .regex(/^#[0-9A-F]{6}$/, 'Expected #RRGGBB')
    .optional(),
});

export const locomotiveRowSchema = z.object({
  reportingMark: z.string(),
  number: numberRangeSchema,
  model: fieldTextSchema.optional(),
  builder: fieldTextSchema.optional(),
  buildYear: numberCellSchema.pipe(buildYearSchema).optional(),
  scheme: fieldTextSchema.optional(),
  isHeritage: z.stringbool().optional(),
});

export const symbolRowSchema = z.object({
  reportingMark: z.string(),
  code: symbolCodeSchema,
  name: fieldTextSchema.optional(),
  origin: fieldTextSchema.optional(),
  destination: fieldTextSchema.optional(),
  trainType: fieldTextSchema.optional(),
  days: fieldTextSchema.optional(),
});

export const railcamRowSchema = z.object({
  name: fieldTextSchema,
  town: fieldTextSchema,
  state: fieldTextSchema,
  lat: numberCellSchema.pipe(latitudeSchema),
  lng: numberCellSchema.pipe(longitudeSchema),
});

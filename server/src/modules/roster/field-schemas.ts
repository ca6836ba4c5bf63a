import { z } from 'zod';

import { createTextSchema } from '../../http/schemas.ts';
import { ROSTER_LIMITS } from './limits.ts';

const { maxNumberLength, maxCodeLength, maxFieldLength } = ROSTER_LIMITS;

export const locomotiveNumberSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(
    new RegExp(`^[A-Z0-9]{1,${maxNumberLength}}$`),
    `Expected 1 to ${maxNumberLength} letters or digits`
  );

/** Accepts the separators that people write in a code, and removes them. */
export const symbolCodeSchema = z
  .string()
  .overwrite((code) => code.replace(/[\s#\p{Pd}]/gu, '').toUpperCase())
  .regex(
    new RegExp(`^[A-Z0-9]{1,${maxCodeLength}}$`),
    `Expected 1 to ${maxCodeLength} letters or digits`
  );

/** One line of text, with each run of whitespace reduced to a space. */
export const fieldTextSchema = createTextSchema(maxFieldLength)
  .overwrite((text) => text.replace(/\s+/g, ' '))
  .min(1);

export const buildYearSchema = z
  .int()
  .min(ROSTER_LIMITS.minBuildYear)
  .max(ROSTER_LIMITS.maxBuildYear);

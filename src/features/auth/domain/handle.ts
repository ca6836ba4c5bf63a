import { z } from 'zod';

import { LIMITS } from '@/core/api/generated/limits';

import { strings } from '../strings';

const { minHandleLength, maxHandleLength, handlePattern } = LIMITS.accounts;

/** Accepts the leading `@` that handles are shown with. */
export const handleSchema = z
  .string()
  .trim()
  .overwrite((text) => text.replace(/^@/, ''))
  .regex(new RegExp(handlePattern), strings.handle.invalidCharacters)
  .min(minHandleLength, strings.handle.invalidLength)
  .max(maxHandleLength, strings.handle.invalidLength);

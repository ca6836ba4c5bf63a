import { z } from 'zod';

import { uuidSchema } from '../../http/schemas.ts';

export const storageKeySchema = uuidSchema;

export const photoSchema = z
  .object({ storageKey: z.string(), width: z.int(), height: z.int() })
  .meta({ id: 'Photo' });

export type Photo = z.infer<typeof photoSchema>;

export const photoSizeSchema = z.enum(['full', 'thumbnail']);

export type PhotoSize = z.infer<typeof photoSizeSchema>;

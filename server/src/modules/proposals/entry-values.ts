import { pick } from 'es-toolkit';

import type { EntryValues } from '../../db/schema/proposals.ts';
import { entryValuesSchema } from './schemas.ts';

export type EntryField = keyof EntryValues;

/** What an entry holds before it exists. */
export const EMPTY_ENTRY: Required<EntryValues> = {
  model: null,
  builder: null,
  buildYear: null,
  scheme: null,
  isHeritage: false,
  name: null,
  origin: null,
  destination: null,
  trainType: null,
  days: null,
};

export function getFields(values: EntryValues): EntryField[] {
  return entryValuesSchema.keyof().options.filter((field) => field in values);
}

/** Returns those of `values` that differ from the same field of `entry`. */
export function getDifferences(
  values: EntryValues,
  entry: EntryValues
): EntryValues {
  return pick(
    values,
    getFields(values).filter((field) => values[field] !== entry[field])
  );
}

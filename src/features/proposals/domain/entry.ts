import { upperFirst } from 'es-toolkit';

import type { Schemas } from '@/core/api/types';

export type EntryValues = Schemas['EntryValues'];
export type EntryField = keyof EntryValues;
export type TextField = Exclude<EntryField, 'isHeritage'>;
export type TargetType = Schemas['Proposal']['targetType'];

export const TEXT_FIELDS = {
  locomotive: ['model', 'builder', 'buildYear', 'scheme'],
  symbol: ['name', 'origin', 'destination', 'trainType', 'days'],
} as const satisfies Record<TargetType, readonly TextField[]>;

export const ENTRY_FIELDS: Readonly<Record<TargetType, readonly EntryField[]>> =
  {
    locomotive: [...TEXT_FIELDS.locomotive, 'isHeritage'],
    symbol: TEXT_FIELDS.symbol,
  };

/** What a suggestion is about. Without `targetId`, it is a new entry. */
export interface SuggestionTarget {
  readonly targetType: TargetType;
  readonly targetId?: number;
  readonly railroadId?: number;
  /** The locomotive's number or the symbol's code. */
  readonly entryKey?: string;
}

/** The roster can store `trainType` in lower case. */
export function capitalizeTrainType<Values extends EntryValues>(
  values: Values
): Values {
  const { trainType } = values;
  return trainType ? { ...values, trainType: upperFirst(trainType) } : values;
}

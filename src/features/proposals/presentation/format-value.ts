import {
  capitalizeTrainType,
  type EntryField,
  type EntryValues,
} from '../domain/entry';
import { strings } from '../strings';

export function formatValue(values: EntryValues, field: EntryField): string {
  const value = capitalizeTrainType(values)[field];
  if (typeof value === 'boolean') return value ? strings.yes : strings.no;
  return String(value ?? strings.unknown);
}

import type { EntryField, EntryValues } from '../domain/entry';
import { strings } from '../strings';

export function formatValue(value: EntryValues[EntryField]): string {
  if (typeof value === 'boolean') return value ? strings.yes : strings.no;
  return String(value ?? strings.unknown);
}

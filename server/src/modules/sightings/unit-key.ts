/** A locomotive is identified by its owner and its number. */
export function getUnitKey(unit: {
  readonly railroadId: number;
  readonly number: string;
}): string {
  return `${unit.railroadId} ${unit.number}`;
}

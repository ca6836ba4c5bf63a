import { and, type Column, eq, type SQL, type SQLWrapper } from 'drizzle-orm';

/** A locomotive is identified by its owner and its number. */
export interface Unit {
  readonly railroadId: number;
  readonly number: string;
}

/** A unit as values, or as columns of the enclosing query. */
type UnitOperand = { readonly [Field in keyof Unit]: Unit[Field] | SQLWrapper };

export function getUnitKey(unit: Unit): string {
  return `${unit.railroadId} ${unit.number}`;
}

/** The condition that a row of `table` refers to `unit`. */
export function matchesUnit(
  table: Readonly<Record<keyof Unit, Column>>,
  unit: UnitOperand
): SQL | undefined {
  return and(
    eq(table.railroadId, unit.railroadId),
    eq(table.number, unit.number)
  );
}

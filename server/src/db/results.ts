import pg from 'pg';

/** Returns the row of a statement that always yields one, such as an insert. */
export function getOnlyRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined || rows.length > 1) {
    throw new Error(`Expected 1 row, received ${rows.length}`);
  }
  return row;
}

export function isConstraintViolation(
  error: unknown,
  constraintName: string
): boolean {
  return (
    error instanceof Error &&
    error.cause instanceof pg.DatabaseError &&
    error.cause.constraint === constraintName
  );
}

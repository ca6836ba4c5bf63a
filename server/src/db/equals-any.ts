import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/**
 * Unlike `inArray`, it sends `values` as one parameter, so PostgreSQL's limit of
 * 65,535 parameters does not bound their number.
 */
export function equalsAny(column: SQLWrapper, values: readonly string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

import type { Database } from './client.ts';

/**
 * Builds a prepared query once for each database. For the hottest reads, Drizzle
 * takes longer to build the SQL than PostgreSQL takes to run it.
 */
export function definePreparedQuery<Query extends object>(
  prepareQuery: (database: Database) => Query
): (database: Database) => Query {
  const queries = new WeakMap<Database, Query>();
  return (database) => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}

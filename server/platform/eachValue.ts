import {type Sql, sql} from './database';

/**
 * The rows of `query`, run once for each of `values`, which it names `wanted`. Given `= ANY` on the
 * second column of an index, PostgreSQL 15 may instead read all that matches the first.
 */
export function forEachValue(values: readonly string[], query: Sql): Sql {
  return sql`SELECT met.* FROM unnest(${values}::text[]) AS wanted, LATERAL (${query} OFFSET 0) met`;
}

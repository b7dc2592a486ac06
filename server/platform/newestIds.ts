import {empty, type Sql, sql} from './database';

interface Group {
  table: Sql;
  /** The key that comes just before `id` in an index, and its value. */
  key: Sql;
  value: string | number | boolean;
  /** Starts with AND. */
  also?: Sql;
}

/**
 * An array of a group's highest ids below `before`. Given `key = value ORDER BY id` and a large group,
 * PostgreSQL walks the primary key, past every newer row of the others. Only the group's index has
 * this order.
 */
export function newestIdsIn(
  {table, key, value, also = empty}: Group,
  before: string | Sql,
  take: number,
): Sql {
  return sql`ARRAY(
    SELECT id FROM ${table}
    WHERE ${key} >= ${value} AND (${key}, id) <= (${value}, ${before}) AND id <> ${before} ${also}
    ORDER BY ${key} DESC, id DESC LIMIT ${take})`;
}

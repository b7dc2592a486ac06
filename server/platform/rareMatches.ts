import {type Sql, sql} from './database';

/** Whether `text_runs` finds a run in it. Anything shorter is in so many rows that a page fills at once. */
export function hasRuns(words: string): boolean {
  return /\d{4}|(?!\d{3})\S{3}/u.test(words);
}

interface Matches {
  /** A query whose rows an index gives in `order`. */
  all: Sql;
  order: Sql;
  /** Those of `all` that an index of runs offers. It is read whole, and must hold every match. */
  candidates?: Sql;
  condition: Sql;
  take: number;
  /** How many rows of `all` cost as much to walk as is worth trying for one match. */
  patience: number;
}

/**
 * The first `take` rows of `all` that meet `condition`. What is common fills the page within a short
 * walk, and would be slow to gather and sort. What is rare does not, and has few candidates.
 */
export function firstMatches({all, order, candidates, condition, take, patience}: Matches): Sql {
  const among = (rows: Sql): Sql =>
    sql`SELECT * FROM (${rows}) tried WHERE ${condition} ORDER BY ${order} LIMIT ${take}`;
  if (!candidates) {
    return among(all);
  }
  const isFull = sql`(SELECT count(*) = ${take} FROM near)`;
  return sql`
    WITH near AS (${among(sql`${all} ORDER BY ${order} LIMIT ${take * patience}`)})
    SELECT * FROM near WHERE ${isFull}
    UNION ALL SELECT * FROM (${among(sql`${candidates} OFFSET 0`)}) rare WHERE NOT ${isFull}`;
}

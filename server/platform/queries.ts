import type {Outcome, Statement} from './preparedQuery';

/** Rows arrive with camelCase keys, `bigint` as a number, and times and dates as ISO strings. */
export interface Queries {
  rows<Row>(statement: Statement): Promise<Row[]>;
  row<Row>(statement: Statement): Promise<Row | undefined>;
  /** For a statement that always gives a row. */
  one<Row>(statement: Statement): Promise<Row>;
  /** How many rows the statement changed. */
  run(statement: Statement): Promise<number>;
}

export function queriesOn(execute: (statement: Statement) => Promise<Outcome>): Queries {
  return {
    rows: async <Row>(statement: Statement) => (await execute(statement)).rows as Row[],
    row: async <Row>(statement: Statement) => (await execute(statement)).rows[0] as Row | undefined,
    async one<Row>(statement: Statement) {
      const [row] = (await execute(statement)).rows;
      if (row === undefined) {
        throw new Error(`No row came from: ${statement.text}`);
      }
      return row as Row;
    },
    run: async statement => (await execute(statement)).count,
  };
}

import pg from 'pg';
import type {Sql} from 'sql-template-tag';

export type Statement = Pick<Sql, 'text' | 'values'>;

/** Rows arrive with camelCase keys, `bigint` as a number, and times and dates as ISO strings. */
export interface Queries {
  rows<Row>(statement: Statement): Promise<Row[]>;
  row<Row>(statement: Statement): Promise<Row | undefined>;
  /** For a statement that always gives a row. */
  one<Row>(statement: Statement): Promise<Row>;
  /** How many rows the statement changed. */
  run(statement: Statement): Promise<number>;
}

function safeInteger(text: string): number {
  const value = Number(text);
  if (!Number.isSafeInteger(value)) {
    throw new RangeError(`${text} is not a safe integer.`);
  }
  return value;
}

const {INT8, NUMERIC, DATE, TIMESTAMPTZ} = pg.types.builtins;
const parseMoment: (text: string) => Date = pg.types.getTypeParser(TIMESTAMPTZ);

export const valueTypes = new pg.TypeOverrides();
valueTypes.setTypeParser(INT8, safeInteger);
valueTypes.setTypeParser(NUMERIC, safeInteger); // What sum() makes of bigint.
valueTypes.setTypeParser(DATE, (text: string) => text);
valueTypes.setTypeParser(TIMESTAMPTZ, (text: string) => parseMoment(text).toISOString());

function remembered(compute: (key: string, count: number) => string): (key: string) => string {
  const known = new Map<string, string>();
  return key => {
    const value = known.get(key) ?? compute(key, known.size);
    known.set(key, value);
    return value;
  };
}

const statementName = remembered((_, count) => `s${count}`);
const camelCase = remembered(name =>
  name.replace(/_(.)/g, (_, next: string) => next.toUpperCase()),
);

/** Each distinct text is prepared once per connection, so pass lists as arrays, not as text. */
export function runStatement(
  on: pg.PoolClient,
  {text, values}: Statement,
): Promise<pg.QueryArrayResult> {
  return on.query({name: statementName(text), text, values, rowMode: 'array'});
}

function rowsOf<Row>({fields, rows}: pg.QueryArrayResult): Row[] {
  const keys = fields.map(field => camelCase(field.name));
  // Copies of one blank keep a fixed shape. A wide object built key by key becomes a slow dictionary.
  const blank: Record<string, unknown> = Object.fromEntries(keys.map(key => [key, null]));
  return rows.map(values => {
    const row = {...blank};
    keys.forEach((key, column) => (row[key] = values[column]));
    return row as Row;
  });
}

export function queriesOn(
  execute: (statement: Statement) => Promise<pg.QueryArrayResult>,
): Queries {
  return {
    rows: async statement => rowsOf(await execute(statement)),
    row: async <Row>(statement: Statement) => rowsOf<Row>(await execute(statement))[0],
    async one<Row>(statement: Statement) {
      const [row] = rowsOf<Row>(await execute(statement));
      if (row === undefined) {
        throw new Error(`No row came from: ${statement.text}`);
      }
      return row;
    },
    run: async statement => (await execute(statement)).rowCount ?? 0,
  };
}

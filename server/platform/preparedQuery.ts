import pg from 'pg';
import type {Sql} from 'sql-template-tag';
import {parserOf} from './valueTypes';

export type Statement = Pick<Sql, 'text' | 'values'>;

export interface Outcome {
  rows: object[];
  /** How many rows the statement gave or changed. */
  count: number;
}

type RowReader = (cells: (string | null)[]) => object;

/** What stays the same for every run of one text. */
interface Prepared {
  name: string;
  readRow?: RowReader;
}

const preparedByText = new Map<string, Prepared>();

function preparedFor(text: string): Prepared {
  let prepared = preparedByText.get(text);
  if (!prepared) {
    prepared = {name: `s${preparedByText.size}`};
    preparedByText.set(text, prepared);
  }
  return prepared;
}

function readerOf(fields: pg.FieldDef[]): RowReader {
  const columns = fields.map(({name, dataTypeID}) => ({
    key: name.replace(/_(.)/g, (_, next: string) => next.toUpperCase()),
    parse: parserOf(dataTypeID),
  }));
  // Copies of one blank keep a fixed shape. A wide object built key by key becomes a slow dictionary.
  const blank: Record<string, unknown> = Object.fromEntries(columns.map(({key}) => [key, null]));
  return cells => {
    const row = {...blank};
    columns.forEach(({key, parse}, at) => {
      const cell = cells[at];
      row[key] = typeof cell === 'string' ? parse(cell) : null;
    });
    return row;
  };
}

/** A Submittable that works out how to read its rows once for each text, where pg does so each time. */
class PreparedQuery extends pg.Query {
  readonly name: string;
  readonly rowsRead: object[] = [];
  unreadable?: unknown;

  constructor(
    {text, values}: Statement,
    done: (error: Error | undefined, result: pg.QueryResult) => void,
    private readonly prepared = preparedFor(text),
  ) {
    super(text, values, done);
    this.name = prepared.name;
  }

  handleRowDescription({fields}: {fields: pg.FieldDef[]}): void {
    this.prepared.readRow ??= readerOf(fields);
  }

  handleDataRow({fields}: {fields: (string | null)[]}): void {
    try {
      this.rowsRead.push(this.prepared.readRow?.(fields) ?? {});
    } catch (error) {
      this.unreadable ??= error;
    }
  }
}

/** Each distinct text is prepared once per connection, so pass lists as arrays, not as text. */
export function runStatement(client: pg.PoolClient, {text, values}: Statement): Promise<Outcome> {
  return new Promise<Outcome>((resolve, reject) => {
    const query: PreparedQuery = new PreparedQuery({text, values}, (error, result) =>
      (error ?? query.unreadable)
        ? reject(error ?? query.unreadable)
        : resolve({rows: query.rowsRead, count: result.rowCount ?? 0}),
    );
    client.query(query);
  }).catch((error: Error) => {
    // So that the stack leads to the caller, and not to the socket.
    Error.captureStackTrace(error);
    throw error;
  });
}

import {say, type Wording, type WordingValues} from '../../../models/language';
import type {DateOrder, SheetOutcome} from '../../../models/operatorSheets';
import type {TableRow} from '../../documents/sheets/readTable';
import {CellProblem} from '../../documents/sheets/values';
import type {Transaction} from '../../platform/database';
import type {Context} from '../context';

/** What one row will do. A row has one at most. */
export interface Finding<Outcome extends string = string> {
  /** The row's `shownAt`. */
  row: number;
  outcome: Outcome | 'problem';
  /** What it is about, such as an order's code. */
  subject?: string;
  at?: string;
  /** False where the file gives only the day. */
  hasTime?: boolean;
  amountVnd?: number;
  /** The file's own words. */
  detail?: string;
  note?: Wording;
  /** Does it, and may be called twice. It gives another outcome if that is what came of it. */
  act?: () => Promise<Outcome | void>;
}

export interface Plan<Outcome extends string = string> {
  /** In the order to apply them. */
  findings: Finding<Outcome>[];
  /** What `finish` will do. */
  warning?: Wording;
  /** Runs once the whole sheet is applied, unless a row had a problem. */
  finish?: (tx: Transaction) => void;
}

/** One kind of sheet that operators upload. */
export interface SheetKind<Field extends string = string, Outcome extends string = string> {
  /** `headings` are those that the field is guessed from, the surest first. */
  fields: Record<Field, {label: Wording; headings: readonly string[]}>;
  /** One field of each list must have a column. */
  required: readonly (readonly Field[])[];
  /** In the order shown, after the problems. */
  outcomes: Record<Outcome, {title: Wording; tone: SheetOutcome['tone']}>;
  /** Changes nothing. It is asked for the preview, and again when the sheet is applied. */
  plan(
    context: Context,
    rows: TableRow<Field>[],
    dateOrder: DateOrder | null,
  ): Promise<Plan<Outcome>>;
}

export function worded(wording: Wording, values: WordingValues): Wording {
  return {vi: say(wording, 'vi', values), en: say(wording, 'en', values)};
}

export function problemAt(
  {shownAt}: Pick<TableRow<string>, 'shownAt'>,
  problem: CellProblem | Wording,
): Finding<never> {
  const note = problem instanceof CellProblem ? problem.wording : problem;
  return {row: shownAt, outcome: 'problem', note};
}

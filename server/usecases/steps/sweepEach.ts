import limitConcurrency from 'p-limit';
import {recordNoAnswer} from '../../records/overdue';
import type {Context} from '../context';

const BATCH = 200;
// Few enough to leave most database connections to requests.
const AT_ONCE = 4;
// These spend their time waiting, with no connection held.
const QUESTIONS_AT_ONCE = 25;

/**
 * Acts on rows until none is due. One that fails is logged and left for the next run, and a batch
 * in which all fail ends this one.
 */
export async function sweepEach<Row extends {id: string}>(
  context: Context,
  readDue: (now: Date, take: number) => Promise<Row[]>,
  act: (row: Row) => Promise<void>,
  atOnce = AT_ONCE,
): Promise<void> {
  const inTurn = limitConcurrency(atOnce);
  const attempt = (row: Row): Promise<boolean> =>
    inTurn(act, row).then(
      () => true,
      (err: unknown) => {
        context.log.warn({err, id: row.id}, 'Background work failed and will be tried again');
        return false;
      },
    );

  for (let more = true; more;) {
    const due = await readDue(context.clock.now(), BATCH);
    const succeeded = await Promise.all(due.map(attempt));
    more = due.length === BATCH && succeeded.includes(true);
  }
}

/** The same for questions to a partner. A failure is noted, so that a deadline can stop waiting. */
export function askAboutEach<Row extends {id: string}>(
  context: Context,
  table: 'payments' | 'shipments',
  claimDue: (now: Date, take: number) => Promise<Row[]>,
  ask: (row: Row, askedAt: Date) => Promise<void>,
): Promise<void> {
  async function askOrNote(row: Row): Promise<void> {
    const askedAt = context.clock.now();
    try {
      await ask(row, askedAt);
    } catch (error) {
      await recordNoAnswer(context.database, table, row.id, askedAt);
      throw error;
    }
  }
  return sweepEach(context, claimDue, askOrNote, QUESTIONS_AT_ONCE);
}

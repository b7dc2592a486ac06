import limitConcurrency from 'p-limit';
import type {Context} from '../context';

const BATCH = 200;
// Few enough to leave most database connections to requests.
const AT_ONCE = 4;

/**
 * Acts on rows until none is due. One that fails is logged and left for the next run, and a batch
 * in which all fail ends this one.
 */
export async function sweepEach<Row extends {id: string}>(
  context: Context,
  readDue: (now: Date, take: number) => Promise<Row[]>,
  act: (row: Row) => Promise<void>,
): Promise<void> {
  const inTurn = limitConcurrency(AT_ONCE);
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

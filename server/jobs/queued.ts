import {SECOND} from '../../models/time';
import type {Sweep} from '../platform/schedule';
import type {Context, Jobs} from '../usecases/context';
import {refundToWallet} from '../usecases/money/refundToWallet';
import {mailNotice} from '../usecases/notifications/mailNotice';
import {applySheet} from '../usecases/sheets/applySheet';
import {cancelBooking} from '../usecases/shipping/cancelBooking';

function worker<Kind extends keyof Jobs>(
  kind: Kind,
  handle: (context: Context, data: Jobs[Kind], isLastTry: boolean) => Promise<void>,
): Sweep<Context> {
  const workQueue: Sweep<Context>['run'] = (context, hurry) =>
    context.queue.work(kind, (data, isLastTry) => handle(context, data, isLastTry), hurry);
  return {run: workQueue, everyMs: 2 * SECOND};
}

/** One for each kind, so that a hung mail server delays no refund. */
export const workers: Record<keyof Jobs, Sweep<Context>> = {
  cancelBooking: worker('cancelBooking', cancelBooking),
  applySheet: worker('applySheet', applySheet),
  refundToWallet: worker('refundToWallet', refundToWallet),
  mailNotice: worker('mailNotice', mailNotice),
};

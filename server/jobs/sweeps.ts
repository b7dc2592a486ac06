import {HOUR, MINUTE, SECOND} from '../../models/time';
import type {Sweep} from '../platform/schedule';
import {forgetExpired} from '../usecases/accounts/forgetExpired';
import {countSales} from '../usecases/catalogue/countSales';
import type {Context} from '../usecases/context';
import {releaseCommissions} from '../usecases/memberships/commissions';
import {remindMembers} from '../usecases/memberships/memberDays';
import {passDeadlines} from '../usecases/orders/passDeadlines';
import {checkPayments} from '../usecases/payments/checkPayments';
import {passReturnDeadlines} from '../usecases/returns/passReturnDeadlines';
import {reportOverdueCash} from '../usecases/shipping/carrierBalance';
import {checkShipments} from '../usecases/shipping/checkShipments';
import {notifyOfUnseenReplies} from '../usecases/support/handOff';
import {removeUnusedUploads} from '../usecases/uploads/removeUnusedUploads';

export const sweeps: Sweep<Context>[] = [
  {run: checkPayments, everyMs: 2 * SECOND},
  {run: checkShipments, everyMs: 10 * SECOND},
  {run: passDeadlines, everyMs: 2 * SECOND},
  {run: passReturnDeadlines, everyMs: 10 * SECOND},
  {run: notifyOfUnseenReplies, everyMs: 2 * SECOND},
  {run: removeUnusedUploads, everyMs: HOUR},
  {run: reportOverdueCash, everyMs: MINUTE},
  {run: releaseCommissions, everyMs: MINUTE},
  {run: remindMembers, everyMs: MINUTE},
  {run: forgetExpired, everyMs: HOUR},
  {run: countSales, everyMs: MINUTE},
];

import {HOUR, MINUTE, SECOND} from '../../models/time';
import type {Sweep} from '../platform/schedule';
import {forgetExpired} from '../usecases/accounts/forgetExpired';
import {forgetFinishedAds} from '../usecases/ads/showAds';
import {countSales} from '../usecases/catalogue/countSales';
import {rereadTitles} from '../usecases/catalogue/reindex';
import type {Context} from '../usecases/context';
import {fetchPictures} from '../usecases/imports/fetchPictures';
import {forgetOldImports, runImports} from '../usecases/imports/runImports';
import {remindViewers} from '../usecases/lives/reminders';
import {watchStreams} from '../usecases/lives/watchStreams';
import {releaseCommissions} from '../usecases/memberships/commissions';
import {remindMembers} from '../usecases/memberships/memberDays';
import {passDeadlines} from '../usecases/orders/passDeadlines';
import {checkPayments} from '../usecases/payments/checkPayments';
import {passReturnDeadlines} from '../usecases/returns/passReturnDeadlines';
import {sumSales} from '../usecases/sales/sumSales';
import {forgetOldSheets} from '../usecases/sheets/applySheet';
import {reportOverdueCash} from '../usecases/shipping/carrierBalance';
import {checkShipments} from '../usecases/shipping/checkShipments';
import {foldTallies} from '../usecases/steps/foldTallies';
import {rebuildModel} from '../usecases/suggestions/rebuildModel';
import {warnOfLowStock} from '../usecases/stock/warnOfLowStock';
import {notifyOfUnseenReplies} from '../usecases/support/handOff';
import {removeUnusedUploads} from '../usecases/uploads/removeUnusedUploads';

export const sweeps: Sweep<Context>[] = [
  {run: checkPayments, everyMs: 2 * SECOND},
  {run: checkShipments, everyMs: 10 * SECOND},
  {run: passDeadlines, everyMs: 2 * SECOND},
  {run: passReturnDeadlines, everyMs: 10 * SECOND},
  {run: notifyOfUnseenReplies, everyMs: 2 * SECOND},
  {run: watchStreams, everyMs: SECOND},
  {run: remindViewers, everyMs: 2 * SECOND},
  {run: removeUnusedUploads, everyMs: HOUR},
  {run: reportOverdueCash, everyMs: MINUTE},
  {run: releaseCommissions, everyMs: MINUTE},
  {run: remindMembers, everyMs: MINUTE},
  {run: forgetExpired, everyMs: HOUR},
  {run: forgetFinishedAds, everyMs: HOUR},
  {run: sumSales, everyMs: 2 * SECOND},
  {run: countSales, everyMs: MINUTE},
  {run: rereadTitles, everyMs: 2 * SECOND},
  {run: warnOfLowStock, everyMs: MINUTE},
  {run: runImports, everyMs: SECOND / 2},
  {run: fetchPictures, everyMs: 2 * SECOND},
  {run: forgetOldSheets, everyMs: HOUR},
  {run: forgetOldImports, everyMs: HOUR},
  {run: foldTallies, everyMs: 10 * SECOND},
  {run: rebuildModel, everyMs: MINUTE},
];

import {
  approveStoreRoute,
  auditLogRoute,
  reviewedStoresRoute,
  storeCountsRoute,
  suspendStoreRoute,
} from '../../models/operator';
import {mapPage, newestFirst} from '../platform/cursors';
import {readAuditLog} from '../records/auditLog';
import {countStores, readReviewedStores} from '../records/stores';
import {approveStore} from '../usecases/operator/approveStore';
import {suspendStore} from '../usecases/operator/suspendStore';
import {showStore} from '../usecases/steps/stores';
import {serve} from './endpoint';

export const operatorEndpoints = [
  serve(reviewedStoresRoute, async ({context, query}) => {
    const page = await newestFirst(query, (before, take) =>
      readReviewedStores(context.database, query, before, take),
    );
    return mapPage(page, store => showStore(context, store));
  }),
  serve(storeCountsRoute, ({context}) => countStores(context.database)),
  serve(approveStoreRoute, ({context, caller, params, body}) =>
    approveStore(context, caller, params.id, body),
  ),
  serve(suspendStoreRoute, ({context, caller, params, body}) =>
    suspendStore(context, caller, params.id, body.reason),
  ),
  serve(auditLogRoute, ({context, query}) =>
    newestFirst(query, (before, take) => readAuditLog(context.database, before, take)),
  ),
];

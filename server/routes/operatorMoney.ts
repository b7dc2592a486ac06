import {
  casesRoute,
  failTransfersRoute,
  finishTransfersRoute,
  operatorPayoutsRoute,
  operatorRefundsRoute,
  queuesRoute,
  resolveCaseRoute,
  startTransfersRoute,
  transferSheetRoute,
} from '../../models/operatorMoney';
import {newestFirst} from '../platform/cursors';
import {countQueues, listCases} from '../records/cases';
import {listTransfers} from '../records/transferViews';
import {exportBatch} from '../usecases/money/exportBatch';
import {resolveCase} from '../usecases/money/resolveCase';
import {failTransfers, finishTransfers, startTransfers} from '../usecases/money/sendTransfers';
import {serve} from './endpoint';

export const operatorMoneyEndpoints = [
  ...[operatorPayoutsRoute, operatorRefundsRoute].map(contract =>
    serve(contract, ({context: {database, clock}, query}) => {
      const filter = {isPayout: contract === operatorPayoutsRoute, status: query.status};
      return newestFirst(query, (before, take) =>
        listTransfers(database, clock.now(), filter, before, take),
      );
    }),
  ),
  serve(startTransfersRoute, ({context, caller, body}) =>
    startTransfers(context, caller, body.ids),
  ),
  serve(transferSheetRoute, ({context, caller, params}) => exportBatch(context, caller, params.id)),
  serve(finishTransfersRoute, ({context, caller, body}) => finishTransfers(context, caller, body)),
  serve(failTransfersRoute, ({context, caller, body}) => failTransfers(context, caller, body)),
  serve(casesRoute, ({context, query}) =>
    newestFirst(query, (before, take) =>
      listCases(context.database, query.status === 'open', before, take),
    ),
  ),
  serve(resolveCaseRoute, ({context, caller, params, body}) =>
    resolveCase(context, caller, params.id, body),
  ),
  serve(queuesRoute, ({context}) => countQueues(context.database)),
];

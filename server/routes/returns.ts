import {decideDisputeRoute, disputeRoute, disputesRoute} from '../../models/disputes';
import {disputedStages, returnStages} from '../../models/returnFlow';
import {
  appealReturnRoute,
  requestReturnRoute,
  returnRoute,
  returnsRoute,
  stagesOfTab,
  withdrawReturnRoute,
} from '../../models/returns';
import {
  approveReturnRoute,
  disputeReturnRoute,
  receiveReturnRoute,
  rejectReturnRoute,
  restockReturnRoute,
  returnRatesRoute,
  sellerReturnCountsRoute,
  sellerReturnRoute,
  sellerReturnsRoute,
} from '../../models/sellerReturns';
import {countReturnsOf} from '../records/returnViews';
import {actOnReturn} from '../usecases/returns/actOnReturn';
import {
  approveReturn,
  disputeReturn,
  receiveReturn,
  restockReturn,
} from '../usecases/returns/answerReturn';
import {decideDispute, readDispute} from '../usecases/returns/decideDispute';
import {listQueue, listReturns, readReturn} from '../usecases/returns/readReturn';
import {listReturnRates} from '../usecases/returns/listReturnRates';
import {requestReturn} from '../usecases/returns/requestReturn';
import {asBuyer, asSeller} from '../usecases/steps/parties';
import {serve} from './endpoint';

export const returnEndpoints = [
  serve(requestReturnRoute, ({context, caller, params, body}) =>
    requestReturn(context, caller, params.id, body),
  ),
  serve(returnsRoute, ({context, caller, query}) =>
    listReturns(context, asBuyer(caller), stagesOfTab[query.tab], query),
  ),
  serve(returnRoute, ({context, caller, params}) =>
    readReturn(context, context.database, asBuyer(caller), params.id),
  ),
  serve(withdrawReturnRoute, ({context, caller, params}) =>
    actOnReturn(context, asBuyer(caller), params.id, 'withdraw'),
  ),
  serve(appealReturnRoute, ({context, caller, params, body}) =>
    actOnReturn(context, asBuyer(caller), params.id, 'appeal', {note: body.reason}),
  ),

  serve(sellerReturnsRoute, ({context, caller, query}) => {
    const list = query.tab === 'toAnswer' ? listQueue : listReturns;
    return list(context, asSeller(caller), stagesOfTab[query.tab], query);
  }),
  serve(sellerReturnCountsRoute, async ({context, caller}) => ({
    toAnswer: await countReturnsOf(context.database, asSeller(caller), stagesOfTab.toAnswer),
  })),
  serve(sellerReturnRoute, ({context, caller, params}) =>
    readReturn(context, context.database, asSeller(caller), params.id),
  ),
  serve(approveReturnRoute, ({context, caller, params}) =>
    approveReturn(context, caller, params.id),
  ),
  serve(rejectReturnRoute, ({context, caller, params, body}) =>
    actOnReturn(context, asSeller(caller), params.id, 'reject', {note: body.reason}),
  ),
  serve(receiveReturnRoute, ({context, caller, params, body}) =>
    receiveReturn(context, caller, params.id, body.restock),
  ),
  serve(restockReturnRoute, ({context, caller, params, body}) =>
    restockReturn(context, caller, params.id, body.restock),
  ),
  serve(disputeReturnRoute, ({context, caller, params, body}) =>
    disputeReturn(context, caller, params.id, body),
  ),
  serve(returnRatesRoute, ({context, caller, query}) =>
    listReturnRates(context, caller.storeId, query),
  ),

  serve(disputesRoute, ({context, query}) => {
    const stages = returnStages.filter(
      stage => disputedStages.includes(stage) === (query.status === 'open'),
    );
    const list = query.status === 'open' ? listQueue : listReturns;
    return list(context, 'operator', stages, query);
  }),
  serve(disputeRoute, ({context, params}) => readDispute(context, context.database, params.id)),
  serve(decideDisputeRoute, ({context, caller, params, body}) =>
    decideDispute(context, caller, params.id, body),
  ),
];

import {askRoute, chatHistoryRoute, chatModeRoute, chatSeenRoute} from '../../models/chat';
import {
  answerHandoffRoute,
  handBackRoute,
  handoffHistoryRoute,
  handoffOrderRoute,
  handoffOrdersRoute,
  handoffsRoute,
} from '../../models/operatorChats';
import type {Party} from '../../models/orderFlow';
import {found} from '../../models/refusals';
import {byOffset, pageOfAll} from '../platform/cursors';
import {findThreadOf, markSeen} from '../records/chats';
import {findHandoff, readHandoffs} from '../records/handoffViews';
import type {Context} from '../usecases/context';
import {listOrders} from '../usecases/orders/listOrders';
import {readOrder} from '../usecases/steps/showOrders';
import {askSupport} from '../usecases/support/askSupport';
import {answerHandoff, chooseMode, handBack} from '../usecases/support/handOff';
import {readHistory} from '../usecases/support/readHistory';
import {showThread} from '../usecases/support/showChat';
import {serve} from './endpoint';

async function buyerIn({database}: Context, threadId: string): Promise<Party> {
  return {side: 'buyer', id: found(await findHandoff(database, threadId)).userId};
}

export const supportEndpoints = [
  serve(askRoute, ({context, caller, body, idempotencyKey}) =>
    askSupport(context, caller, {...body, clientId: body.clientId ?? idempotencyKey()}),
  ),
  serve(chatHistoryRoute, async ({context, caller, query}) => {
    const thread = await findThreadOf(context.database, caller.id);
    return thread
      ? {...(await readHistory(context, thread, query)), thread: showThread(thread)}
      : {...pageOfAll([], query), thread: null};
  }),
  serve(chatModeRoute, ({context, caller, body}) => chooseMode(context, caller, body.mode)),
  serve(chatSeenRoute, ({context, caller, body}) =>
    context.transaction(async tx => {
      markSeen(tx, caller.id, body.position);
      return {};
    }),
  ),

  serve(handoffsRoute, ({context, query}) =>
    byOffset(query, (skip, take) => readHandoffs(context.database, query.tab, skip, take)),
  ),
  serve(handoffHistoryRoute, async ({context, params, query}) => {
    const thread = found(await findHandoff(context.database, params.id));
    return {...(await readHistory(context, thread, query)), thread};
  }),
  serve(handoffOrdersRoute, async ({context, params, query}) =>
    listOrders(context, await buyerIn(context, params.id), {...query, tab: 'all'}),
  ),
  serve(handoffOrderRoute, async ({context, params}) =>
    readOrder(context, context.database, await buyerIn(context, params.id), params.orderId),
  ),
  serve(answerHandoffRoute, ({context, caller, params, body}) =>
    answerHandoff(context, caller, params.id, body.text),
  ),
  serve(handBackRoute, ({context, caller, params, body}) =>
    handBack(context, caller, params.id, body.position),
  ),
];

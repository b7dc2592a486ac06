import limitConcurrency from 'p-limit';
import type {OrderDetail} from '../../../models/orders';
import {Refusal} from '../../../models/refusals';
import type {OrderBatch} from '../../../models/shipping';
import {countOwnOrders} from '../../records/orderViews';
import type {Context, Seller} from '../context';
import {asSeller} from '../steps/parties';

// Two rounds of a hung carrier still end inside a client's time-out.
const AT_ONCE = 25;

/** Each order gets a transaction of its own, so one that has moved on does not stop the others. */
export async function forEachOrder(
  context: Context,
  seller: Seller,
  ids: string[],
  act: (context: Context, seller: Seller, id: string) => Promise<OrderDetail>,
): Promise<OrderBatch> {
  if ((await countOwnOrders(context.database, asSeller(seller), ids)) < ids.length) {
    throw new Refusal('not_found', {field: 'ids'});
  }
  const separately = {...context, transaction: context.database.transaction};
  const inTurn = limitConcurrency(AT_ONCE);
  const results = await Promise.all(
    ids.map(id =>
      inTurn(act, separately, seller, id).catch((error: unknown) => {
        if (!(error instanceof Refusal)) {
          throw error;
        }
        return {refused: {id, code: error.code, message: error.bodyIn(context.language).message}};
      }),
    ),
  );
  return {
    done: results.flatMap(result => ('refused' in result ? [] : result)),
    refused: results.flatMap(result => ('refused' in result ? result.refused : [])),
  };
}

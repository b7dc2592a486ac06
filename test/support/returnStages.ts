import type {ReturnStage} from '../../models/returnFlow';
import {appealReturnRoute, returnRoute, withdrawReturnRoute} from '../../models/returns';
import * as selling from '../../models/sellerReturns';
import {DAY} from '../../models/time';
import type {Market} from './market';
import type {Buyer, Seller} from './people';

interface Claim {
  buyer: Buyer;
  seller: Seller;
  request: {id: string};
}

const reason = 'Không đồng ý';

/** Takes a new return to a stage by the usual way, and gives it as its buyer then sees it. */
export async function takeReturnTo(market: Market, claim: Claim, wanted: ReturnStage) {
  const {buyer, seller} = claim;
  const {id} = claim.request;
  const read = () => buyer.call(returnRoute, {id});
  async function payRefund() {
    if ((await read()).refunds.some(({waitingFor}) => waitingFor === 'account_change')) {
      await market.advance(DAY);
    }
    await market.payOut(buyer);
  }
  const ways: Partial<Record<ReturnStage, [from: ReturnStage, step: () => Promise<unknown>]>> = {
    rejected: ['with_seller', () => seller.call(selling.rejectReturnRoute, {id, reason})],
    with_operator: ['rejected', () => buyer.call(appealReturnRoute, {id, reason})],
    closed: ['with_seller', () => buyer.call(withdrawReturnRoute, {id})],
    to_send: ['with_seller', () => seller.call(selling.approveReturnRoute, {id})],
    on_its_way: ['to_send', async () => market.reportParcel(await read(), 'picked_up')],
    arrived: ['on_its_way', async () => market.reportParcel(await read(), 'delivered')],
    parcel_disputed: ['arrived', () => seller.call(selling.disputeReturnRoute, {id, reason})],
    refund_due: ['arrived', () => seller.call(selling.receiveReturnRoute, {id, restock: true})],
    refunded: ['refund_due', payRefund],
  };
  async function reach(stage: ReturnStage) {
    if (ways[stage]) {
      const [from, step] = ways[stage];
      await reach(from);
      await step();
    }
  }
  await reach(wanted);
  return read();
}

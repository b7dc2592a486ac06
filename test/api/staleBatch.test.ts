import {expect, test} from 'vitest';
import {failTransfersRoute, startTransfersRoute} from '../../models/operatorMoney';
import {openMarket} from '../support/market';

const market = await openMarket();

test("an old batch's failure cannot make a transfer due again once it is in a new one", async () => {
  const [seller, buyer] = [await market.seller(), await market.buyer()];
  const order = await buyer.order(await seller.list(), 1, {paymentMethod: 'bank'});
  await buyer.saveBankAccount();
  await market.pay(buyer, order, {amount: order.total + 70_000});
  const ids = (await market.transfers('due')).map(({id}) => id);
  const {batchId} = await market.operator.call(startTransfersRoute, {ids});
  const failure = {ids, batchId, note: 'Sai tên'};
  await market.operator.call(failTransfersRoute, failure);
  await market.operator.call(startTransfersRoute, {ids});

  expect(await market.operator.refusal(failTransfersRoute, failure)).toMatchObject({
    code: 'transfer_moved_on',
  });
  expect(await market.transfers('sending')).toHaveLength(1);
});

import {v4} from 'uuid';
import * as accounts from '../../../models/bankAccounts';
import * as earnings from '../../../models/earnings';
import * as operator from '../../../models/operatorMoney';
import {cancelOrderRoute} from '../../../models/orders';
import {startPaymentRoute, transferPageRoute} from '../../../models/payments';
import {bankWebhookRoute, gatewayWebhookRoute} from '../../../models/webhooks';
import {ago} from '../../support/moments';
import {bankAccount} from '../../support/samples';
import {linkedSample, ownedSample, queryOf, sample, type Scene} from './scene';

function unpaid({buyer, product}: Scene, paymentMethod: 'bank' | 'ewallet' = 'bank') {
  return buyer.order(product, 1, {paymentMethod});
}

async function paymentEvent(scene: Scene, method: 'bank' | 'ewallet') {
  const {id, amount, reference} = await scene.buyer.startPayment(await unpaid(scene, method));
  const event = {eventId: v4(), outcome: 'paid', amountVnd: amount, at: ago(scene.market, 0)};
  return method === 'bank' ? {...event, memo: reference} : {...event, paymentId: id};
}

async function dueRefund(scene: Scene) {
  const {market, buyer} = scene;
  const order = await unpaid(scene);
  await Promise.all([market.pay(buyer, order), buyer.saveBankAccount()]);
  const {refunds} = await buyer.call(cancelOrderRoute, {id: order.id});
  return {ids: [refunds[0].id]};
}

async function sendingRefund(scene: Scene) {
  const {ids} = await dueRefund(scene);
  const {batchId} = await scene.market.operator.call(operator.startTransfersRoute, {ids});
  return {ids, batchId};
}

const withNote = async (scene: Scene) => ({ids: (await sendingRefund(scene)).ids, note: 'FT1'});

export const moneySamples = [
  ownedSample(startPaymentRoute, async scene => ({checkoutId: (await unpaid(scene)).checkoutId})),
  linkedSample(transferPageRoute, async scene => {
    const {id, url} = await scene.buyer.startPayment(await unpaid(scene));
    return {id, ...queryOf(url)};
  }),
  sample(bankWebhookRoute, scene => paymentEvent(scene, 'bank')),
  sample(gatewayWebhookRoute, scene => paymentEvent(scene, 'ewallet')),
  sample(accounts.banksRoute),
  sample(accounts.bankAccountRoute),
  sample(accounts.saveBankAccountRoute, async ({buyer}) => {
    await buyer.call(accounts.requestBankCodeRoute, bankAccount);
    return {...bankAccount, code: await buyer.codeSentTo(buyer.phone)};
  }),
  sample(earnings.balanceRoute),
  sample(earnings.earningsRoute),
  sample(earnings.payoutsRoute),
  sample(operator.operatorPayoutsRoute),
  sample(operator.operatorRefundsRoute),
  sample(operator.startTransfersRoute, dueRefund),
  sample(operator.transferSheetRoute, async scene => ({id: (await sendingRefund(scene)).batchId})),
  sample(operator.finishTransfersRoute, withNote),
  sample(operator.failTransfersRoute, withNote),
  sample(operator.casesRoute),
  sample(operator.queuesRoute),
  sample(operator.resolveCaseRoute, async scene => {
    const order = await unpaid(scene);
    await scene.market.pay(scene.buyer, order, {amount: 1000});
    const [{id, amountVnd}] = await scene.market.casesOf(order);
    return {id, amountVnd, remedy: 'refund', note: 'Chuyển thiếu', orderCode: ''};
  }),
];

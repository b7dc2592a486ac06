import type {User} from '../../../models/accounts';
import {sumOf} from '../../../models/money';
import {canPay} from '../../../models/orderFlow';
import {type Payment, paymentReturnLink, type startPaymentRoute} from '../../../models/payments';
import {found, Refusal} from '../../../models/refusals';
import type {Received} from '../../../models/route';
import {later} from '../../../models/time';
import type {Transaction} from '../../platform/database';
import {balanceOf} from '../../records/ledger';
import {lockCheckout, switchToBank} from '../../records/orders';
import {
  findOpenPayment,
  insertPayment,
  type PaymentRow,
  replaceOpenPayment,
} from '../../records/payments';
import type {Context} from '../context';
import {asBuyer, ownedBy} from '../steps/parties';
import {reserveAgain} from '../steps/settleCheckout';
import {ASK_GATEWAY_EVERY} from './checkPayments';
import {channelOf, checkPaymentMethod, hasBankWebhook} from './paymentMethods';
import {transferPageUrl} from './transferPage';

type Asked = Received<typeof startPaymentRoute, 'body'>;

async function openPayment(
  context: Context,
  tx: Transaction,
  buyer: User,
  {checkoutId, paymentMethod: instead}: Asked,
): Promise<PaymentRow> {
  const checkout = found(await lockCheckout(tx, checkoutId));
  const {paymentMethod} = ownedBy(asBuyer(buyer), checkout.orders[0]);
  const payable = checkout.orders.filter(order => canPay(order, tx.now));
  const expiresAt = payable[0]?.deadline;
  const channel = channelOf(context, instead ?? paymentMethod);
  if (!expiresAt || !channel) {
    throw new Refusal(expiresAt ? 'payment_method_unavailable' : 'nothing_to_pay');
  }
  if (instead && instead !== paymentMethod) {
    await checkPaymentMethod(context, tx, buyer, instead);
    switchToBank(tx, checkout.orders);
  }

  await reserveAgain(tx, checkout);
  const [open, received] = await Promise.all([
    findOpenPayment(tx, checkoutId),
    balanceOf(tx, ['checkout', checkoutId]),
  ]);
  if (open?.channel === channel) {
    return open;
  }
  const amount = sumOf(payable, order => order.total) - received;
  const checkAt = channel === 'gateway' ? later(tx.now, ASK_GATEWAY_EVERY) : null;
  replaceOpenPayment(tx, checkoutId);
  const awaitsStatement = channel === 'transfer' && !hasBankWebhook(context);
  return insertPayment(tx, {checkoutId, channel, amount, expiresAt}, checkAt, awaitsStatement);
}

async function gatewayPageUrl(context: Context, payment: PaymentRow): Promise<string> {
  try {
    const page = await found(context.gateway).create({
      paymentId: payment.id,
      reference: payment.reference,
      amountVnd: payment.amount,
      expiresAt: payment.expiresAt,
      returnUrl: paymentReturnLink(payment.checkoutId),
      language: context.language,
    });
    return page.url;
  } catch (err) {
    context.log.warn({err}, 'The gateway gave no payment page');
    throw new Refusal('gateway_unavailable');
  }
}

/** Asking again gives the same payment for as long as it is open. */
export async function startPayment(context: Context, buyer: User, asked: Asked): Promise<Payment> {
  const payment = await context.database.transaction(tx => openPayment(context, tx, buyer, asked));
  const {id, checkoutId, channel, amount, reference, expiresAt} = payment;
  const url =
    channel === 'gateway'
      ? await gatewayPageUrl(context, payment)
      : transferPageUrl(context, id, asked.theme);
  return {id, checkoutId, channel, url, amount, reference, expiresAt};
}

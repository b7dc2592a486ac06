import type {User} from '../../../models/accounts';
import {type PaymentMethod, paymentMethods} from '../../../models/orderFlow';
import type {Payment} from '../../../models/payments';
import {Refusal} from '../../../models/refusals';
import {DAY, later} from '../../../models/time';
import type {Queries} from '../../platform/database';
import {countRefusedParcels} from '../../records/orderViews';
import {readPreferences} from '../../records/preferences';
import type {Context} from '../context';

const REFUSALS_THAT_END_COD = 2;
const REFUSALS_COUNT_FOR = 90 * DAY;

/** Without one, transfers are learnt of from the statements that operators upload. */
export function hasBankWebhook(context: Context): boolean {
  return context.webhookSecrets.bank !== undefined;
}

/** Without a gateway, wallets pay the VietQR. */
export function channelOf(context: Context, method: PaymentMethod): Payment['channel'] | undefined {
  if (method === 'ewallet' && context.gateway) {
    return 'gateway';
  }
  return context.operatorAccount && 'transfer';
}

async function canUse(
  context: Context,
  db: Queries,
  buyer: User,
  method: PaymentMethod,
): Promise<boolean> {
  if (method !== 'cod') {
    return channelOf(context, method) !== undefined;
  }
  const since = later(context.clock.now(), -REFUSALS_COUNT_FOR);
  return (await countRefusedParcels(db, buyer.id, since)) < REFUSALS_THAT_END_COD;
}

/** The one that the buyer prefers is first, and a checkout starts from the first. */
export async function paymentMethodsOf(context: Context, buyer: User): Promise<PaymentMethod[]> {
  const usable = await Promise.all(
    paymentMethods.map(method => canUse(context, context.database, buyer, method)),
  );
  const {paymentMethod: preferred} = await readPreferences(context.database, buyer.id);
  return paymentMethods
    .filter((_, index) => usable[index])
    .sort((one, other) => Number(other === preferred) - Number(one === preferred));
}

export async function checkPaymentMethod(
  context: Context,
  db: Queries,
  buyer: User,
  method: PaymentMethod,
): Promise<void> {
  if (!(await canUse(context, db, buyer, method))) {
    const code = method === 'cod' ? 'must_prepay' : 'payment_method_unavailable';
    throw new Refusal(code, {field: 'paymentMethod'});
  }
}

import type {User} from '../../../models/accounts';
import type {PaymentChoices} from '../../../models/checkout';
import {type PaymentMethod, paymentMethods} from '../../../models/orderFlow';
import type {Payment} from '../../../models/payments';
import {Refusal} from '../../../models/refusals';
import {transfersOpenAt} from '../../../models/staffedHours';
import {formatMoment} from '../../../models/time';
import type {Queries} from '../../platform/database';
import {readPreferences} from '../../records/preferences';
import {countRefusedParcels} from '../../records/refusedParcels';
import {findStaffedHours} from '../../records/staffedHours';
import type {Context} from '../context';
import {asRefuser} from '../steps/refusedParcels';

const REFUSALS_THAT_END_COD = 2;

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

interface Offer {
  isOpen: boolean;
  /** Where it is only closed for now. */
  opensAt?: string;
}

/** Money that only a statement can show is asked for only while someone is there to upload one. */
export async function transferOffer(context: Context, db: Queries): Promise<Offer> {
  if (!context.operatorAccount || hasBankWebhook(context)) {
    return {isOpen: context.operatorAccount !== undefined};
  }
  const hours = await findStaffedHours(db);
  const now = context.clock.now();
  const opensAt = hours && transfersOpenAt(hours, now);
  return opensAt && opensAt > now
    ? {isOpen: false, opensAt: opensAt.toISOString()}
    : {isOpen: Boolean(opensAt)};
}

async function offerOf(
  context: Context,
  db: Queries,
  buyer: User,
  method: PaymentMethod,
): Promise<Offer> {
  if (method !== 'cod') {
    return channelOf(context, method) === 'gateway' ? {isOpen: true} : transferOffer(context, db);
  }
  return {
    isOpen: (await countRefusedParcels(db, asRefuser(context, buyer))) < REFUSALS_THAT_END_COD,
  };
}

/** The one that the buyer prefers is first, and a checkout starts from the first. */
export async function paymentMethodsOf(context: Context, buyer: User): Promise<PaymentChoices> {
  const offers = await Promise.all(
    paymentMethods.map(async method => ({
      method,
      ...(await offerOf(context, context.database, buyer, method)),
    })),
  );
  const {paymentMethod: preferred} = await readPreferences(context.database, buyer.id);
  const methods = offers
    .flatMap(({method, isOpen}) => (isOpen ? method : []))
    .sort((one, other) => Number(other === preferred) - Number(one === preferred));
  const paused = offers.flatMap(({method, opensAt}) => (opensAt ? {method, opensAt} : []));
  return paused.length > 0 ? {methods, paused} : {methods};
}

export async function checkPaymentMethod(
  context: Context,
  db: Queries,
  buyer: User,
  method: PaymentMethod,
): Promise<void> {
  const {isOpen, opensAt} = await offerOf(context, db, buyer, method);
  const field = 'paymentMethod';
  if (opensAt) {
    throw new Refusal('transfers_closed', {field, values: {moment: formatMoment(opensAt)}});
  }
  if (!isOpen) {
    throw new Refusal(method === 'cod' ? 'must_prepay' : 'payment_method_unavailable', {field});
  }
}

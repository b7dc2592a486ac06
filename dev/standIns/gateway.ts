import {walletPaymentSchema, walletRefundSchema} from '../../server/partners/gateway';
import {sql} from '../../server/platform/database';
import type {PaymentRow} from '../../server/records/payments';
import type {PaymentEvent} from '../contracts/partners';
import {eventsOf, raiseEvent} from './partnerEvents';
import {type PartnerSetup, type RunningPartner, startPartner} from './signedPartner';

export interface GatewayStandIn extends RunningPartner {
  /** What a test may change about the gateway. */
  habits: {refunds: boolean};
  raise(payment: Pick<PaymentRow, 'id' | 'amount'>, event: PaymentEvent): Promise<void>;
}

export async function startGateway(setup: PartnerSetup): Promise<GatewayStandIn> {
  const {database, clock, serverUrl} = setup;
  const habits = {refunds: true};

  const partner = await startPartner(setup, {
    async create(payload) {
      const payment = walletPaymentSchema.parse(payload);
      await database.run(sql`
        INSERT INTO dev.wallet_payments VALUES (${payment.paymentId}, ${payment})
        ON CONFLICT DO NOTHING`);
      return {url: `${serverUrl}/dev/wallet/${payment.paymentId}`};
    },
    status: payload =>
      eventsOf(setup, walletPaymentSchema.pick({paymentId: true}).parse(payload).paymentId),
    async refund(payload) {
      const {refundId, paymentId, amountVnd} = walletRefundSchema.parse(payload);
      if (habits.refunds) {
        await database.run(sql`
          INSERT INTO dev.wallet_refunds VALUES (${refundId}, ${paymentId}, ${amountVnd})
          ON CONFLICT DO NOTHING`);
      }
      return {refunded: habits.refunds};
    },
  });

  return {
    ...partner,
    habits,
    raise: (payment, {amount = payment.amount, ...event}) =>
      raiseEvent(setup, 'gateway', payment.id, {
        ...event,
        paymentId: payment.id,
        amountVnd: amount,
        at: clock.now().toISOString(),
      }),
  };
}

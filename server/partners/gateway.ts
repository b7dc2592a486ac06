import {z} from 'zod';
import {idSchema, momentSchema, vndSchema} from '../../models/fields';
import {languages} from '../../models/language';
import {type GatewayEvent, gatewayEventSchema} from '../../models/webhooks';
import {callPartner, type PartnerLink} from './signedHttp';

export const walletPaymentSchema = z.object({
  paymentId: idSchema,
  reference: z.string(),
  amountVnd: vndSchema,
  /** The gateway takes no money after this. */
  expiresAt: momentSchema,
  returnUrl: z.string(),
  language: z.enum(languages),
});

export const walletRefundSchema = z.object({
  refundId: idSchema,
  paymentId: idSchema,
  /** The `paid` event whose money goes back. */
  eventId: z.string(),
  amountVnd: vndSchema,
});
export type WalletRefund = z.infer<typeof walletRefundSchema>;

const pageSchema = z.object({url: z.url({protocol: /^https?$/}).max(4000)});
const statusSchema = z.object({events: z.array(gatewayEventSchema).max(100)});
const refundedSchema = z.object({refunded: z.boolean()});

/** Every call can be repeated safely: one id is one payment, or one refund. */
export interface Gateway {
  create(payment: z.infer<typeof walletPaymentSchema>): Promise<{url: string}>;
  /** All of a payment's events so far: none, for one that the gateway does not know. */
  status(paymentId: string): Promise<{events: GatewayEvent[]}>;
  /** `refunded` is false only when the gateway has not refunded it and never will. */
  refund(refund: WalletRefund): Promise<{refunded: boolean}>;
}

export function gatewayOverHttp(link: PartnerLink): Gateway {
  return {
    create: payment => callPartner(link, 'create', payment, pageSchema),
    status: paymentId => callPartner(link, 'status', {paymentId}, statusSchema),
    refund: refund => callPartner(link, 'refund', refund, refundedSchema),
  };
}

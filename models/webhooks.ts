import {z} from 'zod';
import {doneSchema, idSchema, lineOfText, reportedText} from './fields';
import {route} from './route';

const eventBasics = z.object({
  /** The same for every repeat of one event, whether it is pushed or asked for. */
  eventId: lineOfText(1, 200),
  /** When it happened. */
  at: z.iso.datetime({offset: true}).refine(at => at > '2000'),
});

const amountSchema = z.int().min(1).max(1_000_000_000_000_000);

const moneyEventSchema = z.discriminatedUnion('outcome', [
  eventBasics.extend({outcome: z.literal('paid'), amountVnd: amountSchema}),
  eventBasics.extend({outcome: z.literal('failed')}),
]);
export type MoneyEvent = z.infer<typeof moneyEventSchema>;

export const bankEventSchema = moneyEventSchema.and(z.object({memo: reportedText(1000)}));
export type BankEvent = z.infer<typeof bankEventSchema>;

export const gatewayEventSchema = moneyEventSchema.and(z.object({paymentId: idSchema}));
export type GatewayEvent = z.infer<typeof gatewayEventSchema>;

export const trackingCodes = [
  'picked_up',
  'in_transit',
  'out_for_delivery',
  'delivery_failed',
  'delivered',
  'returned_to_sender',
  'lost',
] as const;

/** What fits a label's barcode. */
export const trackingCodeSchema = z.string().regex(/^[\w.-]{1,40}$/);

const parcelEventBasics = eventBasics.extend({trackingCode: trackingCodeSchema});
const trackingEventSchema = parcelEventBasics.extend({
  code: z.enum(trackingCodes),
  note: reportedText(300),
});
export type TrackingEvent = z.infer<typeof trackingEventSchema>;

export const carrierEventSchema = z.discriminatedUnion('code', [
  trackingEventSchema,
  parcelEventBasics.extend({code: z.literal('cod_remitted'), amountVnd: amountSchema}),
]);
export type CarrierEvent = z.infer<typeof carrierEventSchema>;

export const bankWebhookRoute = route({
  method: 'POST',
  path: '/webhooks/bank',
  summary: "A transfer reached the operator's account, or failed to",
  access: 'partner',
  body: bankEventSchema,
  answer: doneSchema,
});

export const gatewayWebhookRoute = route({
  method: 'POST',
  path: '/webhooks/gateway',
  summary: 'A wallet payment succeeded or failed',
  access: 'partner',
  body: gatewayEventSchema,
  answer: doneSchema,
});

export const carrierWebhookRoute = route({
  method: 'POST',
  path: '/webhooks/carrier',
  summary: 'Something happened to a parcel, or its cash was remitted',
  access: 'partner',
  body: carrierEventSchema,
  answer: doneSchema,
});

import {z} from 'zod';
import {bankAccountSchema} from './bankAccounts';
import {idSchema, lineOfText, momentSchema, reasonSchema} from './fields';
import {LARGEST_PAGE, pageOf, pageQuerySchema} from './paging';
import {route} from './route';
import {WORKBOOK_TYPE} from './sheets';
import {transferSchema, transferStatuses} from './transfers';

export const operatorTransferSchema = transferSchema.extend({
  /** What the bank transfer's memo says. */
  memo: z.string(),
  userPhone: z.string(),
  storeName: z.string().nullable(),
  orderId: idSchema.nullable(),
  orderCode: z.string().nullable(),
  account: bankAccountSchema.nullable(),
  /** The group that it was taken to the bank in. */
  batchId: idSchema.nullable(),
  /** The bank's reference once paid, or why the last attempt failed. */
  note: z.string(),
});
export type OperatorTransfer = z.infer<typeof operatorTransferSchema>;

const transferQuerySchema = pageQuerySchema.extend({status: z.enum(transferStatuses).optional()});

export const MOST_TRANSFERS_AT_ONCE = LARGEST_PAGE * 10;

const transferIdsSchema = z.array(idSchema).min(1).max(MOST_TRANSFERS_AT_ONCE);
const transfersSchema = z.object({items: z.array(operatorTransferSchema)});
export type Transfers = z.infer<typeof transfersSchema>;

export const operatorPayoutsRoute = route({
  method: 'GET',
  path: '/operator/payouts',
  summary: 'Payouts, newest first',
  access: 'operator',
  query: transferQuerySchema,
  answer: pageOf(operatorTransferSchema),
});

export const operatorRefundsRoute = route({
  ...operatorPayoutsRoute,
  path: '/operator/refunds',
  summary: 'Refunds, newest first',
});

export const startTransfersRoute = route({
  method: 'POST',
  path: '/operator/transfers/start',
  summary: 'Take due transfers to the bank as one batch, which fixes their amounts and accounts',
  access: 'operator',
  body: z.object({ids: transferIdsSchema}),
  answer: transfersSchema.extend({batchId: idSchema}),
});

export const transferSheetRoute = route({
  method: 'GET',
  path: '/operator/transfers/batches/:id/sheet',
  summary: "The bank's workbook for the transfers of a batch that are still being sent",
  access: 'operator',
  answer: z.unknown(),
  download: WORKBOOK_TYPE,
});

export const finishTransfersRoute = route({
  method: 'POST',
  path: '/operator/transfers/paid',
  summary: "Record that the bank made these transfers. The note is the bank's reference",
  access: 'operator',
  body: z.object({
    ids: transferIdsSchema,
    note: reasonSchema,
    /** The batch that the operator saw them in. If any is now in another, nothing is done. */
    batchId: idSchema.nullish(),
  }),
  answer: transfersSchema,
});

export const failTransfersRoute = route({
  ...finishTransfersRoute,
  path: '/operator/transfers/failed',
  summary: 'Record that the bank did not make these transfers, so that they are due again',
});

/** What an operator can do about each kind of case. */
export const remediesOfCase = {
  short_payment: ['cover', 'refund'],
  unmatched_payment: ['match', 'counted', 'sent_back', 'keep'],
  carrier_balance: ['settled', 'cover'],
  silent_parcel: ['delivered', 'lost', 'noted'],
  unscanned_parcel: ['noted', 'not_picked_up'],
  contradicting_event: ['noted'],
} as const;
export type CaseKind = keyof typeof remediesOfCase;
export type Remedy = (typeof remediesOfCase)[CaseKind][number];

const remedySchema = z.enum([...new Set(Object.values(remediesOfCase).flat())]);

export const caseSchema = z.object({
  id: idSchema,
  kind: z.enum(Object.keys(remediesOfCase) as CaseKind[]),
  orderId: idSchema.nullable(),
  orderCode: z.string().nullable(),
  trackingCode: z.string().nullable(),
  buyerPhone: z.string().nullable(),
  storeName: z.string().nullable(),
  /**
   * What the buyer still owes, what arrived unmatched, or what the carrier owes.
   * Below zero, the carrier has paid too much.
   */
  amountVnd: z.int(),
  /**
   * By kind: the transfer's memo; `short`, `excess`, `overdue` or `lost`; the carrier's event, or
   * `not_cancelled` for a booking that could not be undone.
   */
  detail: z.string(),
  /** `null` while it is open, and when it mended itself. */
  remedy: remedySchema.nullable(),
  note: z.string(),
  createdAt: momentSchema,
  closedAt: momentSchema.nullable(),
});
export type Case = z.infer<typeof caseSchema>;

export const casesRoute = route({
  method: 'GET',
  path: '/operator/cases',
  summary: 'Money and parcels that need a person, newest first',
  access: 'operator',
  query: pageQuerySchema.extend({status: z.enum(['open', 'closed']).default('open')}),
  answer: pageOf(caseSchema),
});

const resolutionSchema = z.object({
  remedy: remedySchema,
  note: reasonSchema,
  /** The amount that the operator saw. If it has changed, nothing is done. */
  amountVnd: z.int(),
  /** For `match`: the order that the money was meant for. */
  orderCode: lineOfText(0, 20).default(''),
});
export type Resolution = z.output<typeof resolutionSchema>;

export const resolveCaseRoute = route({
  method: 'POST',
  path: '/operator/cases/:id/resolve',
  summary: 'Close a case with one of the remedies of its kind',
  access: 'operator',
  body: resolutionSchema,
  answer: caseSchema,
});

const queuesSchema = z.object({
  stores: z.int(),
  awaitedTransfers: z.int(),
  payouts: z.int(),
  refunds: z.int(),
  cases: z.int(),
  chats: z.int(),
  disputes: z.int(),
  reports: z.int(),
  support: z.int(),
});
export type Queues = z.infer<typeof queuesSchema>;

export const queuesRoute = route({
  method: 'GET',
  path: '/operator/queues',
  summary: 'How much is waiting for an operator',
  access: 'operator',
  answer: queuesSchema,
});

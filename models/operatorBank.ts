import {z} from 'zod';
import {doneSchema, idSchema, momentSchema, vndSchema} from './fields';
import {LARGEST_PAGE, pageOf, pageQuerySchema} from './paging';
import {route} from './route';
import {staffedHoursSchema} from './staffedHours';

const bankDeskSchema = z.object({
  /** How we learn of transfers. `none` is a server with no account to pay. */
  source: z.enum(['none', 'webhook', 'statements']),
  hours: staffedHoursSchema.nullable(),
  offeredNow: z.boolean(),
  /** When Checkout offers transfers again, if it does not now. */
  offeredFrom: momentSchema.nullable(),
  serverTime: momentSchema,
});
export type BankDesk = z.infer<typeof bankDeskSchema>;

export const bankDeskRoute = route({
  method: 'GET',
  path: '/operator/bank',
  summary: 'How transfers are learnt of, and when Checkout offers them',
  access: 'operator',
  answer: bankDeskSchema,
});

export const saveStaffedHoursRoute = route({
  method: 'PUT',
  path: '/operator/bank/hours',
  summary: 'Set the hours in which transfers are offered while the bank has no webhook',
  access: 'operator',
  body: staffedHoursSchema,
  answer: bankDeskSchema,
});

const awaitedTransferSchema = z.object({
  /** The checkout's. */
  id: idSchema,
  orderCodes: z.string(),
  buyerPhone: z.string(),
  references: z.array(z.string()),
  dueVnd: vndSchema,
  createdAt: momentSchema,
  deadline: momentSchema,
  overdue: z.boolean(),
  /** An open case holds a transfer of this amount that names no order. */
  mayBePaid: z.boolean(),
});
export type AwaitedTransfer = z.infer<typeof awaitedTransferSchema>;

export const awaitedTransfersRoute = route({
  method: 'GET',
  path: '/operator/bank/awaited',
  summary: 'Unpaid checkouts that wait for a statement, oldest first',
  access: 'operator',
  query: pageQuerySchema,
  answer: pageOf(awaitedTransferSchema),
});

export const giveUpTransfersRoute = route({
  method: 'POST',
  path: '/operator/bank/awaited/cancel',
  summary: 'Cancel checkouts whose time to pay is over and whose money the bank does not show',
  access: 'operator',
  body: z.object({ids: z.array(idSchema).min(1).max(LARGEST_PAGE)}),
  answer: doneSchema,
});

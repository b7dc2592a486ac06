import {z} from 'zod';
import {idSchema} from './fields';
import {pageOf, pageQuerySchema} from './paging';
import {
  returnDetailSchema,
  returnPhotosSchema,
  returnReasons,
  returnReasonSchema,
  returnRoute,
  returnsRoute,
} from './returns';
import {route} from './route';

export const sellerReturnsRoute = route({
  ...returnsRoute,
  path: '/seller/returns',
  summary: "My store's returns: those to answer by deadline, the others newest first",
  access: 'seller',
});

export const sellerReturnCountsRoute = route({
  method: 'GET',
  path: '/seller/returns/counts',
  summary: 'How many returns wait for my answer',
  access: 'seller',
  answer: z.object({toAnswer: z.int()}),
});

export const sellerReturnRoute = route({
  ...returnRoute,
  path: '/seller/returns/:id',
  summary: "One of my store's returns, with its timeline",
  access: 'seller',
});

export const approveReturnRoute = route({
  method: 'POST',
  path: '/seller/returns/:id/approve',
  summary: 'Approve a return, and book the carrier for the way back',
  access: 'seller',
  answer: returnDetailSchema,
});

export const rejectReturnRoute = route({
  ...approveReturnRoute,
  path: '/seller/returns/:id/reject',
  summary: 'Reject a return. The buyer can take it to the operator',
  body: returnReasonSchema,
});

export const receiveReturnRoute = route({
  ...approveReturnRoute,
  path: '/seller/returns/:id/receive',
  summary: 'Say that the goods are back, which makes the refund due',
  body: z.object({restock: z.boolean()}),
});

export const restockReturnRoute = route({
  ...receiveReturnRoute,
  path: '/seller/returns/:id/restock',
  summary: 'Say whether to restock goods that came back and were refunded without my word',
});

export const disputeReturnRoute = route({
  ...approveReturnRoute,
  path: '/seller/returns/:id/dispute',
  summary: 'Take what arrived to the operator',
  body: returnReasonSchema.extend({photos: returnPhotosSchema}),
});

const returnRateSchema = z.object({
  productId: idSchema,
  title: z.string(),
  image: z.string().nullable(),
  /** Units, as are `returned` and each reason's `qty`. */
  sold: z.int(),
  returned: z.int(),
  /** Of every request, granted or not, the commonest first. */
  reasons: z.array(z.object({code: z.enum(returnReasons), qty: z.int()})),
});
export type ReturnRate = z.infer<typeof returnRateSchema>;

export const returnRatesRoute = route({
  method: 'GET',
  path: '/seller/return-rates',
  summary: 'My products that buyers have asked to return, the most asked first',
  access: 'seller',
  query: pageQuerySchema,
  answer: pageOf(returnRateSchema),
});

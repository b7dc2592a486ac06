import {z} from 'zod';
import {userSchema} from './accounts';
import {idSchema, lineOfText, momentSchema, vndSchema} from './fields';
import {orderDetailSchema, orderSchema} from './orders';
import {pageOf, pageQuerySchema} from './paging';
import {paymentSchema} from './payments';
import {route} from './route';
import {storeSchema} from './stores';

const dayFiguresSchema = z.object({
  /** Placed that day and not cancelled. */
  orders: z.int(),
  /** Their goods, without shipping. */
  salesVnd: vndSchema,
  /** What the bank and the gateway reported. */
  receivedVnd: vndSchema,
  users: z.int(),
  memberships: z.int(),
  posts: z.int(),
});
export type DayFigures = z.infer<typeof dayFiguresSchema>;

const todaySchema = z.object({
  now: momentSchema,
  today: dayFiguresSchema,
  yesterday: dayFiguresSchema,
});
export type Today = z.infer<typeof todaySchema>;

export const todayRoute = route({
  method: 'GET',
  path: '/operator/today',
  summary: "Today's and yesterday's figures, by the day in Vietnam",
  access: 'operator',
  answer: todaySchema,
});

const matchSchema = z.object({kind: z.enum(['user', 'order']), id: idSchema});
export type Match = z.infer<typeof matchSchema>;

export const lookUpRoute = route({
  method: 'GET',
  path: '/operator/lookup',
  summary: 'Find a user by phone, or an order by its code or a tracking code',
  access: 'operator',
  query: z.object({q: lineOfText(1, 100)}),
  answer: z.object({match: matchSchema.nullable()}),
});

const userFileSchema = userSchema.extend({isMember: z.boolean(), store: storeSchema.nullable()});
export type UserFile = z.infer<typeof userFileSchema>;

export const userFileRoute = route({
  method: 'GET',
  path: '/operator/users/:id',
  summary: 'A user, with their store and membership',
  access: 'operator',
  answer: userFileSchema,
});

export const userOrdersRoute = route({
  method: 'GET',
  path: '/operator/users/:id/orders',
  summary: 'What a user bought, or what their store sold, newest first',
  access: 'operator',
  query: pageQuerySchema.extend({side: z.enum(['buyer', 'seller']).default('buyer')}),
  answer: pageOf(orderSchema),
});

const orderFileSchema = orderDetailSchema.extend({
  /** Empty once the account is deleted. */
  buyerPhone: z.string(),
  ownerId: idSchema,
  /** Of the whole checkout, which may hold other stores' orders. */
  payments: z.array(
    paymentSchema.pick({id: true, channel: true, amount: true, reference: true}).extend({
      status: z.enum(['open', 'paid', 'failed', 'replaced']),
      receivedVnd: vndSchema,
      createdAt: momentSchema,
    }),
  ),
});
export type OrderFile = z.infer<typeof orderFileSchema>;

export const orderFileRoute = route({
  method: 'GET',
  path: '/operator/orders/:id',
  summary: 'Any order, with its timeline, payments, refunds and returns',
  access: 'operator',
  answer: orderFileSchema,
});

import {z} from 'zod';
import {chatMessageSchema, chatThreadSchema, messageTextSchema} from './chat';
import {doneSchema, momentSchema} from './fields';
import {orderDetailSchema, orderSchema} from './orders';
import {pageOf, pageQuerySchema} from './paging';
import {route} from './route';

export const inboxTabs = ['open', 'closed'] as const;
export type InboxTab = (typeof inboxTabs)[number];

const handoffSchema = chatThreadSchema
  .pick({id: true, userId: true, mode: true, lastMessageAt: true})
  .extend({
    code: z.string(),
    displayName: z.string(),
    phone: z.string(),
    /** The user's latest words. */
    preview: z.string(),
    /** Null unless it is an operator's turn. */
    waitingSince: momentSchema.nullable(),
    /** Of the operator who answered last. */
    operatorPhone: z.string().nullable(),
    /** The last message that operators may read. */
    lastPosition: z.int(),
  });
export type Handoff = z.infer<typeof handoffSchema>;

export const handoffsRoute = route({
  method: 'GET',
  path: '/operator/chats',
  summary: 'Threads in which a person was asked for, the longest wait first',
  access: 'operator',
  query: pageQuerySchema.extend({tab: z.enum(inboxTabs).default('open')}),
  answer: pageOf(handoffSchema),
});

export const handoffHistoryRoute = route({
  method: 'GET',
  path: '/operator/chats/:id/messages',
  summary: 'A thread, newest first, up to the end of its latest handoff',
  access: 'operator',
  query: pageQuerySchema,
  answer: pageOf(chatMessageSchema).extend({thread: handoffSchema}),
});

export const handoffOrdersRoute = route({
  method: 'GET',
  path: '/operator/chats/:id/orders',
  summary: "The orders of a thread's user, newest first",
  access: 'operator',
  query: pageQuerySchema,
  answer: pageOf(orderSchema),
});

export const handoffOrderRoute = route({
  method: 'GET',
  path: '/operator/chats/:id/orders/:orderId',
  summary: 'One of those orders, as its buyer sees it',
  access: 'operator',
  answer: orderDetailSchema,
});

export const answerHandoffRoute = route({
  method: 'POST',
  path: '/operator/chats/:id/messages',
  summary: 'Answer a user who asked for a person',
  access: 'operator',
  body: z.object({text: messageTextSchema}),
  answer: doneSchema,
});

export const handBackRoute = route({
  method: 'POST',
  path: '/operator/chats/:id/hand-back',
  summary: 'Give a thread back to the assistant, unless it has grown past `position`',
  access: 'operator',
  body: z.object({position: z.int32().min(0)}),
  answer: doneSchema,
});

import {z} from 'zod';
import {type SkillName, skillNames, type Subject, subjectSchema} from '../../../models/assistant';
import {idSchema} from '../../../models/fields';
import {languages} from '../../../models/language';
import {type Reply, type SkillInput, skillInputSchema} from './skill';

/** `productId` and `orderId` are what is being discussed, which starts as the `subject`. */
const memorySchema = subjectSchema.extend({
  subject: subjectSchema.default({}),
  language: z.enum(languages).optional(),
  /** The cards of the last list, for "the second one". */
  listed: z.object({of: z.enum(['products', 'orders']), ids: z.array(idSchema)}).optional(),
  last: z
    .object({skill: z.enum(skillNames), input: skillInputSchema, asksWhich: z.boolean()})
    .optional(),
  /** The last search, for "cheaper" and "more". */
  search: skillInputSchema.optional(),
});
export type Memory = z.output<typeof memorySchema>;

export interface SkillCall {
  skill: SkillName;
  input: SkillInput;
}

export interface Turn {
  reply: Reply;
  call?: SkillCall;
}

/** A new subject starts a new conversation. */
export function recall(stored: unknown, {productId, orderId}: Subject = {}): Memory {
  const memory = memorySchema.safeParse(stored).data ?? {subject: {}};
  const isSame = productId === memory.subject.productId && orderId === memory.subject.orderId;
  return isSame || !(productId ?? orderId)
    ? memory
    : {productId, orderId, subject: {productId, orderId}, language: memory.language};
}

export function remember(memory: Memory, {reply, call}: Turn): Memory {
  const {products = [], orders = [], asksWhich = false} = reply;
  const isSearch = call?.skill === 'findProducts';
  const next = {
    ...memory,
    last: call && {...call, asksWhich},
    search: isSearch ? call.input : memory.search,
  };
  const of = orders.length > 0 ? 'orders' : 'products';
  const ids = {orders, products}[of].map(({id}) => id);
  if (ids.length === 0) {
    return next;
  }
  const only = ids.length === 1 ? ids[0] : undefined;
  const isFromList = ids.every(id => id === memory.productId || memory.listed?.ids.includes(id));
  return {
    ...next,
    productId: of === 'products' ? only : memory.subject.productId,
    orderId: of === 'orders' ? only : memory.subject.orderId,
    listed: only && isFromList && !isSearch ? memory.listed : {of, ids},
    search: isSearch || isFromList ? next.search : undefined,
  };
}

import {z} from 'zod';
import {idSchema} from './fields';
import {languages} from './language';
import {orderSchema} from './orders';
import {productSchema} from './products';

export const skillNames = [
  'trackOrder',
  'paymentStatus',
  'refundStatus',
  'returns',
  'cancelOrder',
  'findProducts',
  'compareProducts',
  'productPrice',
  'productStock',
  'productDetails',
  'shipping',
  'howToBuy',
  'waysToPay',
  'membership',
  'referral',
  'openStore',
  'authenticity',
  'privacy',
  'ranking',
] as const;
export type SkillName = (typeof skillNames)[number];

/** What the user had open when they asked. */
export const subjectSchema = z.object({
  productId: idSchema.optional(),
  orderId: idSchema.optional(),
});
export type Subject = z.infer<typeof subjectSchema>;

export const assistantAnswerSchema = z.object({
  /** Plain sentences, fit to be read aloud. */
  text: z.string(),
  /** The one that the user wrote in. */
  language: z.enum(languages),
  products: z.array(productSchema),
  orders: z.array(orderSchema),
  /** Each can be sent back as the user's next message. */
  suggestions: z.array(z.string()),
  /** A button that calls the ordinary route. The assistant itself cancels nothing. */
  confirmCancel: z.object({orderId: idSchema, code: z.string()}).nullable(),
  offerHandoff: z.boolean(),
  /** Null for a greeting, and whenever no skill could answer. */
  skill: z.enum(skillNames).nullable(),
});
export type AssistantAnswer = z.infer<typeof assistantAnswerSchema>;

import {z} from 'zod';
import type {SkillName} from '../../../../models/assistant';
import {type Skill, type SkillInput, skillInputSchema} from '../skill';
import {membership, openStore, referral} from './account';
import {howToBuy, shipping, waysToPay} from './buying';
import {compareProducts, findProducts} from './finding';
import {cancelOrder, paymentStatus, trackOrder} from './orders';
import {authenticity, privacy, ranking} from './policies';
import {productDetails, productPrice, productStock} from './product';
import {refundStatus} from './refunds';
import {returns} from './returns';

/** None of them writes anything. */
export const skills: Record<SkillName, Skill> = {
  trackOrder,
  paymentStatus,
  refundStatus,
  returns,
  cancelOrder,
  findProducts,
  compareProducts,
  productPrice,
  productStock,
  productDetails,
  shipping,
  howToBuy,
  waysToPay,
  membership,
  referral,
  openStore,
  authenticity,
  privacy,
  ranking,
};

const inputSchemas = Object.fromEntries(
  Object.entries(skills).map(([name, {takes}]) => [
    name,
    z.object(Object.fromEntries(takes.map(field => [field, skillInputSchema.shape[field]]))),
  ]),
);

/** Keeps only what the skill takes. */
export function inputSchemaOf(name: SkillName): z.ZodType<SkillInput> {
  return inputSchemas[name] as z.ZodType<SkillInput>;
}

import {z} from 'zod';
import type {ProductDetail, Variant} from '../../../../models/products';
import {
  type NewProduct,
  newProductSchema,
  type ProductChanges,
  RETURN_DAYS,
  savedTermsOf,
} from '../../../../models/sellerProducts';

export interface VariantValues {
  /** Of a variant that is already saved. */
  variantId?: string;
  label: string;
  price: number | null;
  memberPrice: number | null;
  stock: number | null;
  weightGrams: number | null;
}

/** What the product form holds, where a number may still be missing. */
export interface ProductValues extends Omit<NewProduct, 'status' | 'variants'> {
  variants: VariantValues[];
}

/** A product as the seller wants it, with stock as the counts that the form shows. */
export interface Listing extends NewProduct {
  variants: (NewProduct['variants'][number] & {id?: string})[];
}

/** A product's only variant has no name, even if it had one while there were others. */
function withoutLoneName({variants, ...terms}: ProductValues): ProductValues {
  return {
    ...terms,
    variants: variants.length > 1 ? variants : variants.map(only => ({...only, label: ''})),
  };
}

export const productFormSchema = z.preprocess(
  withoutLoneName,
  newProductSchema.omit({status: true}),
);

export function variantValues(variant?: Variant): VariantValues {
  return {
    ...(variant && {variantId: variant.id}),
    label: variant?.label ?? '',
    price: variant?.price ?? null,
    memberPrice: variant?.memberPrice ?? null,
    stock: variant?.stock ?? null,
    weightGrams: variant?.weightGrams ?? null,
  };
}

export function productValues(product?: ProductDetail): ProductValues {
  return {
    images: product?.images ?? [],
    title: product?.title ?? '',
    category: product?.category ?? '',
    description: product?.description ?? '',
    variants: product?.variants.map(variantValues) ?? [variantValues()],
    returnDays: product?.returnDays ?? RETURN_DAYS.least,
  };
}

export function isSame(one: unknown, other: unknown): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}

/** Only what the seller changed, so that whatever else happened to the product meanwhile stands. */
export function changesFrom(before: ProductDetail, {variants, ...terms}: Listing): ProductChanges {
  const asChanges = (list: Listing['variants']): ProductChanges['variants'] =>
    list.map(({id, label, price, memberPrice, weightGrams, stock}) => ({
      id,
      label,
      price,
      memberPrice,
      weightGrams,
      stockChange: stock - (before.variants.find(variant => variant.id === id)?.stock ?? 0),
    }));
  const was: Record<string, unknown> = {...before, variants: asChanges(before.variants)};
  const wanted: ProductChanges = {...terms, variants: asChanges(variants)};
  const changes: ProductChanges = Object.fromEntries(
    Object.entries(wanted).filter(([name, value]) => !isSame(value, was[name])),
  );
  return changes.variants ? {...changes, expectedVariants: savedTermsOf(before.variants)} : changes;
}

/** The product with some of its variants' stock counted anew. */
export function recounted(
  product: ProductDetail,
  counts: {id?: string; stock: number}[],
): ProductDetail {
  const variants = product.variants.map(variant => ({
    ...variant,
    stock: counts.find(({id}) => id === variant.id)?.stock ?? variant.stock,
  }));
  return {...product, variants};
}

import {z} from 'zod';
import {doneSchema, idSchema, lineOfText, paragraphs, withoutRepeats} from './fields';
import {pageOf, pageQuerySchema} from './paging';
import {reporting} from './problems';
import {
  categoryIdSchema,
  LONGEST_QUERY,
  productDetailSchema,
  productSchema,
  type Variant,
  variantSchema,
} from './products';
import {route} from './route';
import {pictureUrlSchema} from './uploads';

export const LONGEST_TITLE = 200;
export const MOST_PICTURES = 9;
export const MOST_VARIANTS = 100;
export const RETURN_DAYS = {least: 7, most: 14};
// The floor catches "150" typed for 150.000 ₫. The ceiling keeps any total a safe integer.
export const PRICE = {least: 1000, most: 1_000_000_000};
export const MOST_STOCK = 10_000_000;
export const WEIGHT = {least: 1, most: 1_000_000};

const priceSchema = z.int().min(PRICE.least).max(PRICE.most);
export const labelSchema = lineOfText(0, 60);
export const weightSchema = z.int().min(WEIGHT.least).max(WEIGHT.most);
const listedStatusSchema = z.enum(['draft', 'active']);

const variantTerms = z.object({
  label: labelSchema,
  price: priceSchema,
  memberPrice: priceSchema.nullish(),
  weightGrams: weightSchema,
});
export type VariantTerms = z.output<typeof variantTerms>;

export function memberPriceIsLower(terms: Pick<VariantTerms, 'price' | 'memberPrice'>): boolean {
  return (terms.memberPrice ?? 0) < terms.price;
}

function variantList<V extends z.ZodType<VariantTerms>>(variant: V): z.ZodArray<V> {
  return z
    .array(variant)
    .min(1)
    .max(MOST_VARIANTS)
    .superRefine(withoutRepeats('label'))
    .superRefine((variants, context) =>
      variants.forEach((terms, index) => {
        if (terms.memberPrice && !memberPriceIsLower(terms)) {
          const path = [index, 'memberPrice'];
          context.addIssue({code: 'custom', ...reporting('memberPriceNotLower', path)});
        }
        if (variants.length > 1 && terms.label === '') {
          context.addIssue({code: 'custom', ...reporting('unnamedVariant', [index, 'label'])});
        }
      }),
    );
}

const productTerms = z.object({
  title: lineOfText(1, LONGEST_TITLE),
  description: paragraphs(0, 5000),
  category: categoryIdSchema,
  images: z.array(pictureUrlSchema).max(MOST_PICTURES),
  returnDays: z.int().min(RETURN_DAYS.least).max(RETURN_DAYS.most),
  status: listedStatusSchema,
});

export const newProductSchema = productTerms.extend({
  variants: variantList(variantTerms.extend({stock: z.int().min(0).max(MOST_STOCK)})),
});
export type NewProduct = z.output<typeof newProductSchema>;

const savedTermsSchema = variantSchema.omit({productId: true, stock: true});

/** All that a seller decides about these variants but their stock, which sales change too. */
export function savedTermsOf(variants: Variant[]): z.output<typeof savedTermsSchema>[] {
  return variants.map(({id, label, price, memberPrice, weightGrams}) => ({
    id,
    label,
    price,
    memberPrice,
    weightGrams,
  }));
}

export const productChangesSchema = productTerms
  .extend({
    /** The whole list. One without an `id` is new; one left out is archived. */
    variants: variantList(
      z.strictObject({
        ...variantTerms.shape,
        id: idSchema.optional(),
        /** A difference, so that a form opened before a sale cannot undo it. */
        stockChange: z.int().min(-MOST_STOCK).max(MOST_STOCK).default(0),
      }),
    ).superRefine(withoutRepeats('id')),
    /** The variants that the seller saw. If they have changed since, nothing is saved. */
    expectedVariants: z.array(savedTermsSchema).max(MOST_VARIANTS),
  })
  .partial()
  .strict();
export type ProductChanges = z.output<typeof productChangesSchema>;

const myProductsQuerySchema = pageQuerySchema.extend({
  q: lineOfText(0, LONGEST_QUERY).default(''),
  status: listedStatusSchema.optional(),
});
export type MyProductsQuery = z.output<typeof myProductsQuerySchema>;

export const myProductsRoute = route({
  method: 'GET',
  path: '/seller/products',
  summary: 'My active and draft products, newest first',
  access: 'seller',
  query: myProductsQuerySchema,
  answer: pageOf(productSchema),
});

export const myProductRoute = route({
  method: 'GET',
  path: '/seller/products/:id',
  summary: 'One of my products, with its variants',
  access: 'seller',
  answer: productDetailSchema,
});

export const createProductRoute = route({
  method: 'POST',
  path: '/seller/products',
  summary: 'Create a product. Only an approved store can make one active',
  access: 'seller',
  body: newProductSchema,
  answer: productDetailSchema,
});

export const editProductRoute = route({
  method: 'PATCH',
  path: '/seller/products/:id',
  summary: 'Edit a product, its variants and their stock together',
  access: 'seller',
  body: productChangesSchema,
  answer: productDetailSchema,
});

export const deleteProductRoute = route({
  method: 'DELETE',
  path: '/seller/products/:id',
  summary: 'Archive a product. Orders stay whole and carts flag it',
  access: 'seller',
  answer: doneSchema,
});

export const editVariantRoute = route({
  method: 'PATCH',
  path: '/seller/variants/:id',
  summary: "Change one variant's name, prices or weight",
  access: 'seller',
  body: variantTerms.partial().strict(),
  answer: variantSchema,
});

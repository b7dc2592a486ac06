import {z} from 'zod';
import {idSchema, lineOfText, momentSchema, vndSchema} from './fields';
import {pageOf, pageQuerySchema} from './paging';
import {provinceCodeSchema} from './places';
import {ratingSchema} from './reviews';
import {route} from './route';

export const LONGEST_QUERY = 200;

export const categoryIdSchema = z.string().regex(/^[a-z-]{1,40}$/);

export const categorySchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The name of a Material Design icon. */
  icon: z.string(),
});
export type Category = z.infer<typeof categorySchema>;

export const variantSchema = z.object({
  id: idSchema,
  productId: idSchema,
  /** Empty for the one variant of a product without options. */
  label: z.string(),
  price: vndSchema,
  memberPrice: vndSchema.nullable(),
  stock: z.int(),
  weightGrams: z.int(),
});
export type Variant = z.infer<typeof variantSchema>;

export const productSchema = z.object({
  id: idSchema,
  storeId: idSchema,
  storeName: z.string(),
  province: z.string(),
  title: z.string(),
  description: z.string(),
  category: z.string(),
  images: z.array(z.string()),
  /** The lowest among its variants, as is `memberPrice`. */
  price: vndSchema,
  memberPrice: vndSchema.nullable(),
  /** The sum over its variants, as is `sold`. */
  stock: z.int(),
  sold: z.int(),
  returnDays: z.int(),
  status: z.enum(['draft', 'active', 'archived']),
  /** Null until it has a review. */
  rating: ratingSchema.nullable(),
  /** Why an operator took it off sale. It cannot be published while this is set. */
  takenDownFor: z.string().nullable(),
  createdAt: momentSchema,
});
export type Product = z.infer<typeof productSchema>;

export const productDetailSchema = productSchema.extend({variants: z.array(variantSchema)});
export type ProductDetail = z.infer<typeof productDetailSchema>;

export const productSorts = [
  'relevance',
  'newest',
  'priceAsc',
  'priceDesc',
  'bestSelling',
] as const;
export type ProductSort = (typeof productSorts)[number];

const priceBoundSchema = z.coerce.number<number>().int().min(0).optional();

export const productPageQuerySchema = pageQuerySchema.extend({
  /** Cuts longer descriptions to this many characters and an ellipsis. They are most of a page's weight. */
  excerpt: z.coerce.number<number>().int().min(1).max(1000).optional(),
});
export type ProductPageQuery = z.output<typeof productPageQuerySchema>;

export const productQuerySchema = productPageQuerySchema.extend({
  q: lineOfText(0, LONGEST_QUERY).default(''),
  /** It may carry a corrected query. */
  cursor: z
    .string()
    .max(10 * LONGEST_QUERY)
    .optional(),
  category: categoryIdSchema.optional(),
  minPrice: priceBoundSchema,
  maxPrice: priceBoundSchema,
  /** The code of the province that the goods are sent from. */
  province: provinceCodeSchema.optional(),
  storeId: idSchema.optional(),
  /** Without `q`, relevance means newest. */
  sort: z.enum(productSorts).default('relevance'),
  /** `thing` keeps the other sorts to what `q` names, without its accessories, if any is on sale. */
  match: z.enum(['all', 'thing']).optional(),
  /** Takes `q` as it is, with no correction. */
  asTyped: z.literal('true').optional(),
  /** Leaves out intimate goods, for a list that nobody asked for. It does nothing beside `q`. */
  discreet: z.literal('true').optional(),
});
export type ProductQuery = z.output<typeof productQuerySchema>;

const productPageSchema = pageOf(productSchema).extend({
  /** Present when `q` was misspelled, raw Telex or wordy, and these are the results for other words. */
  correctedQuery: z.string().optional(),
  /** Present when `match=thing` is keeping matches from this list. */
  narrowed: z.literal(true).optional(),
});
export type ProductPage = z.infer<typeof productPageSchema>;

export const categoriesRoute = route({
  method: 'GET',
  path: '/categories',
  summary: 'Categories, the most popular first',
  access: 'guest',
  query: pageQuerySchema,
  answer: pageOf(categorySchema),
});

export const productsRoute = route({
  method: 'GET',
  path: '/products',
  summary: 'Search or browse what is on sale',
  access: 'guest',
  query: productQuerySchema,
  answer: productPageSchema,
});

export const productRoute = route({
  method: 'GET',
  path: '/products/:id',
  summary: 'A product on sale, with its variants',
  access: 'guest',
  answer: productDetailSchema.extend({shareUrl: z.string()}),
});

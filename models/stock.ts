import {z} from 'zod';
import {idSchema, lineOfText, momentSchema} from './fields';
import {pageOf, pageQuerySchema} from './paging';
import {LONGEST_QUERY} from './products';
import {route} from './route';
import {MOST_STOCK} from './sellerProducts';

export const LOW_STOCK_BELOW = 5;

const stockItemSchema = z.object({
  /** The variant's. */
  id: idSchema,
  productId: idSchema,
  title: z.string(),
  label: z.string(),
  sku: z.string().nullable(),
  image: z.string().nullable(),
  /** What buyers can still order. */
  stock: z.int(),
  /** Ordered, and still on the shelf. */
  unshipped: z.int(),
});
export type StockItem = z.infer<typeof stockItemSchema>;

const stockMoveSchema = z.object({
  id: z.string(),
  change: z.int(),
  reason: z.enum([
    'listed',
    'adjusted',
    'restocked',
    'imported',
    'reserved',
    'released',
    'returned',
  ]),
  stockAfter: z.int(),
  orderId: idSchema.nullable(),
  orderCode: z.string().nullable(),
  at: momentSchema,
});
export type StockMove = z.infer<typeof stockMoveSchema>;

export const stockTabs = ['low', 'all'] as const;

const stockQuerySchema = pageQuerySchema.extend({
  tab: z.enum(stockTabs).default('all'),
  /** Words of a title, or a whole SKU. */
  q: lineOfText(0, LONGEST_QUERY).default(''),
});
export type StockQuery = z.output<typeof stockQuerySchema>;

export const stockDirections = ['in', 'out'] as const;

const restockSchema = z.object({
  direction: z.enum(stockDirections),
  qty: z.int().min(1).max(MOST_STOCK),
});
export type Restock = z.output<typeof restockSchema>;

export const stockRoute = route({
  method: 'GET',
  path: '/seller/stock',
  summary: `My variants. \`low\` lists those on sale with under ${LOW_STOCK_BELOW} left, fewest first`,
  access: 'seller',
  query: stockQuerySchema,
  answer: pageOf(stockItemSchema),
});

export const stockCountsRoute = route({
  method: 'GET',
  path: '/seller/stock/counts',
  summary: 'How many of my variants on sale are low or sold out',
  access: 'seller',
  answer: z.object({low: z.int()}),
});

export const variantStockRoute = route({
  method: 'GET',
  path: '/seller/variants/:id/stock',
  summary: "One variant's stock",
  access: 'seller',
  answer: stockItemSchema,
});

export const restockVariantRoute = route({
  method: 'POST',
  path: '/seller/variants/:id/stock',
  summary: 'Add units to a variant, or take some out',
  access: 'seller',
  body: restockSchema,
  answer: stockItemSchema,
});

export const stockMovesRoute = route({
  method: 'GET',
  path: '/seller/variants/:id/stock/moves',
  summary: "A variant's rows in the stock ledger, newest first",
  access: 'seller',
  query: pageQuerySchema,
  answer: pageOf(stockMoveSchema),
});

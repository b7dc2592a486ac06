import {z} from 'zod';
import {idSchema, lineOfText, momentSchema, signedLinkSchema, vndSchema} from './fields';
import {defaultLanguage, languages} from './language';
import {sellerOrdersRoute} from './orders';
import {pageOf, pageQuerySchema} from './paging';
import {route} from './route';

export const LONGEST_CUSTOMER_QUERY = 100;

export const customerSorts = ['spent', 'orders', 'recent'] as const;
export type CustomerSort = (typeof customerSorts)[number];

const customerSchema = z.object({
  id: idSchema,
  /** The recipient of the latest order, as are `phone` and `province`. */
  name: z.string(),
  phone: z.string(),
  province: z.string(),
  /** The name and phone of a deleted account are empty. */
  deleted: z.boolean(),
  orders: z.int(),
  spentVnd: vndSchema,
  firstOrderAt: momentSchema,
  lastOrderAt: momentSchema,
});
export type Customer = z.infer<typeof customerSchema>;

const customerQuerySchema = pageQuerySchema.extend({
  /** Part of a name, phone or province, with or without accents. */
  q: lineOfText(0, LONGEST_CUSTOMER_QUERY).default(''),
  sort: z.enum(customerSorts).default('spent'),
  who: z.enum(['all', 'repeat']).default('all'),
});
export type CustomerQuery = z.output<typeof customerQuerySchema>;

const tallySchema = z.object({
  customers: z.int(),
  repeatBuyers: z.int(),
  orders: z.int(),
  spentVnd: vndSchema,
});
export type CustomerTally = z.infer<typeof tallySchema>;

const customerSummarySchema = tallySchema.extend({
  /** The one with the most customers first. */
  provinces: z.array(tallySchema.extend({code: z.string(), name: z.string()})),
});
export type CustomerSummary = z.infer<typeof customerSummarySchema>;

export const customersRoute = route({
  method: 'GET',
  path: '/seller/customers',
  summary: 'Those who have bought from my store',
  access: 'seller',
  query: customerQuerySchema,
  answer: pageOf(customerSchema),
});

export const customerSummaryRoute = route({
  method: 'GET',
  path: '/seller/customers/summary',
  summary: "My store's customers in all, and by province",
  access: 'seller',
  answer: customerSummarySchema,
});

export const customerRoute = route({
  method: 'GET',
  path: '/seller/customers/:id',
  summary: "One of my store's customers",
  access: 'seller',
  answer: customerSchema,
});

export const customerOrdersRoute = route({
  ...sellerOrdersRoute,
  path: '/seller/customers/:id/orders',
  summary: "A customer's orders with my store, newest first, cancelled ones too",
  query: pageQuerySchema,
});

export const customerSheetLinkRoute = route({
  method: 'POST',
  path: '/seller/customers/export',
  summary: 'A short-lived link to my customers as CSV',
  access: 'seller',
  answer: z.object({url: z.string()}),
});

export const customerSheetRoute = route({
  method: 'GET',
  path: '/stores/:id/customers.csv',
  summary: "A store's customers, behind the signature in their link",
  access: 'guest',
  query: signedLinkSchema.extend({lang: z.enum(languages).default(defaultLanguage)}),
  answer: z.unknown(),
  download: 'text/csv',
});

import {z} from 'zod';
import {productQuerySchema} from './products';
import {route} from './route';
import {factorySchema} from './stores';

const searchHintsSchema = z.object({
  /** Each of them finds something. */
  completions: z.array(z.string()),
  factories: z.array(factorySchema.pick({id: true, name: true, logoUrl: true, province: true})),
});
export type SearchHints = z.infer<typeof searchHintsSchema>;

export const searchHintsRoute = route({
  method: 'GET',
  path: '/search/hints',
  summary: 'Ways to finish a query, and the factories that it names',
  access: 'guest',
  query: productQuerySchema.pick({q: true}),
  answer: searchHintsSchema,
});

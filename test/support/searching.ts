import {type Product, productsRoute} from '../../models/products';
import type {Args, Client} from './Client';

type Query = Args<typeof productsRoute>;

/** Every product of a list, page after page. */
export async function allPages(client: Client, query: Query) {
  const products: Product[] = [];
  let cursor: string | undefined;
  do {
    const page = await client.call(productsRoute, {...query, cursor});
    products.push(...page.items);
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return products;
}

export async function titlesFound(client: Client, q: string, query: Query = {}) {
  return (await allPages(client, {q, ...query})).map(product => product.title);
}

import {randomUUID} from 'node:crypto';
import type {User} from '../../../../models/accounts';
import {sumOf} from '../../../../models/money';
import type {ProductDetail} from '../../../../models/products';
import {found, Refusal} from '../../../../models/refusals';
import {
  createProductRoute,
  deleteProductRoute,
  editProductRoute,
  myProductRoute,
  myProductsRoute,
  type ProductChanges,
  savedTermsOf,
} from '../../../../models/sellerProducts';
import {isSame} from '../../../../src/screens/seller/products/listing';
import type {MemoryServer} from '../MemoryServer';
import {page} from '../tables';
import {addProduct} from './catalogue';
import {storeOf} from './stores';

function variantsAfter(product: ProductDetail, {variants}: ProductChanges) {
  return variants?.map(({id = randomUUID(), memberPrice = null, stockChange, ...terms}, at) => {
    const stock = product.variants.find(variant => variant.id === id)?.stock ?? 0;
    if (stock + stockChange < 0) {
      throw new Refusal('stock_below_zero', {
        fields: {[`variants.${at}.stockChange`]: {code: 'onlyLeft', values: {stock}}},
      });
    }
    return {...terms, id, productId: product.id, memberPrice, stock: stock + stockChange};
  });
}

export function serveSellerProducts(server: MemoryServer) {
  const mine = (user: User) =>
    server.db.products.filter(
      ({storeId, status}) => storeId === storeOf(server, user).id && status !== 'archived',
    );
  const one = (user: User, id: string) => found(mine(user).find(product => product.id === id));

  server.on(myProductsRoute, ({user, query}) => {
    const matches = mine(user)
      .filter(({title, status}) => title.includes(query.q) && status === (query.status ?? status))
      .map(product => ({...product, stock: sumOf(product.variants, ({stock}) => stock)}));
    return page(matches, query);
  });
  server.on(myProductRoute, ({user, params}) => one(user, params.id));
  server.on(createProductRoute, ({user, body}) => {
    const variants = body.variants.map(terms => ({
      ...terms,
      memberPrice: terms.memberPrice ?? null,
    }));
    return addProduct(server, storeOf(server, user), {...body, variants});
  });
  server.on(editProductRoute, ({user, params, body}) => {
    const product = one(user, params.id);
    const {expectedVariants, ...changes} = body;
    const saved = savedTermsOf(product.variants);
    if (changes.variants && !isSame(expectedVariants ?? saved, saved)) {
      throw new Refusal('variants_changed');
    }
    return Object.assign(product, changes, {
      variants: variantsAfter(product, body) ?? product.variants,
    });
  });
  server.on(deleteProductRoute, ({user, params}) => {
    one(user, params.id).status = 'archived';
    return {};
  });
}

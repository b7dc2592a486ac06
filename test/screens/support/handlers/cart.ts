import type {User} from '../../../../models/accounts';
import {
  addToCartRoute,
  cartOf,
  cartRoute,
  type Line,
  setCartItemRoute,
} from '../../../../models/cart';
import {isMember, unitPriceOf} from '../../../../models/pricing';
import type {Variant} from '../../../../models/products';
import {Refusal} from '../../../../models/refusals';
import type {MemoryServer} from '../MemoryServer';

/** Lines at today's prices, by store. */
export function priceLines({db}: MemoryServer, user: User, lines: Line[]) {
  const all = lines.map(({variantId, qty}) => {
    const product = db.products.find(({variants}) => variants.some(({id}) => id === variantId))!;
    const variant = product.variants.find(({id}) => id === variantId)!;
    const withdrawn = product.status !== 'active';
    const unitPrice = unitPriceOf(variant, isMember(user, new Date()));
    const soldOut = withdrawn || variant.stock === 0;
    return {...product, ...variant, variantId, qty, image: null, unitPrice, withdrawn, soldOut};
  });
  return db.stores
    .map(({id, name, pickup}) => ({
      storeId: id,
      storeName: name,
      storePhone: pickup.phone,
      province: pickup.province,
      items: all.filter(item => item.storeId === id),
    }))
    .filter(store => store.items.length > 0);
}

export function checkStock({db}: MemoryServer, {variantId, qty}: Line, field: string) {
  const {stock} = variantOf(db, variantId);
  if (qty > stock) {
    throw new Refusal('out_of_stock', {fields: {[field]: {code: 'onlyLeft', values: {stock}}}});
  }
}

export function variantOf(db: MemoryServer['db'], variantId: string) {
  return db.products.flatMap(product => product.variants).find(({id}) => id === variantId)!;
}

export function putInCart({db}: MemoryServer, user: User, variant: Variant, qty = 1) {
  db.cartLines.push({userId: user.id, variantId: variant.id, qty});
}

export function serveCart(server: MemoryServer) {
  const {db} = server;
  const linesOf = (user: User) => db.cartLines.filter(line => line.userId === user.id);
  const read = (user: User) => cartOf(priceLines(server, user, linesOf(user)));

  function change(user: User, variantId: string, qtyAfter: (held: number) => number) {
    const line = linesOf(user).find(held => held.variantId === variantId);
    const qty = qtyAfter(line?.qty ?? 0);
    if (qty > (line?.qty ?? 0)) {
      checkStock(server, {variantId, qty}, 'qty');
    }
    if (line) {
      line.qty = qty;
    } else {
      putInCart(server, user, variantOf(db, variantId), qty);
    }
    db.cartLines = db.cartLines.filter(kept => kept.qty > 0);
    return read(user);
  }

  server.on(cartRoute, ({user}) => read(user));
  server.on(addToCartRoute, ({user, body}) =>
    change(user, body.variantId, held => held + body.qty),
  );
  server.on(setCartItemRoute, ({user, params, body}) =>
    change(user, params.variantId, () => body.qty),
  );
}

import type {NewProduct} from '../../../models/sellerProducts';
import type {Transaction} from '../../platform/database';
import {newId} from '../../platform/ids';
import {type ProductRecord, putProducts, putVariants} from '../../records/products';
import {openStock} from '../../records/stock';

export type ProductToAdd = ProductRecord & Pick<NewProduct, 'variants'>;

/** Takes the same few statements for one product or thousands. */
export function addProducts(tx: Transaction, products: ProductToAdd[]): void {
  const variants = products.flatMap(({id: productId, variants: own}) =>
    own.map((variant, position) => ({...variant, id: newId(), productId, position})),
  );
  putProducts(tx, products);
  putVariants(tx, variants);
  openStock(
    tx,
    variants.map(({id, stock}) => ({variantId: id, change: stock})),
  );
}

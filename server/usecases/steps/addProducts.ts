import type {NewProduct} from '../../../models/sellerProducts';
import type {Transaction} from '../../platform/database';
import {newId} from '../../platform/ids';
import {type ProductRecord, putProducts, putVariants} from '../../records/products';
import {indexProducts} from '../../records/searchEntries';
import {openStock} from '../../records/stock';

export interface ProductToAdd extends ProductRecord, Pick<NewProduct, 'variants'> {
  /** Sales that it is ranked by from the start, in a catalogue that has a history. */
  sold?: number;
}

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
  indexProducts(tx, products);
}

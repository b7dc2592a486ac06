import {categoriesRoute, productRoute, productsRoute} from '../../../models/products';
import {searchHintsRoute} from '../../../models/searchHints';
import * as selling from '../../../models/sellerProducts';
import * as stores from '../../../models/stores';
import * as suggestions from '../../../models/suggestions';
import {pictureRoute, uploadRoute} from '../../../models/uploads';
import {photoFile, productInput, storeInput} from '../../support/samples';
import {ownedSample, sample, type Scene} from './scene';

const theProduct = ({product}: Scene) => ({id: product.id});

export const catalogueSamples = [
  sample(uploadRoute, async () => ({file: await photoFile()})),
  sample(pictureRoute, ({product}) => ({id: product.images[0].split('/').at(-1)})),
  sample(stores.openStoreRoute, () => storeInput({about: 'Gốm vẽ tay'})),
  sample(stores.factoryRoute, ({seller}) => ({id: seller.store.id})),
  sample(stores.myStoreRoute),
  sample(stores.editStoreRoute, ({product}) => storeInput({logoUrl: product.images[0]})),
  sample(categoriesRoute),
  sample(productsRoute),
  sample(productRoute, theProduct),
  sample(searchHintsRoute, () => ({q: 'ấm tr'})),
  sample(suggestions.suggestionsRoute),
  sample(suggestions.similarProductsRoute, theProduct),
  sample(suggestions.historyChoicesRoute),
  sample(suggestions.chooseHistoryRoute, () => ({personal: true, views: true})),
  sample(suggestions.noteViewRoute, theProduct),
  sample(suggestions.clearHistoryRoute),
  sample(selling.myProductsRoute),
  sample(selling.createProductRoute, ({product}) => productInput({images: product.images})),
  ownedSample(selling.myProductRoute, theProduct),
  ownedSample(selling.editProductRoute, ({product: {id, variants}}) => ({
    id,
    title: 'Tên mới',
    variants: [{id: variants[0].id, label: '', price: 90_000, weightGrams: 200, stockChange: 1}],
  })),
  ownedSample(selling.deleteProductRoute, theProduct),
  ownedSample(selling.editVariantRoute, ({product}) => ({id: product.variants[0].id, price: 9000})),
];

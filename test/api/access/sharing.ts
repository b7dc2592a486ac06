import * as sharing from '../../../models/sharing';
import {sample} from './scene';

export const sharingSamples = [
  sample(sharing.productPageRoute, ({product}) => ({id: product.id})),
  sample(sharing.storePageRoute, ({product}) => ({id: product.storeId})),
  sample(sharing.previewRoute, ({product}) => ({id: product.images[0].split('/').at(-1)})),
  sample(sharing.coverRoute),
  sample(sharing.androidLinksRoute),
  sample(sharing.appleLinksRoute),
];

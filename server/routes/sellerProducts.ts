import {
  createProductRoute,
  deleteProductRoute,
  editProductRoute,
  editVariantRoute,
  myProductRoute,
  myProductsRoute,
} from '../../models/sellerProducts';
import {createProduct} from '../usecases/products/createProduct';
import {deleteProduct} from '../usecases/products/deleteProduct';
import {editProduct} from '../usecases/products/editProduct';
import {editVariant} from '../usecases/products/editVariant';
import {listMyProducts} from '../usecases/products/listMyProducts';
import {readMyProduct} from '../usecases/products/readMyProduct';
import {serve} from './endpoint';

export const sellerProductEndpoints = [
  serve(myProductsRoute, ({context, caller, query}) => listMyProducts(context, caller, query)),
  serve(myProductRoute, ({context, caller, params}) =>
    readMyProduct(context, context.database, caller, params.id),
  ),
  serve(createProductRoute, ({context, caller, body}) => createProduct(context, caller, body)),
  serve(editProductRoute, ({context, caller, params, body}) =>
    editProduct(context, caller, params.id, body),
  ),
  serve(deleteProductRoute, ({context, caller, params}) =>
    deleteProduct(context, caller, params.id),
  ),
  serve(editVariantRoute, ({context, caller, params, body}) =>
    editVariant(context, caller, params.id, body),
  ),
];

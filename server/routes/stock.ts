import {
  restockVariantRoute,
  stockCountsRoute,
  stockMovesRoute,
  stockRoute,
  variantStockRoute,
} from '../../models/stock';
import {countLowStock} from '../records/stockViews';
import {listStock, listStockMoves, readVariantStock} from '../usecases/stock/readStock';
import {restockVariant} from '../usecases/stock/restockVariant';
import {serve} from './endpoint';

export const stockEndpoints = [
  serve(stockRoute, ({context, caller, query}) => listStock(context, caller, query)),
  serve(stockCountsRoute, async ({context, caller}) => ({
    low: await countLowStock(context.database, caller.storeId),
  })),
  serve(variantStockRoute, ({context, caller, params}) =>
    readVariantStock(context, context.database, caller, params.id),
  ),
  serve(restockVariantRoute, ({context, caller, params, body}) =>
    restockVariant(context, caller, params.id, body),
  ),
  serve(stockMovesRoute, ({context, caller, params, query}) =>
    listStockMoves(context, caller, params.id, query),
  ),
];

import {categoriesRoute, productRoute, productsRoute} from '../../models/products';
import {found} from '../../models/refusals';
import {searchHintsRoute} from '../../models/searchHints';
import {productLink} from '../../models/sharing';
import {mapPage, pageOfAll} from '../platform/cursors';
import {Written} from '../platform/Written';
import {readCategories} from '../records/categories';
import {findProductOnSale} from '../records/productViews';
import {hintAtSearch} from '../usecases/catalogue/hintAtSearch';
import {searchProducts} from '../usecases/catalogue/searchProducts';
import {showProduct} from '../usecases/steps/showProducts';
import {browseDiscreetly} from '../usecases/suggestions/browseDiscreetly';
import {serve} from './endpoint';

export const catalogueEndpoints = [
  serve(categoriesRoute, async ({context, query}) =>
    mapPage(pageOfAll(await readCategories(context.database), query), category => ({
      id: category.id,
      name: category[context.language],
      icon: category.icon,
    })),
  ),
  serve(productsRoute, async ({context, query}) => {
    const list = query.discreet && !query.q ? browseDiscreetly : searchProducts;
    return Written.page(await list(context, query));
  }),
  serve(searchHintsRoute, ({context, query}) => hintAtSearch(context, query.q)),
  serve(productRoute, async ({context, params}) => ({
    ...showProduct(context, found(await findProductOnSale(context.database.lookUps, params.id))),
    shareUrl: productLink(context.publicUrl, params.id),
  })),
];

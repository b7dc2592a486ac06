import {addToCartRoute, cartRoute, setCartItemRoute} from '../../models/cart';
import {checkoutRoute, placeOrderRoute, quoteRoute} from '../../models/checkout';
import {changeCart} from '../usecases/cart/changeCart';
import {readCart} from '../usecases/cart/readCart';
import {placeOrders} from '../usecases/checkout/placeOrders';
import {quoteBasket} from '../usecases/checkout/quoteBasket';
import {readCheckout} from '../usecases/checkout/readCheckout';
import {serve} from './endpoint';

export const checkoutEndpoints = [
  serve(cartRoute, ({context, caller}) => readCart(context, context.database.lookUps, caller)),
  serve(addToCartRoute, ({context, caller, body}) =>
    changeCart(context, caller, body.variantId, held => held + body.qty),
  ),
  serve(setCartItemRoute, ({context, caller, params, body}) =>
    changeCart(context, caller, params.variantId, () => body.qty),
  ),
  serve(quoteRoute, ({context, caller, body}) => quoteBasket(context, caller, body)),
  serve(placeOrderRoute, ({context, caller, body}) => placeOrders(context, caller, body)),
  serve(checkoutRoute, ({context, caller, params}) => readCheckout(context, caller, params.id)),
];

import {addToCartRoute, cartRoute, setCartItemRoute} from '../../../models/cart';
import * as checkout from '../../../models/checkout';
import * as orders from '../../../models/orders';
import {lineOf} from '../../support/people';
import {ownedSample, sample, type Scene} from './scene';

const theOrder = ({order}: Scene) => ({id: order.id});
const toTheAddress = ({buyer, product}: Scene) => buyer.checkoutOf([lineOf(product)]);

export const orderSamples = [
  sample(cartRoute),
  sample(addToCartRoute, ({product}) => lineOf(product)),
  sample(setCartItemRoute, ({product}) => lineOf(product)),
  sample(checkout.paymentMethodsRoute),
  ownedSample(checkout.quoteRoute, toTheAddress),
  ownedSample(checkout.placeOrderRoute, toTheAddress),
  ownedSample(checkout.checkoutRoute, ({order}) => ({id: order.checkoutId})),
  sample(orders.ordersRoute),
  sample(orders.orderCountsRoute),
  ownedSample(orders.orderRoute, theOrder),
  ownedSample(orders.cancelOrderRoute, theOrder),
  ownedSample(orders.confirmReceiptRoute, async ({market, seller, order}) => ({
    id: (await market.deliver(seller, order)).id,
  })),
  sample(orders.sellerOrdersRoute),
  sample(orders.sellerOrderCountsRoute),
  ownedSample(orders.sellerOrderRoute, theOrder),
  ownedSample(orders.acceptOrderRoute, theOrder),
  ownedSample(orders.declineOrderRoute, ({order}) => ({id: order.id, reason: 'Hết men'})),
];

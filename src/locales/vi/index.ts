import {auth} from './auth';
import {membership, referrals} from './membership';
import {navigation} from './navigation';
import {policies} from './policies';
import {profile} from './profile';
import {security} from './security';
import {notifications} from './notifications';
import {support} from './support';
import {orders} from './orders';
import {addresses} from './addresses';
import {photos} from './photos';
import {stock} from './stock';
import {store} from './store';
import {sellerProducts} from './sellerProducts';
import {productForm} from './productForm';
import {returnForm} from './returnForm';
import {counter} from './counter';
import {returns} from './returns';
import {sellerReturns} from './sellerReturns';
import {sellerOrders} from './sellerOrders';
import {catalogue} from './catalogue';
import {suggestions} from './suggestions';
import {cart} from './cart';
import {checkout} from './checkout';
import {pay, refunds} from './pay';
import {bankAccount} from './bankAccount';
import {ads} from './ads';
import {customers, overview} from './sales';
import {payouts} from './payouts';
import {reviews} from './reviews';
import {origin} from './origin';
import {reports} from './reports';
import {imports} from './imports';
import {learn} from './learn';
import {goLive, live} from './live';
import {community, supportRequests} from './community';
import {common} from './common';

export const vi = {
  auth,
  membership,
  referrals,
  navigation,
  policies,
  profile,
  security,
  notifications,
  support,
  orders,
  addresses,
  photos,
  store,
  sellerProducts,
  productForm,
  imports,
  stock,
  sellerOrders,
  counter,
  returns,
  returnForm,
  sellerReturns,
  catalogue,
  suggestions,
  cart,
  checkout,
  pay,
  refunds,
  bankAccount,
  overview,
  customers,
  ads,
  payouts,
  reviews,
  origin,
  reports,
  learn,
  live,
  goLive,
  community,
  supportRequests,
  common,
};

import type {vi} from '../vi';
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
import {store} from './store';
import {sellerProducts} from './sellerProducts';
import {productForm} from './productForm';
import {returnForm} from './returnForm';
import {returns} from './returns';
import {sellerReturns} from './sellerReturns';
import {sellerOrders} from './sellerOrders';
import {catalogue} from './catalogue';
import {cart} from './cart';
import {checkout} from './checkout';
import {pay, refunds} from './pay';
import {bankAccount} from './bankAccount';
import {payouts} from './payouts';
import {reviews} from './reviews';
import {origin} from './origin';
import {reports} from './reports';
import {learn} from './learn';
import {community, supportRequests} from './community';
import {common} from './common';

export const en: typeof vi = {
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
  sellerOrders,
  returns,
  returnForm,
  sellerReturns,
  catalogue,
  cart,
  checkout,
  pay,
  refunds,
  bankAccount,
  payouts,
  reviews,
  origin,
  reports,
  learn,
  community,
  supportRequests,
  common,
};

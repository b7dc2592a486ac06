import type {vi} from '../vi';
import {auth} from './auth';
import {navigation} from './navigation';
import {policies} from './policies';
import {profile} from './profile';
import {notifications} from './notifications';
import {orders} from './orders';
import {addresses} from './addresses';
import {photos} from './photos';
import {store} from './store';
import {sellerProducts} from './sellerProducts';
import {productForm} from './productForm';
import {sellerOrders} from './sellerOrders';
import {catalogue} from './catalogue';
import {cart} from './cart';
import {checkout} from './checkout';
import {bankAccount} from './bankAccount';
import {common} from './common';

export const en: typeof vi = {
  auth,
  navigation,
  policies,
  profile,
  notifications,
  orders,
  addresses,
  photos,
  store,
  sellerProducts,
  productForm,
  sellerOrders,
  catalogue,
  cart,
  checkout,
  bankAccount,
  common,
};

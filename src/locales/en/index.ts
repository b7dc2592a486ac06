import type {vi} from '../vi';
import {auth} from './auth';
import {navigation} from './navigation';
import {policies} from './policies';
import {profile} from './profile';
import {orders} from './orders';
import {addresses} from './addresses';
import {photos} from './photos';
import {common} from './common';

export const en: typeof vi = {
  auth,
  navigation,
  policies,
  profile,
  orders,
  addresses,
  photos,
  common,
};

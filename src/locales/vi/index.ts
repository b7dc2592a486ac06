import {auth} from './auth';
import {navigation} from './navigation';
import {policies} from './policies';
import {profile} from './profile';
import {common} from './common';

export const vi = {
  auth,
  navigation,
  policies,
  profile,
  common,
};

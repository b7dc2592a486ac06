import {checkOriginAsUserRoute, checkOriginRoute} from '../../models/origin';
import {api} from '.';
import {query} from './endpoints';

export const {useOriginAsGuestQuery, useOriginAsUserQuery} = api.injectEndpoints({
  endpoints: build => ({
    originAsGuest: query(build, checkOriginRoute),
    originAsUser: query(build, checkOriginAsUserRoute),
  }),
});

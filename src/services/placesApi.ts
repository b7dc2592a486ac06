import {
  addAddressRoute,
  addressesRoute,
  deleteAddressRoute,
  editAddressRoute,
  provincesRoute,
  wardsRoute,
} from '../../models/places';
import {api} from '.';
import {mutation, pagedQuery, query} from './endpoints';

export const {
  useProvincesQuery,
  useWardsInfiniteQuery,
  useAddressesQuery,
  useAddAddressMutation,
  useEditAddressMutation,
  useDeleteAddressMutation,
} = api.injectEndpoints({
  endpoints: build => ({
    provinces: query(build, provincesRoute),
    wards: pagedQuery(build, wardsRoute),
    addresses: query(build, addressesRoute, {providesTags: ['Address']}),
    addAddress: mutation(build, addAddressRoute, {invalidatesTags: ['Address']}),
    editAddress: mutation(build, editAddressRoute, {invalidatesTags: ['Address', 'Quote']}),
    deleteAddress: mutation(build, deleteAddressRoute, {invalidatesTags: ['Address']}),
  }),
});

import {
  addAddressRoute,
  addressesRoute,
  deleteAddressRoute,
  editAddressRoute,
  provincesRoute,
  wardsRoute,
} from '../../models/places';
import {pageOfAll} from '../platform/cursors';
import {readAddresses} from '../records/addresses';
import {deleteAddress} from '../usecases/places/deleteAddress';
import {findProvinces, findWards} from '../usecases/places/findAreas';
import {saveAddress} from '../usecases/places/saveAddress';
import {serve} from './endpoint';

export const placeEndpoints = [
  serve(provincesRoute, ({query}) => findProvinces(query)),
  serve(wardsRoute, ({params, query}) => findWards(params.code, query)),
  serve(addressesRoute, async ({context, caller, query}) =>
    pageOfAll(await readAddresses(context.database, caller.id), query),
  ),
  serve(addAddressRoute, ({context, caller, body}) => saveAddress(context, caller, body)),
  serve(editAddressRoute, ({context, caller, params, body}) =>
    saveAddress(context, caller, body, params.id),
  ),
  serve(deleteAddressRoute, ({context, caller, params}) =>
    deleteAddress(context, caller, params.id),
  ),
];

import {editStoreRoute, factoryRoute, myStoreRoute, openStoreRoute} from '../../models/stores';
import {editStore} from '../usecases/stores/editStore';
import {openStore} from '../usecases/stores/openStore';
import {readFactory, readStore} from '../usecases/stores/readStore';
import {serve} from './endpoint';

export const storeEndpoints = [
  serve(openStoreRoute, ({context, caller, body}) => openStore(context, caller, body)),
  serve(factoryRoute, ({context, params}) => readFactory(context, params.id)),
  serve(myStoreRoute, ({context, caller}) => readStore(context, caller.storeId)),
  serve(editStoreRoute, ({context, caller, body}) => editStore(context, caller, body)),
];

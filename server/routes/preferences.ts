import {preferencesRoute, preferPaymentRoute, switchNoticesRoute} from '../../models/preferences';
import {readPreferences, switchNotices} from '../records/preferences';
import {setPaymentMethod} from '../records/users';
import {serve} from './endpoint';

export const preferenceEndpoints = [
  serve(preferencesRoute, ({context, caller}) => readPreferences(context.database, caller.id)),
  serve(preferPaymentRoute, ({context, caller, body}) =>
    context.transaction(tx => {
      setPaymentMethod(tx, caller.id, body.paymentMethod);
      return readPreferences(tx, caller.id);
    }),
  ),
  serve(switchNoticesRoute, ({context, caller, body}) =>
    context.transaction(tx => {
      switchNotices(tx, caller.id, body);
      return readPreferences(tx, caller.id);
    }),
  ),
];

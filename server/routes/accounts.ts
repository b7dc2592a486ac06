import {
  confirmEmailRoute,
  editMeRoute,
  meRoute,
  refreshRoute,
  removeEmailRoute,
  requestCodeRoute,
  requestEmailCodeRoute,
  signOutRoute,
  verifyCodeRoute,
} from '../../models/accounts';
import {setEmail, updateProfile} from '../records/users';
import {confirmEmail, requestEmailCode} from '../usecases/accounts/confirmEmail';
import {refreshSession} from '../usecases/accounts/refreshSession';
import {requestCode, verifyCode} from '../usecases/accounts/signInByCode';
import {signOut} from '../usecases/accounts/signOut';
import {serve} from './endpoint';

export const accountEndpoints = [
  serve(requestCodeRoute, ({context, body, client}) => requestCode(context, body.phone, client())),
  serve(verifyCodeRoute, ({context, body}) => verifyCode(context, body)),
  serve(refreshRoute, ({context, body}) => refreshSession(context, body.refreshToken)),
  serve(signOutRoute, ({context, body}) => signOut(context, body.refreshToken)),
  serve(meRoute, ({caller}) => caller),
  serve(editMeRoute, ({context, caller, body}) =>
    context.transaction(tx => updateProfile(tx, caller.id, body)),
  ),
  serve(requestEmailCodeRoute, ({context, caller, body, client}) =>
    requestEmailCode(context, caller, body.email, client()),
  ),
  serve(confirmEmailRoute, ({context, caller, body}) =>
    confirmEmail(context, caller, body.email, body.code),
  ),
  serve(removeEmailRoute, ({context, caller}) =>
    context.transaction(tx => setEmail(tx, caller.id, null)),
  ),
];

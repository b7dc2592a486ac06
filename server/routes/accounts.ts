import {
  editMeRoute,
  meRoute,
  refreshRoute,
  requestCodeRoute,
  signOutRoute,
  verifyCodeRoute,
} from '../../models/accounts';
import {updateProfile} from '../records/users';
import {refreshSession} from '../usecases/accounts/refreshSession';
import {requestCode} from '../usecases/accounts/requestCode';
import {signOut} from '../usecases/accounts/signOut';
import {verifyCode} from '../usecases/accounts/verifyCode';
import {serve} from './endpoint';

export const accountEndpoints = [
  serve(requestCodeRoute, ({context, body, client}) => requestCode(context, body.phone, client())),
  serve(verifyCodeRoute, ({context, body}) => verifyCode(context, body.phone, body.code)),
  serve(refreshRoute, ({context, body}) => refreshSession(context, body.refreshToken)),
  serve(signOutRoute, ({context, body}) => signOut(context, body.refreshToken)),
  serve(meRoute, ({caller}) => caller),
  serve(editMeRoute, ({context, caller, body}) =>
    context.transaction(tx => updateProfile(tx, caller.id, body)),
  ),
];

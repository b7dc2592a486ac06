import {
  finishProviderSignInRoute,
  identitiesRoute,
  providerReturnRoute,
  startProviderSignInRoute,
  unlinkIdentityRoute,
} from '../../models/identities';
import {found} from '../../models/refusals';
import {
  deleteAccountRoute,
  deletionObstaclesRoute,
  devicesRoute,
  exportLinkRoute,
  exportRoute,
  requestDeletionCodeRoute,
  signOutDeviceRoute,
  signOutOthersRoute,
} from '../../models/security';
import {newestFirst} from '../platform/cursors';
import {deleteIdentity, readIdentities} from '../records/identities';
import {readObstacles} from '../records/personalData/openBusiness';
import {deleteAccount, requestDeletionCode} from '../usecases/accounts/deleteAccount';
import {listDevices, signOutDevice, signOutOthers} from '../usecases/accounts/devices';
import {exportData, linkToExport} from '../usecases/accounts/exportData';
import {
  finishProviderSignIn,
  handBackToApp,
  startProviderSignIn,
} from '../usecases/accounts/signInByProvider';
import {serve} from './endpoint';

export const securityEndpoints = [
  serve(devicesRoute, ({context, caller, query, sessionId}) =>
    listDevices(context, caller.id, sessionId(), query),
  ),
  serve(signOutDeviceRoute, ({context, caller, params}) =>
    signOutDevice(context, caller.id, params.id),
  ),
  serve(signOutOthersRoute, ({context, caller, sessionId}) =>
    signOutOthers(context, caller.id, sessionId()),
  ),

  serve(exportLinkRoute, ({context, caller, sessionId}) =>
    linkToExport(context, caller.id, sessionId()),
  ),
  serve(exportRoute, ({context, params, query}) => exportData(context, params.id, query)),
  serve(deletionObstaclesRoute, async ({context: {database, clock}, caller}) => ({
    obstacles: await readObstacles(database, clock.now(), caller.id),
  })),
  serve(requestDeletionCodeRoute, ({context, caller, client}) =>
    requestDeletionCode(context, caller, client()),
  ),
  serve(deleteAccountRoute, ({context, caller, body}) => deleteAccount(context, caller, body.code)),

  serve(startProviderSignInRoute, ({context}) => startProviderSignIn(context)),
  serve(providerReturnRoute, ({context, query}) => handBackToApp(context, query)),
  serve(finishProviderSignInRoute, ({context, body}) => finishProviderSignIn(context, body)),
  serve(identitiesRoute, ({context, caller, query}) =>
    newestFirst(query, (before, take) => readIdentities(context.database, caller.id, before, take)),
  ),
  serve(unlinkIdentityRoute, ({context, caller, params}) =>
    context.transaction(async tx => {
      found(await deleteIdentity(tx, caller.id, params.id));
      return {};
    }),
  ),
];

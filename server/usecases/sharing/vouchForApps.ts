import {invitationPageRoute} from '../../../models/referrals';
import {found} from '../../../models/refusals';
import {productPageRoute, storePageRoute} from '../../../models/sharing';
import type {Context} from '../context';

export function vouchForAndroid({appLinks}: Context): unknown {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: appLinks.appId,
        sha256_cert_fingerprints: found(appLinks.androidCertificates),
      },
    },
  ];
}

/** Only shared links: labels, exports and payment pages must stay in the browser. */
export function vouchForApple({appLinks, publicUrl}: Context): unknown {
  const components = [productPageRoute, storePageRoute, invitationPageRoute].map(({path}) => ({
    '/': new URL(publicUrl + path.replace(':id', '*')).pathname,
  }));
  const appIDs = [`${found(appLinks.appleTeamId)}.${appLinks.appId}`];
  return {applinks: {details: [{appIDs, components}]}};
}

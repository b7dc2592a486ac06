import {type StartUpStep, startUpSteps} from '../../../models/startUp';
import {findStaffedHours} from '../../records/staffedHours';
import {readFirsts} from '../../records/startUpViews';
import type {AppLinks, Context} from '../context';
import {hasBankWebhook} from '../payments/paymentMethods';
import {canQuote} from '../shipping/quoteParcel';

/** An app that is on one platform only needs nothing for the other. */
function opensEveryApp(links: AppLinks): boolean {
  const {androidCertificates: android, appleTeamId: apple, playStoreUrl, appStoreUrl} = links;
  return Boolean((android ?? apple) && (android ?? !playStoreUrl) && (apple ?? !appStoreUrl));
}

export async function readStartUp(context: Context): Promise<{unset: StartUpStep[]}> {
  const {database, publicUrl, operatorAccount, appLinks} = context;
  const hours = await findStaffedHours(database);
  const isSet: Record<StartUpStep, boolean> = {
    https: publicUrl.startsWith('https:'),
    shipping: await canQuote(context),
    bankAccount: operatorAccount !== undefined,
    transfers: hasBankWebhook(context) || Boolean(hours?.week.some(Boolean)),
    appStores: (appLinks.playStoreUrl ?? appLinks.appStoreUrl) !== undefined,
    appLinks: opensEveryApp(appLinks),
    ...(await readFirsts(database)),
  };
  return {unset: startUpSteps.filter(step => !isSet[step])};
}

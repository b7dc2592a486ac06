import {aboutRoute, healthRoute, openApiRoute} from '../../models/system';
import {sql} from '../platform/database';
import {accountEndpoints} from './accounts';
import {adEndpoints} from './ads';
import {catalogueEndpoints} from './catalogue';
import {checkoutEndpoints} from './checkout';
import {communityEndpoints} from './community';
import {courseEndpoints} from './courses';
import {type Endpoint, serve} from './endpoint';
import {importEndpoints} from './imports';
import {liveEndpoints} from './lives';
import {membershipEndpoints} from './memberships';
import {moneyEndpoints} from './money';
import {notificationEndpoints} from './notifications';
import {openApiOf} from './openApi';
import {operatorEndpoints} from './operator';
import {operatorBankEndpoints} from './operatorBank';
import {operatorDeskEndpoints} from './operatorDesk';
import {operatorMoneyEndpoints} from './operatorMoney';
import {operatorSheetEndpoints} from './operatorSheets';
import {operatorShippingEndpoints} from './operatorShipping';
import {orderEndpoints} from './orders';
import {originEndpoints} from './origin';
import {paymentEndpoints} from './payments';
import {placeEndpoints} from './places';
import {preferenceEndpoints} from './preferences';
import {reportEndpoints} from './reports';
import {returnEndpoints} from './returns';
import {reviewEndpoints} from './reviews';
import {salesEndpoints} from './sales';
import {securityEndpoints} from './security';
import {sellerProductEndpoints} from './sellerProducts';
import {sharingEndpoints} from './sharing';
import {shippingEndpoints} from './shipping';
import {stockEndpoints} from './stock';
import {storeEndpoints} from './stores';
import {storeStatementEndpoints} from './storeStatements';
import {suggestionEndpoints} from './suggestions';
import {supportEndpoints} from './support';
import {uploadEndpoints} from './uploads';
import {webhookEndpoints} from './webhooks';

let openApi: Record<string, unknown> | undefined;

export const endpoints: Endpoint[] = [
  ...accountEndpoints,
  ...securityEndpoints,
  ...preferenceEndpoints,
  ...placeEndpoints,
  ...uploadEndpoints,
  ...storeEndpoints,
  ...catalogueEndpoints,
  ...suggestionEndpoints,
  ...sharingEndpoints,
  ...checkoutEndpoints,
  ...orderEndpoints,
  ...sellerProductEndpoints,
  ...stockEndpoints,
  ...importEndpoints,
  ...salesEndpoints,
  ...adEndpoints,
  ...shippingEndpoints,
  ...returnEndpoints,
  ...reviewEndpoints,
  ...originEndpoints,
  ...reportEndpoints,
  ...paymentEndpoints,
  ...moneyEndpoints,
  ...storeStatementEndpoints,
  ...membershipEndpoints,
  ...courseEndpoints,
  ...communityEndpoints,
  ...notificationEndpoints,
  ...supportEndpoints,
  ...liveEndpoints,
  ...webhookEndpoints,
  ...operatorMoneyEndpoints,
  ...operatorBankEndpoints,
  ...operatorSheetEndpoints,
  ...operatorShippingEndpoints,
  ...operatorDeskEndpoints,
  ...operatorEndpoints,
  serve(aboutRoute, ({context: {contact, identityProvider, media}}) => ({
    contact,
    identityProvider: identityProvider?.name ?? null,
    live: media !== undefined,
  })),
  serve(healthRoute, async ({context}) => {
    await context.database.run(sql`SELECT`);
    return {now: context.clock.now().toISOString()};
  }),
  serve(openApiRoute, () => (openApi ??= openApiOf(endpoints.map(({contract}) => contract)))),
];

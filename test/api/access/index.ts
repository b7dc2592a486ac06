import {startUpRoute} from '../../../models/startUp';
import {healthRoute, openApiRoute} from '../../../models/system';
import {accountSamples} from './accounts';
import {catalogueSamples} from './catalogue';
import {communitySamples, courseSamples, deskSamples} from './community';
import {liveSamples} from './lives';
import {importSamples} from './imports';
import {membershipSamples} from './memberships';
import {moneySamples} from './money';
import {notificationSamples} from './notifications';
import {operatorSamples} from './operator';
import {orderSamples} from './orders';
import {returnSamples} from './returns';
import {reviewSamples} from './reviews';
import {sample} from './scene';
import {securitySamples} from './security';
import {sharingSamples} from './sharing';
import {sheetSamples} from './sheets';
import {shippingSamples} from './shipping';
import {storeStatementSamples} from './storeStatements';
import {supportSamples} from './support';
import {workbenchSamples} from './workbench';

export const samples = [
  sample(healthRoute),
  sample(openApiRoute),
  ...accountSamples,
  ...securitySamples,
  ...catalogueSamples,
  ...importSamples,
  ...sharingSamples,
  ...orderSamples,
  ...shippingSamples,
  ...workbenchSamples,
  ...storeStatementSamples,
  ...moneySamples,
  ...sheetSamples,
  ...membershipSamples,
  ...returnSamples,
  ...reviewSamples,
  ...notificationSamples,
  ...courseSamples,
  ...communitySamples,
  ...deskSamples,
  sample(startUpRoute),
  ...supportSamples,
  ...liveSamples,
  ...operatorSamples,
];

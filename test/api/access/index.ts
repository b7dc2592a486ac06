import {healthRoute, openApiRoute} from '../../../models/system';
import {accountSamples} from './accounts';
import {catalogueSamples} from './catalogue';
import {moneySamples} from './money';
import {notificationSamples} from './notifications';
import {operatorSamples} from './operator';
import {orderSamples} from './orders';
import {returnSamples} from './returns';
import {reviewSamples} from './reviews';
import {sample} from './scene';
import {shippingSamples} from './shipping';

export const samples = [
  sample(healthRoute),
  sample(openApiRoute),
  ...accountSamples,
  ...catalogueSamples,
  ...orderSamples,
  ...shippingSamples,
  ...moneySamples,
  ...returnSamples,
  ...reviewSamples,
  ...notificationSamples,
  ...operatorSamples,
];

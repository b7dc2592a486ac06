import {healthRoute, openApiRoute} from '../../../models/system';
import {accountSamples} from './accounts';
import {catalogueSamples} from './catalogue';
import {operatorSamples} from './operator';
import {orderSamples} from './orders';
import {sample} from './scene';

export const samples = [
  sample(healthRoute),
  sample(openApiRoute),
  ...accountSamples,
  ...catalogueSamples,
  ...orderSamples,
  ...operatorSamples,
];

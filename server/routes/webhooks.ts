import {bankWebhookRoute, carrierWebhookRoute, gatewayWebhookRoute} from '../../models/webhooks';
import {takeBankEvent, takeGatewayEvent} from '../usecases/payments/takePaymentEvent';
import {takeCarrierEvent} from '../usecases/shipping/takeCarrierEvent';
import {serve} from './endpoint';

export const webhookEndpoints = [
  serve(bankWebhookRoute, ({context, body}) => takeBankEvent(context, body)),
  serve(gatewayWebhookRoute, ({context, body}) => takeGatewayEvent(context, body)),
  serve(carrierWebhookRoute, ({context, body}) => takeCarrierEvent(context, body)),
];

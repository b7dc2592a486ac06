import {paymentMethodsRoute} from '../../models/checkout';
import {startPaymentRoute, transferPageRoute} from '../../models/payments';
import {paymentMethodsOf} from '../usecases/payments/paymentMethods';
import {startPayment} from '../usecases/payments/startPayment';
import {readTransferPage} from '../usecases/payments/transferPage';
import {serve} from './endpoint';

export const paymentEndpoints = [
  serve(paymentMethodsRoute, ({context, caller}) => paymentMethodsOf(context, caller)),
  serve(startPaymentRoute, ({context, caller, body}) => startPayment(context, caller, body)),
  serve(transferPageRoute, ({context, params, query}) =>
    readTransferPage(context, params.id, query),
  ),
];

import {v5} from 'uuid';
import {found} from '../../../models/refusals';
import {pageOfAll} from '../../../server/platform/cursors';
import {findPayment} from '../../../server/records/payments';
import {type Endpoint, serve} from '../../../server/routes/endpoint';
import {mailRoute, parcelEventRoute, paymentEventRoute} from '../../contracts/partners';
import type {StandIns} from '../../standIns';

export function partnerEndpoints({carrier, gateway, bank, mail}: StandIns): Endpoint[] {
  return [
    serve(parcelEventRoute, async ({body}) => {
      await carrier.raise(body);
      return {};
    }),
    serve(paymentEventRoute, async ({context, body: {paymentId, ...event}}) => {
      const payment = found(await findPayment(context.database, paymentId), 'paymentId');
      // A bank never gives two transfers one id, though a caller may give two payments' events one.
      const eventId = v5(event.eventId, paymentId);
      await (payment.channel === 'gateway' ? gateway : bank).raise(payment, {...event, eventId});
      return {};
    }),
    serve(mailRoute, ({query}) => pageOfAll(mail.letters, query)),
  ];
}

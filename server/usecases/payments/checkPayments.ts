import {later, MINUTE} from '../../../models/time';
import {claimPaymentsToCheck, recordPaymentCheck} from '../../records/payments';
import type {Context} from '../context';
import {askAboutEach} from '../steps/sweepEach';
import {takeGatewayEvent} from './takePaymentEvent';

export const ASK_GATEWAY_EVERY = MINUTE;

/** Webhooks get lost, so the gateway is asked until it has answered after a payment's end. */
export function checkPayments(context: Context): Promise<void> {
  const {database, gateway} = context;
  return askAboutEach(
    context,
    'payments',
    (now, take) => claimPaymentsToCheck(database, now, later(now, ASK_GATEWAY_EVERY), take),
    async ({id}, askedAt) => {
      if (!gateway) {
        throw new Error('The gateway of this payment is no longer in the settings.');
      }
      const {events} = await gateway.status(id);
      // Money first, so that a failure which the buyer has since overcome frees no stock.
      for (const event of events.toSorted((a, b) => b.outcome.localeCompare(a.outcome))) {
        await takeGatewayEvent(context, event);
      }
      await recordPaymentCheck(database, id, askedAt, later(askedAt, ASK_GATEWAY_EVERY));
    },
  );
}

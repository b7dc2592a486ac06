import {HOUR, later, MINUTE} from '../../../models/time';
import {claimShipmentsToCheck, readShipment, recordShipmentCheck} from '../../records/shipments';
import type {Context} from '../context';
import {askAboutEach} from '../steps/sweepEach';
import {bookShipment} from './bookShipment';
import {takeCarrierEvent} from './takeCarrierEvent';

export const ASK_CARRIER_EVERY = 6 * HOUR;
const RETRY_AFTER = MINUTE;

/** Makes the bookings that could not be made at once, and asks for events whose webhooks were lost. */
export function checkShipments(context: Context): Promise<void> {
  const {database, carrier} = context;
  return askAboutEach(
    context,
    'shipments',
    (now, take) => claimShipmentsToCheck(database, now, later(now, RETRY_AFTER), take),
    async (shipment, askedAt) => {
      if (!(await bookShipment(context, shipment))) {
        throw new Error('The parcel is still not booked.');
      }
      const {trackingCode, atCounter} = await readShipment(database, shipment.id);
      const {events} =
        carrier && trackingCode && !atCounter ? await carrier.status(trackingCode) : {events: []};
      for (const event of events.toSorted((a, b) => Date.parse(a.at) - Date.parse(b.at))) {
        await takeCarrierEvent(context, event);
      }
      await recordShipmentCheck(database, shipment.id, askedAt, later(askedAt, ASK_CARRIER_EVERY));
    },
  );
}

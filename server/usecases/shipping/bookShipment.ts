import {Refusal} from '../../../models/refusals';
import type {CarrierRefusal} from '../../partners/carrier';
import {saveBooking, sendFromCounter, type Shipment} from '../../records/shipments';
import type {Context} from '../context';
import {quoteFromList} from './quoteParcel';

const refusalCodes = {
  not_served: 'shipping_unavailable',
  too_heavy: 'parcel_too_heavy',
  cod_too_high: 'cod_too_high',
} as const;

export function carrierRefusal({refused}: CarrierRefusal, store: string): Refusal {
  return new Refusal(refusalCodes[refused], {values: {store}});
}

/**
 * False while the carrier does not answer. Its refusal is thrown. With no carrier the parcel goes
 * from a counter, and one that is connected later never books it: it may be on its way already.
 */
export async function bookShipment(context: Context, shipment: Shipment): Promise<boolean> {
  if (shipment.trackingCode || shipment.atCounter) {
    return true;
  }
  if (!context.carrier) {
    // The order is already sold, so a list that has changed since does not stop its parcel.
    const quote = await quoteFromList(context.database, {...shipment.parcel, codVnd: 0});
    await sendFromCounter(context.database, shipment.id, 'refused' in quote ? 0 : quote.feeVnd);
    return true;
  }
  const booking = await context.carrier
    .book(shipment.id, shipment.parcel)
    .catch((err: unknown) => context.log.warn({err}, 'The carrier did not take a booking'));
  if (!booking) {
    return false;
  }
  if ('refused' in booking) {
    throw carrierRefusal(booking, shipment.parcel.from.recipient);
  }
  await context.database.transaction(async tx => {
    const {outcome} = await saveBooking(tx, shipment.id, booking);
    // A cancellation made meanwhile may have reached the carrier before this booking did.
    if (outcome === 'cancelled') {
      await context.queue.add(tx, 'cancelBooking', {shipmentId: shipment.id});
    }
  });
  return true;
}

import {Refusal} from '../../../models/refusals';
import type {CarrierRefusal} from '../../partners/carrier';
import {saveBooking, type Shipment} from '../../records/shipments';
import type {Context} from '../context';

const refusalCodes = {
  not_served: 'shipping_unavailable',
  too_heavy: 'parcel_too_heavy',
  cod_too_high: 'cod_too_high',
} as const;

export function carrierRefusal({refused}: CarrierRefusal, store: string): Refusal {
  return new Refusal(refusalCodes[refused], {values: {store}});
}

/** The tracking code, or nothing while the carrier does not answer. Its refusal is thrown. */
export async function bookShipment(
  context: Context,
  shipment: Shipment,
): Promise<string | undefined> {
  if (shipment.trackingCode) {
    return shipment.trackingCode;
  }
  const booking = await context.carrier
    .book(shipment.id, shipment.parcel)
    .catch((err: unknown) => context.log.warn({err}, 'The carrier did not take a booking'));
  if (!booking) {
    return undefined;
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
  return booking.trackingCode;
}

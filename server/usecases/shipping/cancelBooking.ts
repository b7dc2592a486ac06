import {openCase} from '../../records/cases';
import {readShipment} from '../../records/shipments';
import type {Context, Jobs} from '../context';

/** A booking that cannot be undone means a parcel may travel for nothing, so a person is told. */
export async function cancelBooking(
  context: Context,
  {shipmentId}: Jobs['cancelBooking'],
  isLastTry: boolean,
): Promise<void> {
  const {carrier, database} = context;
  const {orderId, trackingCode, atCounter} = await readShipment(database, shipmentId);
  const {cancelled} =
    carrier && !atCounter
      ? await carrier
          .cancel(shipmentId)
          .catch((error: unknown) => (isLastTry ? {cancelled: false} : Promise.reject(error)))
      : {cancelled: !trackingCode};
  if (!cancelled) {
    await database.transaction(async tx => {
      const details = {orderId, detail: 'not_cancelled'};
      openCase(tx, {kind: 'contradicting_event', subjectId: shipmentId}, details);
    });
  }
}

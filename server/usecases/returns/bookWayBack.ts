import {found} from '../../../models/refusals';
import type {Transaction} from '../../platform/database';
import {weighReturn} from '../../records/returns';
import {putShipment} from '../../records/shipments';
import {findStore} from '../../records/stores';
import type {Context} from '../context';
import {bookShipment} from '../shipping/bookShipment';
import type {Claim} from './moveReturn';

/** Comes before the approval, which `lockApprovable` must refuse if it cannot follow. */
export async function bookWayBack(
  context: Context,
  lockApprovable: (tx: Transaction) => Promise<Claim>,
): Promise<void> {
  const shipment = await context.database.transaction(async tx => {
    const {order, request} = await lockApprovable(tx);
    const parcel = {
      from: order.address,
      to: found(await findStore(tx, order.storeId)).pickup,
      grams: await weighReturn(tx, request.id),
      valueVnd: request.refundVnd,
      codVnd: 0,
    };
    return putShipment(tx, {id: request.id, orderId: order.id, parcel});
  });
  await bookShipment(context, shipment);
}

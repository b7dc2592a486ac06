import {z} from 'zod';
import {found} from '../../models/refusals';
import {parcelSchema} from '../../server/partners/carrier';
import {sql} from '../../server/platform/database';
import type {ParcelEvent} from '../contracts/partners';
import {quoteByTariff} from './carrierTariff';
import {eventsOf, raiseEvent} from './partnerEvents';
import {type PartnerSetup, type RunningPartner, startPartner} from './signedPartner';

/** What a test may change about the carrier. */
interface CarrierHabits {
  mostCodVnd: number;
}

export interface CarrierStandIn extends RunningPartner {
  habits: CarrierHabits;
  raise(event: ParcelEvent): Promise<void>;
}

const referenceSchema = z.object({reference: z.string()});

export async function startCarrier(setup: PartnerSetup): Promise<CarrierStandIn> {
  const {database, clock} = setup;
  const habits: CarrierHabits = {mostCodVnd: Infinity};

  const partner = await startPartner(setup, {
    quote: payload => quoteByTariff(parcelSchema.parse(payload), habits.mostCodVnd),
    book(payload) {
      const {reference, ...parcel} = parcelSchema.extend(referenceSchema.shape).parse(payload);
      const quote = quoteByTariff(parcel, habits.mostCodVnd);
      return 'refused' in quote
        ? quote
        : database.one(sql`
          INSERT INTO dev.parcels (reference, cod_vnd) VALUES (${reference}, ${parcel.codVnd})
          ON CONFLICT (reference) DO UPDATE SET reference = excluded.reference
          RETURNING tracking_code, ${quote.feeVnd}::integer AS fee_vnd`);
    },
    async cancel(payload) {
      const parcel = await database.row<object>(sql`
        UPDATE dev.parcels
        SET cancelled = NOT EXISTS (SELECT FROM dev.events WHERE subject = tracking_code)
        WHERE reference = ${referenceSchema.parse(payload).reference} RETURNING cancelled`);
      return parcel ?? {cancelled: true};
    },
    status: payload =>
      eventsOf(setup, z.object({trackingCode: z.string()}).parse(payload).trackingCode),
  });

  async function raise({
    amount,
    at = clock.now().toISOString(),
    ...event
  }: ParcelEvent): Promise<void> {
    const parcel = await database.row<{codVnd: number}>(sql`
      SELECT cod_vnd FROM dev.parcels WHERE tracking_code = ${event.trackingCode}`);
    const {codVnd} = found(parcel, 'trackingCode');
    const amountVnd = event.code === 'cod_remitted' ? (amount ?? codVnd) : undefined;
    // A prepaid parcel has no cash to remit.
    if (amountVnd !== 0) {
      await raiseEvent(setup, 'carrier', event.trackingCode, {...event, at, amountVnd});
    }
  }
  return {...partner, habits, raise};
}

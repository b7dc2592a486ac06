import {z} from 'zod';
import {vndSchema} from '../../models/fields';
import {placeSchema} from '../../models/places';
import {type CarrierEvent, carrierEventSchema, trackingCodeSchema} from '../../models/webhooks';
import {callPartner, type PartnerLink} from './signedHttp';

export const parcelSchema = z.object({
  from: placeSchema,
  to: placeSchema,
  grams: z.int().min(1),
  valueVnd: vndSchema,
  /** The cash to collect at the door. */
  codVnd: vndSchema,
});
export type Parcel = z.infer<typeof parcelSchema>;

const refusedSchema = z.object({refused: z.enum(['not_served', 'too_heavy', 'cod_too_high'])});
export type CarrierRefusal = z.infer<typeof refusedSchema>;

const feeSchema = vndSchema.max(1_000_000_000);

const carrierQuoteSchema = z.union([
  z.object({
    feeVnd: feeSchema,
    deliveryDays: z.object({least: z.int().min(0), most: z.int().min(0)}),
  }),
  refusedSchema,
]);
export type CarrierQuote = z.infer<typeof carrierQuoteSchema>;

const bookingSchema = z.union([
  z.object({trackingCode: trackingCodeSchema, feeVnd: feeSchema}),
  refusedSchema,
]);
const cancellationSchema = z.object({cancelled: z.boolean()});
const statusSchema = z.object({events: z.array(carrierEventSchema).max(500)});

/** Every call can be repeated safely: one reference is one booking. */
export interface Carrier {
  quote(parcel: Parcel): Promise<CarrierQuote>;
  book(reference: string, parcel: Parcel): Promise<z.infer<typeof bookingSchema>>;
  /** `cancelled` is false once the carrier has the parcel, and true for an unknown reference. */
  cancel(reference: string): Promise<z.infer<typeof cancellationSchema>>;
  /** All of a parcel's events so far. */
  status(trackingCode: string): Promise<{events: CarrierEvent[]}>;
}

export function carrierOverHttp(link: PartnerLink): Carrier {
  return {
    quote: parcel => callPartner(link, 'quote', parcel, carrierQuoteSchema),
    book: (reference, parcel) => callPartner(link, 'book', {reference, ...parcel}, bookingSchema),
    cancel: reference => callPartner(link, 'cancel', {reference}, cancellationSchema),
    status: trackingCode => callPartner(link, 'status', {trackingCode}, statusSchema),
  };
}

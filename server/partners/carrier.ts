import {z} from 'zod';
import {vndSchema} from '../../models/fields';
import {placeSchema} from '../../models/places';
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

const carrierQuoteSchema = z.union([
  z.object({
    feeVnd: vndSchema.max(1_000_000_000),
    deliveryDays: z.object({least: z.int().min(0), most: z.int().min(0)}),
  }),
  z.object({refused: z.enum(['not_served', 'too_heavy', 'cod_too_high'])}),
]);
export type CarrierQuote = z.infer<typeof carrierQuoteSchema>;

export interface Carrier {
  quote(parcel: Parcel): Promise<CarrierQuote>;
}

export function carrierOverHttp(link: PartnerLink): Carrier {
  return {
    quote: parcel => callPartner(link, 'quote', parcel, carrierQuoteSchema),
  };
}

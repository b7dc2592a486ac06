import {parcelSchema} from '../../server/partners/carrier';
import {quoteByTariff} from './carrierTariff';
import {type PartnerSetup, type RunningPartner, startPartner} from './signedPartner';

/** What a test may change about the carrier. */
interface CarrierHabits {
  mostCodVnd: number;
  /** Runs while the server waits for a quote. */
  beforeQuote?: () => Promise<unknown>;
}

export interface CarrierStandIn extends RunningPartner {
  habits: CarrierHabits;
}

export async function startCarrier(setup: PartnerSetup): Promise<CarrierStandIn> {
  const habits: CarrierHabits = {mostCodVnd: Infinity};
  const partner = await startPartner(setup, {
    async quote(payload) {
      await habits.beforeQuote?.();
      return quoteByTariff(parcelSchema.parse(payload), habits.mostCodVnd);
    },
  });
  return {...partner, habits};
}

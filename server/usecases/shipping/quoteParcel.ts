import {quoteByList} from '../../../models/priceList';
import type {CarrierQuote, Parcel} from '../../partners/carrier';
import type {Queries} from '../../platform/database';
import {findPriceList} from '../../records/priceList';
import type {Context} from '../context';

export async function canQuote({carrier, database}: Context): Promise<boolean> {
  return Boolean(carrier ?? (await findPriceList(database)));
}

export async function quoteFromList(db: Queries, parcel: Parcel): Promise<CarrierQuote> {
  const saved = await findPriceList(db);
  return saved ? quoteByList(saved.list, parcel) : {refused: 'not_served'};
}

export function quoteParcel({carrier, database}: Context, parcel: Parcel): Promise<CarrierQuote> {
  return carrier ? carrier.quote(parcel) : quoteFromList(database, parcel);
}

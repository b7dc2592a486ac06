import {found, Refusal} from '../../../models/refusals';
import {type Factory, publicRegNumber, type Store} from '../../../models/stores';
import {shortProvinceName} from '../../records/places';
import {countProductsOnSale} from '../../records/productViews';
import {findRating} from '../../records/reviews';
import {findStore} from '../../records/stores';
import type {Context} from '../context';
import {showStore} from '../steps/stores';

export async function readStore(context: Context, id: string): Promise<Store> {
  return showStore(context, found(await findStore(context.database, id)));
}

export async function readFactory(context: Context, id: string): Promise<Factory> {
  const {status, name, regNumber, logoUrl, about, pickup, createdAt} = await readStore(context, id);
  if (status !== 'approved') {
    throw new Refusal('not_found');
  }
  return {
    id,
    name,
    regNumber: publicRegNumber(regNumber),
    logoUrl,
    about,
    province: shortProvinceName(pickup.provinceCode),
    productCount: await countProductsOnSale(context.database, id),
    rating: found(await findRating(context.database, {storeId: id})).rating,
    createdAt,
  };
}

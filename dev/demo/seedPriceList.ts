import type {PriceList} from '../../models/priceList';
import {replacePriceList} from '../../server/records/priceList';
import type {Ago} from './stage';

export const demoPriceList: PriceList = {
  carrierName: 'Chuyển phát Mẫu',
  counterNote: 'Báo mã khách hàng TX0001 tại quầy.',
  steps: [
    {upToGrams: 500, fees: {province: 16_000, region: 24_000, other: 30_000}},
    {upToGrams: 1000, fees: {province: 18_000, region: 28_000, other: 36_000}},
    {upToGrams: 2000, fees: {province: 22_000, region: 34_000, other: 45_000}},
  ],
  further: {everyGrams: 500, upToGrams: 50_000, fees: {province: 2500, region: 4000, other: 5000}},
  days: {province: {least: 1, most: 2}, region: {least: 2, most: 3}, other: {least: 3, most: 5}},
  mostCodVnd: 50_000_000,
  provinces: {},
};

export async function seedPriceList(ago: Ago): Promise<void> {
  await ago(0).transaction(tx => replacePriceList(tx, demoPriceList, 0));
}

import type {Place} from '../../models/places';
import type {CarrierQuote, Parcel} from '../../server/partners/carrier';

const LIGHT_PARCEL = {kilograms: 10, feeVnd: 30_000};
const FEE_PER_FURTHER_KILOGRAM = 4000;
const MOST_KILOGRAMS = 50;

/** Province codes run from north to south: the centre starts at 38 and the south at 70. */
function regionOf({provinceCode}: Place): number {
  return [38, 70].filter(start => Number(provinceCode) >= start).length;
}

function daysBetween(from: Place, to: Place): number {
  return from.provinceCode === to.provinceCode ? 1 : 2 + Math.abs(regionOf(from) - regionOf(to));
}

export function quoteByTariff({from, to, grams, codVnd}: Parcel, mostCodVnd: number): CarrierQuote {
  const kilograms = Math.ceil(grams / 1000);
  if (kilograms > MOST_KILOGRAMS) {
    return {refused: 'too_heavy'};
  }
  if (codVnd > mostCodVnd) {
    return {refused: 'cod_too_high'};
  }
  const further = Math.max(0, kilograms - LIGHT_PARCEL.kilograms);
  const least = daysBetween(from, to);
  return {
    feeVnd: LIGHT_PARCEL.feeVnd + further * FEE_PER_FURTHER_KILOGRAM,
    deliveryDays: {least, most: least + 1},
  };
}

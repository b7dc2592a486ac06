import fc from 'fast-check';
import {expect, test} from 'vitest';
import {demoPriceList} from '../../dev/demo/seedPriceList';
import {coverageOf, type PriceList, priceListSchema, quoteByList} from '../../models/priceList';
import {typedTrackingCodeSchema} from '../../models/shipping';
import {provinces} from '../../server/records/places';

const [HANOI, HAI_PHONG, THANH_HOA, SAIGON] = ['01', '31', '38', '79'];

function quote(to: string, grams: number, changes?: Partial<PriceList>, codVnd = 0) {
  const trip = {from: {provinceCode: HANOI}, to: {provinceCode: to}, grams, codVnd};
  const answer = quoteByList({...demoPriceList, ...changes}, trip);
  return 'refused' in answer ? answer.refused : answer.feeVnd;
}

test.each([
  [HANOI, 500, 16_000],
  [HANOI, 501, 18_000],
  [HAI_PHONG, 1, 24_000],
  [THANH_HOA, 2000, 45_000],
  [SAIGON, 2001, 50_000],
  [SAIGON, 2500, 50_000],
  [SAIGON, 2501, 55_000],
  [SAIGON, 50_000, 525_000],
  [SAIGON, 50_001, 'too_heavy'],
])('from Hà Nội to %s, %i g: %s', (to, grams, expected) => {
  expect(quote(to, grams)).toBe(expected);
});

test('the list says what is too heavy, too much cash, not served or in another region', () => {
  expect(quote(HANOI, 2001, {further: null})).toBe('too_heavy');
  expect(quote(HANOI, 1, {mostCodVnd: 116_000}, 100_000)).toBe(16_000);
  expect(quote(HANOI, 1, {mostCodVnd: 116_000}, 100_001)).toBe('cod_too_high');
  expect(quote(SAIGON, 1, {provinces: {[SAIGON]: 'not_served'}})).toBe('not_served');
  expect(quote(SAIGON, 1, {provinces: {[HANOI]: 'not_served'}})).toBe('not_served');
  expect(quote(THANH_HOA, 1, {provinces: {[THANH_HOA]: 'north'}})).toBe(24_000);
});

test('the usual regions hold 15, 11 and 8 provinces', () => {
  const regions = [...provinces.keys()].map(code => coverageOf(demoPriceList, code));
  const count = (region: string) => regions.filter(each => each === region).length;
  expect(['north', 'centre', 'south'].map(count)).toEqual([15, 11, 8]);
});

test('a heavier parcel never costs less', () => {
  const grams = fc.integer({min: 1, max: 50_000});
  const property = fc.property(fc.constantFrom(...provinces.keys()), grams, grams, (to, a, b) => {
    expect(quote(to, Math.min(a, b))).toBeLessThanOrEqual(Number(quote(to, Math.max(a, b))));
  });
  fc.assert(property, {seed: 1});
});

test('steps out of order and days the wrong way round are named', () => {
  const {steps, further, days} = demoPriceList;
  const {error} = priceListSchema.safeParse({
    ...demoPriceList,
    steps: [steps[0], steps[0], steps[2]],
    further: {...further, upToGrams: 2000},
    days: {...days, other: {least: 5, most: 3}},
  });
  expect(error.issues.map(({path}) => path.join('.'))).toEqual([
    'days.other.most',
    'steps.1.upToGrams',
    'further.upToGrams',
  ]);
});

test.each([
  [' eb 123 456 789 vn\n', 'EB123456789VN'],
  ['\u200bS1.A1.17373471', 'S1.A1.17373471'],
  ['12345', undefined],
  ['tx-10001', undefined],
  ['https://example.com/origin?code=7K4M', undefined],
])('the typed tracking code %j is %s', (typed, code) => {
  expect(typedTrackingCodeSchema.safeParse(typed).data).toBe(code);
});

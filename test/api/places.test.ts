import {expect, test} from 'vitest';
import {
  addAddressRoute,
  addressesRoute,
  deleteAddressRoute,
  MOST_ADDRESSES,
  provincesRoute,
  wardsRoute,
  withoutKind,
} from '../../models/places';
import {provinces as allProvinces} from '../../server/records/places';
import {openMarket} from '../support/market';
import {tally, times} from '../support/races';
import {inHanoi} from '../support/samples';

const market = await openMarket();
const {guest} = market;

test('there are 34 provinces and 3,321 wards, under official codes and in NFC', async () => {
  const provinces = await guest.everyItem(provincesRoute);
  const wards = (
    await Promise.all(provinces.map(({code}) => guest.everyItem(wardsRoute, {code, limit: 100})))
  ).flat();
  const codes = new Set(wards.map(({code}) => code));

  expect([provinces.length, wards.length, codes.size]).toEqual([34, 3321, 3321]);
  expect(['23737', '23938', '06970', '06978'].filter(code => codes.has(code))).toEqual([
    '23938',
    '06978',
  ]);
  expect(wards.filter(({name}) => name !== name.normalize('NFC'))).toEqual([]);
});

test('provinces and wards come in alphabetical order, whatever their kind', async () => {
  const {compare} = new Intl.Collator('vi', {numeric: true});
  const lists = [guest.everyItem(provincesRoute), guest.everyItem(wardsRoute, {code: '79'})];
  for (const areas of await Promise.all(lists)) {
    const names = areas.map(({name}) => withoutKind(name));
    expect(names).toEqual(names.toSorted(compare));
  }
});

test.for([
  ['Bình Dương', {code: '79', formerly: 'Tỉnh Bình Dương'}],
  ['hoà bình', {code: '25'}],
  ['da nang', {code: '48'}],
  ['TP.HCM', {code: '79'}],
] as const)('typing "%s" suggests its province', async ([q, province]) => {
  expect((await guest.call(provincesRoute, {q})).items).toMatchObject([province]);
});

test('each of the 63 former provinces leads to one present province', () => {
  const formerNames = [...allProvinces.values()].flatMap(province => province.formerNames);
  expect(new Set(formerNames.map(({text}) => text)).size).toBe(63);
  expect(formerNames).toHaveLength(63);
});

test('"Quận 1" suggests the wards made from it, and none from Quận 10, 11 or 12', async () => {
  const {items} = await guest.call(wardsRoute, {code: '79', q: 'Quận 1'});
  expect(items.map(({name}) => name)).toEqual([
    'Phường Bến Thành',
    'Phường Cầu Ông Lãnh',
    'Phường Sài Gòn',
    'Phường Tân Định',
  ]);
});

test('an address gains its names, and one address is always the default', async () => {
  const buyer = await market.buyer();
  const defaults = async () =>
    (await buyer.call(addressesRoute)).items.filter(({isDefault}) => isDefault);
  expect(await defaults()).toEqual([buyer.address]);

  const second = await buyer.call(addAddressRoute, {...inHanoi, isDefault: true});
  expect(second).toMatchObject({
    phone: '+84912345678',
    province: 'Thành phố Hà Nội',
    ward: 'Phường Ba Đình',
  });
  expect(await defaults()).toEqual([second]);

  await buyer.call(deleteAddressRoute, {id: second.id});
  expect(await defaults()).toEqual([buyer.address]);
});

test('addresses added at once stop at the limit, with one default', async () => {
  const person = await market.newcomer();
  const replies = await times(MOST_ADDRESSES + 3, () => person.send(addAddressRoute, inHanoi));
  expect(tally(replies)).toEqual({ok: MOST_ADDRESSES, too_many_addresses: 3});
  expect(replies.filter(({body}) => body.isDefault)).toHaveLength(1);
});

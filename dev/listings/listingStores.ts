import {sql, type Transaction} from '../../server/platform/database';
import {type ProvinceRegion, provinces} from '../../server/records/places';
import {insertStore, updateStore} from '../../server/records/stores';
import {findOrCreateUser, grantRole} from '../../server/records/users';
import type {Context} from '../../server/usecases/context';
import {resolvePlace} from '../../server/usecases/steps/places';

/** 0900 100 079 owns the store in province 79. */
function ownerPhoneIn(provinceCode: string): string {
  return `+849001000${provinceCode}`;
}

async function openStoreIn(tx: Transaction, province: ProvinceRegion): Promise<string> {
  const {code: provinceCode, shortName, wards} = province;
  const phone = ownerPhoneIn(provinceCode);
  const name = `Tổng kho ${shortName}`;
  const [wardCode = ''] = wards.keys();
  const line = 'Lô A1, khu công nghiệp';

  const owner = await findOrCreateUser(tx, phone, 'vi');
  const opened = await insertStore(tx, owner.id, {
    name,
    regNumber: `0${provinceCode}000000000`,
    logoId: null,
    about: '',
    pickup: resolvePlace({recipient: name, phone, provinceCode, wardCode, line, district: ''}),
  });
  if (opened) {
    grantRole(tx, owner.id, 'seller');
    updateStore(tx, {...opened, status: 'approved', verifiedAt: tx.now.toISOString()});
  }
  return (await tx.one<{id: string}>(sql`SELECT id FROM stores WHERE owner_id = ${owner.id}`)).id;
}

/** The ids of one approved store in each province. Those that are missing are opened. */
export function openListingStores({database}: Context): Promise<string[]> {
  return database.transaction(tx =>
    Promise.all([...provinces.values()].map(province => openStoreIn(tx, province))),
  );
}

import type {PlaceInput} from '../../models/places';
import {DAY} from '../../models/time';
import {updateProfile} from '../../server/records/users';
import type {Context} from '../../server/usecases/context';
import {saveAddress} from '../../server/usecases/places/saveAddress';
import {demoPhones} from '../contracts/demoPhones';
import {type Ago, userWith} from './stage';

export async function addBuyer(
  context: Context,
  phone: string,
  displayName: string,
  home: Pick<PlaceInput, 'provinceCode' | 'wardCode' | 'line'>,
): Promise<void> {
  const user = await userWith(context, phone);
  const address = {...home, recipient: displayName, phone, district: '', isDefault: true};
  await saveAddress(context, user, address);
  await context.transaction(tx => updateProfile(tx, user.id, {displayName}));
}

export async function seedBuyers(ago: Ago): Promise<void> {
  const lastMonth = ago(30 * DAY);
  await addBuyer(lastMonth, demoPhones.buyer, 'Khách mua hàng', {
    provinceCode: '79',
    wardCode: '26824',
    line: '12 Đường Số 3',
  });
  await addBuyer(lastMonth, demoPhones.member, 'Khách thành viên', {
    provinceCode: '01',
    wardCode: '00166',
    line: 'Số 45, Ngõ 20 Xuân Thủy',
  });
}

import {randomUUID} from 'node:crypto';
import type {User} from '../../../../models/accounts';
import {
  addAddressRoute,
  addressesRoute,
  type AddressInput,
  type Area,
  type AreaQuery,
  deleteAddressRoute,
  editAddressRoute,
  type PlaceInput,
  provincesRoute,
  wardsRoute,
} from '../../../../models/places';
import {found} from '../../../../models/refusals';
import type {MemoryServer} from '../MemoryServer';
import {page} from '../tables';

const provinces: (Area & {wards: Area[]})[] = [
  {code: '01', name: 'Hà Nội', wards: [{code: '00004', name: 'Phường Ba Đình'}]},
  {
    code: '79',
    name: 'Hồ Chí Minh',
    formerly: 'Tỉnh Bình Dương',
    wards: [
      {code: '26740', name: 'Phường Sài Gòn', formerly: 'Phường Bến Nghé, Quận 1'},
      {code: '26506', name: 'Phường Vũng Tàu'},
    ],
  },
];

function byCode<Item extends Area>(areas: Item[], code: string) {
  return found(areas.find(area => area.code === code));
}

function search(areas: Area[], query: AreaQuery) {
  const matches = areas
    .filter(({name, formerly}) => name.includes(query.q) || formerly?.includes(query.q))
    .map(area => (area.name.includes(query.q) ? {...area, formerly: undefined} : area));
  return page(matches, query);
}

export function resolvePlace(input: PlaceInput) {
  const province = byCode(provinces, input.provinceCode);
  return {...input, province: province.name, ward: byCode(province.wards, input.wardCode).name};
}

export function servePlaces(server: MemoryServer) {
  const {db} = server;
  const mine = (user: User) => db.addresses.filter(({userId}) => userId === user.id);

  function remove(id: string) {
    db.addresses = db.addresses.filter(address => address.id !== id);
    return {};
  }

  function save(user: User, input: AddressInput, id: string = randomUUID()) {
    remove(id);
    const isDefault = input.isDefault || !mine(user).some(other => other.isDefault);
    mine(user).forEach(other => (other.isDefault &&= !isDefault));
    const address = {...resolvePlace(input), id, userId: user.id, isDefault};
    db.addresses[isDefault ? 'unshift' : 'push'](address);
    return address;
  }

  server.on(provincesRoute, ({query}) => search(provinces, query));
  server.on(wardsRoute, ({params, query}) => search(byCode(provinces, params.code).wards, query));
  server.on(addressesRoute, ({user, query}) => page(mine(user), query));
  server.on(addAddressRoute, ({user, body}) => save(user, body));
  server.on(editAddressRoute, ({user, body, params}) => save(user, body, params.id));
  server.on(deleteAddressRoute, ({params}) => remove(params.id));
}

import {testSignInRoute} from '../../../dev/contracts/logins';
import * as accounts from '../../../models/accounts';
import * as places from '../../../models/places';
import {inHanoi, newPhone} from '../../support/samples';
import {ownedSample, sample, type Scene} from './scene';

async function sentCode({market, buyer: {phone}}: Scene) {
  await market.guest.call(accounts.requestCodeRoute, {phone});
  return {phone, code: await market.codeSentTo(phone)};
}

async function session({market, buyer: {phone}}: Scene) {
  const {refreshToken} = await market.guest.call(testSignInRoute, {phone});
  return {refreshToken};
}

export const accountSamples = [
  sample(accounts.requestCodeRoute, () => ({phone: newPhone()})),
  sample(accounts.verifyCodeRoute, sentCode),
  sample(accounts.refreshRoute, session),
  sample(accounts.signOutRoute, session),
  sample(accounts.meRoute),
  sample(accounts.editMeRoute, () => ({displayName: 'Tên mới', language: 'en'})),
  sample(places.provincesRoute),
  sample(places.wardsRoute, () => ({code: '01'})),
  sample(places.addressesRoute),
  sample(places.addAddressRoute, () => inHanoi),
  ownedSample(places.editAddressRoute, ({buyer}) => ({id: buyer.address.id, ...inHanoi})),
  ownedSample(places.deleteAddressRoute, ({buyer}) => ({id: buyer.address.id})),
];

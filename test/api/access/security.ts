import {requestBankCodeRoute} from '../../../models/bankAccounts';
import * as identities from '../../../models/identities';
import * as preferences from '../../../models/preferences';
import * as security from '../../../models/security';
import {aboutRoute} from '../../../models/system';
import {cancelOrderRoute} from '../../../models/orders';
import {signInByCode, ticketFrom, visitProvider} from '../../support/identity';
import {bankAccount} from '../../support/samples';
import {linkedSample, ownedSample, queryOf, sample} from './scene';

export const securitySamples = [
  sample(aboutRoute),
  sample(preferences.preferencesRoute),
  sample(preferences.preferPaymentRoute, () => ({paymentMethod: 'cod'})),
  sample(preferences.switchNoticesRoute, () => ({topic: 'orders', channel: 'app', on: false})),
  sample(requestBankCodeRoute, () => bankAccount),

  sample(security.devicesRoute),
  sample(security.signOutOthersRoute),
  ownedSample(security.signOutDeviceRoute, async ({buyer}) => ({
    id: (await buyer.call(security.devicesRoute)).items[0].id,
  })),
  sample(security.exportLinkRoute),
  linkedSample(security.exportRoute, async ({market, buyer: {phone}}) => {
    const {url} = await (await signInByCode(market, {phone})).call(security.exportLinkRoute);
    return {id: new URL(url).pathname.split('/').pop(), ...queryOf(url)};
  }),
  sample(security.deletionObstaclesRoute),
  sample(security.requestDeletionCodeRoute, async ({buyer, order: {id}}) => {
    await buyer.call(cancelOrderRoute, {id});
    return {};
  }),
  sample(security.deleteAccountRoute, async ({buyer, order: {id}}) => {
    await buyer.call(cancelOrderRoute, {id});
    await buyer.call(security.requestDeletionCodeRoute);
    return {code: await buyer.codeSentTo(buyer.phone)};
  }),

  sample(identities.startProviderSignInRoute),
  sample(identities.providerReturnRoute, () => ({code: 'a code', state: 'a state'})),
  sample(identities.finishProviderSignInRoute, ({market}) => visitProvider(market)),
  sample(identities.identitiesRoute),
  ownedSample(identities.unlinkIdentityRoute, async ({market, buyer}) => {
    await signInByCode(market, {phone: buyer.phone, ticket: await ticketFrom(market)});
    return {id: (await buyer.call(identities.identitiesRoute)).items[0].id};
  }),
];

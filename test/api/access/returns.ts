import * as disputes from '../../../models/disputes';
import * as returns from '../../../models/returns';
import * as selling from '../../../models/sellerReturns';
import {returnOf} from '../../support/people';
import {takeReturnTo} from '../../support/returnStages';
import {ownedSample, sample, type Scene} from './scene';

const delivered = ({market, buyer, seller, product}: Scene) =>
  market.delivered(buyer, seller, product);

function aReturn(stage: Parameters<typeof takeReturnTo>[2], body = {}) {
  return async (scene: Scene) => {
    const request = await scene.buyer.requestReturn(await delivered(scene));
    await takeReturnTo(scene.market, {...scene, request}, stage);
    return {id: request.id, ...body};
  };
}

const reason = 'Không đồng ý';

export const returnSamples = [
  ownedSample(returns.requestReturnRoute, async scene => returnOf(await delivered(scene))),
  sample(returns.returnsRoute),
  ownedSample(returns.returnRoute, aReturn('with_seller')),
  ownedSample(returns.withdrawReturnRoute, aReturn('with_seller')),
  ownedSample(returns.appealReturnRoute, aReturn('rejected', {reason})),
  sample(selling.sellerReturnsRoute),
  sample(selling.sellerReturnCountsRoute),
  sample(selling.returnRatesRoute),
  ownedSample(selling.sellerReturnRoute, aReturn('with_seller')),
  ownedSample(selling.approveReturnRoute, aReturn('with_seller')),
  ownedSample(selling.rejectReturnRoute, aReturn('with_seller', {reason})),
  ownedSample(selling.receiveReturnRoute, aReturn('arrived', {restock: true})),
  ownedSample(selling.restockReturnRoute, async scene => {
    const {id} = await aReturn('parcel_disputed')(scene);
    await scene.market.operator.call(disputes.decideDisputeRoute, {id, reason, ruling: 'refund'});
    return {id, restock: true};
  }),
  ownedSample(selling.disputeReturnRoute, aReturn('arrived', {reason, photos: []})),
  sample(disputes.disputesRoute),
  sample(disputes.disputeRoute, aReturn('with_operator')),
  sample(
    disputes.decideDisputeRoute,
    aReturn('with_operator', {reason, ruling: 'refund', amountVnd: 1000}),
  ),
];

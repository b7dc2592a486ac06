import {expect, test} from 'vitest';
import {type OrderState, orderStatuses, statusAfter} from '../../models/orderFlow';

const byCod: OrderState = {status: 'pending', paymentMethod: 'cod', paymentStatus: 'unpaid'};

test.for([
  ['accepted', {pending: 'confirmed'}],
  ['cancelled_by_buyer', {pending: 'cancelled'}],
  ['declined', {pending: 'cancelled', confirmed: 'cancelled'}],
  ['store_suspended', {pending: 'cancelled'}],
] as const)('%s moves an order only as %j', ([move, allowed]) => {
  const outcomes = orderStatuses.map(status => [status, statusAfter({...byCod, status}, move)]);
  expect(Object.fromEntries(outcomes)).toEqual(allowed);
});

test.for(['bank', 'ewallet'] as const)('a %s order is accepted only once paid', paymentMethod => {
  expect(statusAfter({...byCod, paymentMethod}, 'accepted')).toBeUndefined();
  expect(statusAfter({...byCod, paymentMethod, paymentStatus: 'paid'}, 'accepted')).toBe(
    'confirmed',
  );
});

import {expect, test} from 'vitest';
import {actionsOf, orderStatuses, statusAfter} from '../../models/orderFlow';
import {later} from '../../models/time';

const deadline = '2027-01-08T10:00:00.000Z';
const [inTime, late] = [later(deadline, 0), later(deadline, 1)];
const byCod = {
  status: 'pending',
  paymentMethod: 'cod',
  paymentStatus: 'unpaid',
  deadline,
  handedOverAt: null,
  awaitsRestock: false,
  restingStatus: 'completed',
  deliveredAt: null,
  items: [],
} as const;

test.for([
  ['accepted', inTime, {pending: 'confirmed'}],
  ['accepted', late, {}],
  ['cancelled_by_buyer', inTime, {pending: 'cancelled'}],
  ['declined', inTime, {pending: 'cancelled', confirmed: 'cancelled'}],
  ['store_suspended', inTime, {pending: 'cancelled'}],
  ['payment_expired', inTime, {}],
  ['payment_expired', late, {pending: 'cancelled'}],
  ['not_accepted', inTime, {}],
  ['not_accepted', late, {pending: 'cancelled'}],
  ['not_picked_up', inTime, {}],
  ['not_picked_up', late, {confirmed: 'cancelled'}],
  ['picked_up', late, {confirmed: 'shipped'}],
  ['in_transit', inTime, {confirmed: 'shipped'}],
  ['delivered', inTime, {confirmed: 'delivered', shipped: 'delivered'}],
  ['returned_to_sender', inTime, {confirmed: 'cancelled', shipped: 'cancelled'}],
  ['lost', inTime, {confirmed: 'cancelled', shipped: 'cancelled'}],
  ['receipt_confirmed', inTime, {delivered: 'completed'}],
  [
    'return_approved',
    inTime,
    {delivered: 'returning', completed: 'returning', returned: 'returning'},
  ],
  ['return_closed', inTime, {returning: 'completed'}],
  ['return_refunded', inTime, {returning: 'returned'}],
] as const)('%s at %j moves an order only as %j', ([move, now, allowed]) => {
  const outcomes = orderStatuses.map(status => [
    status,
    statusAfter({...byCod, status}, move, now),
  ]);
  expect(Object.fromEntries(outcomes)).toEqual(allowed);
});

test.for(['bank', 'ewallet'] as const)('a %s order is accepted only once paid', paymentMethod => {
  const unpaid = {...byCod, paymentMethod};
  expect(actionsOf(unpaid, 'buyer', inTime)).toEqual(['pay', 'cancel']);
  expect(actionsOf(unpaid, 'seller', inTime)).toEqual(['decline']);
  expect(statusAfter({...unpaid, paymentStatus: 'paid'}, 'accepted', inTime)).toBe('confirmed');
});

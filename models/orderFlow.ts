export const orderStatuses = [
  'pending',
  'confirmed',
  'shipped',
  'delivered',
  'completed',
  'cancelled',
  'returning',
  'returned',
] as const;
export type OrderStatus = (typeof orderStatuses)[number];

export const paymentMethods = ['bank', 'ewallet', 'cod'] as const;
export type PaymentMethod = (typeof paymentMethods)[number];

export const paymentStatuses = ['unpaid', 'paid', 'refunded', 'failed'] as const;
export type PaymentStatus = (typeof paymentStatuses)[number];

export type Side = 'buyer' | 'seller';

/** What decides where an order may go next. */
export interface OrderState {
  status: OrderStatus;
  paymentMethod: PaymentMethod;
  paymentStatus: PaymentStatus;
}

interface Transition {
  from: readonly OrderStatus[];
  to: OrderStatus;
  only?: (order: OrderState) => boolean;
}

export function awaitsPayment(order: OrderState): boolean {
  return (
    order.status === 'pending' && order.paymentMethod !== 'cod' && order.paymentStatus === 'unpaid'
  );
}

/** Every way that an order's status changes, under the name that its timeline gives the change. */
const transitions = {
  accepted: {from: ['pending'], to: 'confirmed', only: order => !awaitsPayment(order)},
  cancelled_by_buyer: {from: ['pending'], to: 'cancelled'},
  declined: {from: ['pending', 'confirmed'], to: 'cancelled'},
  store_suspended: {from: ['pending'], to: 'cancelled'},
} satisfies Record<string, Transition>;

export type OrderMove = keyof typeof transitions;

/** The status after a move, or `undefined` when the order does not allow it. */
export function statusAfter(order: OrderState, move: OrderMove): OrderStatus | undefined {
  const {from, to, only}: Transition = transitions[move];
  return from.includes(order.status) && (only?.(order) ?? true) ? to : undefined;
}

export const orderActions = ['cancel', 'accept', 'decline'] as const;
export type OrderAction = (typeof orderActions)[number];

function allows(move: OrderMove): (order: OrderState) => boolean {
  return order => statusAfter(order, move) !== undefined;
}

const actionRules: Record<OrderAction, {side: Side; when: (order: OrderState) => boolean}> = {
  cancel: {side: 'buyer', when: allows('cancelled_by_buyer')},
  accept: {side: 'seller', when: allows('accepted')},
  decline: {side: 'seller', when: allows('declined')},
};

export function actionsOf(order: OrderState, side: Side): OrderAction[] {
  return orderActions.filter(
    action => actionRules[action].side === side && actionRules[action].when(order),
  );
}

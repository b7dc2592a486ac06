import {DAY, later, MINUTE} from './time';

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

/** A buyer by the user's id, or a seller by the store's. */
export interface Party {
  side: Side;
  id: string;
}

/** From placing the order. */
export const TIME_TO_PAY = 30 * MINUTE;
/** From placing the order. */
export const TIME_TO_ACCEPT = 3 * DAY;
/** From accepting it. */
export const TIME_TO_PICK_UP = 5 * DAY;

export function returnWindowEnd(deliveredAt: string, returnDays: number): Date {
  return later(deliveredAt, returnDays * DAY);
}

interface ReturnableLine {
  qty: number;
  claimedQty: number;
  returnDays: number;
}

/** Each line has its own window, whatever has become of the order since its delivery. */
export function returnableQty(deliveredAt: string | null, line: ReturnableLine, now: Date): number {
  const isOpen = deliveredAt !== null && now <= returnWindowEnd(deliveredAt, line.returnDays);
  return isOpen ? line.qty - line.claimedQty : 0;
}

/** What decides where an order may go next. */
export interface OrderState {
  status: OrderStatus;
  paymentMethod: PaymentMethod;
  paymentStatus: PaymentStatus;
  deadline: string | null;
  handedOverAt: string | null;
  awaitsRestock: boolean;
  /** While it is `returning`: what it goes back to if that comes to nothing. */
  restingStatus?: OrderStatus | null;
}

type Rule = (order: OrderState, now: Date) => boolean;

interface Transition {
  from: readonly OrderStatus[];
  to: OrderStatus | 'resting';
  only?: Rule;
}

export function awaitsPayment(
  order: Pick<OrderState, 'status' | 'paymentMethod' | 'paymentStatus'>,
): boolean {
  return (
    order.status === 'pending' && order.paymentMethod !== 'cod' && order.paymentStatus === 'unpaid'
  );
}

/** A deadline's own instant is still in time. */
export function isOverdue({deadline}: {deadline: string | null}, now: Date): boolean {
  return deadline !== null && new Date(deadline) < now;
}

export const canPay: Rule = (order, now) => awaitsPayment(order) && !isOverdue(order, now);
const canShip: Rule = (order, now) => order.status === 'confirmed' && !isOverdue(order, now);

// The carrier's events may be lost, so each later one also stands for the pickup.
const withCarrier = ['confirmed', 'shipped'] as const;

/** Every way that an order's status changes, under the name that its timeline gives the change. */
const transitions = {
  accepted: {
    from: ['pending'],
    to: 'confirmed',
    only: (order, now) => !awaitsPayment(order) && !isOverdue(order, now),
  },
  cancelled_by_buyer: {from: ['pending'], to: 'cancelled'},
  declined: {from: ['pending', 'confirmed'], to: 'cancelled'},
  store_suspended: {from: ['pending'], to: 'cancelled'},
  sold_out: {from: ['pending'], to: 'cancelled'},
  payment_expired: {from: ['pending'], to: 'cancelled', only: isOverdue},
  not_accepted: {from: ['pending'], to: 'cancelled', only: isOverdue},
  // With no deadline left, it is with an operator.
  not_picked_up: {
    from: ['confirmed'],
    to: 'cancelled',
    only: (order, now) => !order.deadline || isOverdue(order, now),
  },
  picked_up: {from: ['confirmed'], to: 'shipped'},
  in_transit: {from: ['confirmed'], to: 'shipped'},
  out_for_delivery: {from: ['confirmed'], to: 'shipped'},
  delivered: {from: withCarrier, to: 'delivered'},
  returned_to_sender: {from: withCarrier, to: 'cancelled'},
  lost: {from: withCarrier, to: 'cancelled'},
  receipt_confirmed: {from: ['delivered'], to: 'completed'},
  completed: {from: ['delivered'], to: 'completed'},
  return_approved: {from: ['delivered', 'completed', 'returned'], to: 'returning'},
  return_closed: {from: ['returning'], to: 'resting'},
  return_refunded: {from: ['returning'], to: 'returned'},
} satisfies Record<string, Transition>;

export type OrderMove = keyof typeof transitions;

/** The status after a move, or `undefined` when the order does not allow it. */
export function statusAfter(
  order: OrderState,
  move: OrderMove,
  now: Date,
): OrderStatus | undefined {
  const {from, to, only}: Transition = transitions[move];
  const next = to === 'resting' ? (order.restingStatus ?? undefined) : to;
  return from.includes(order.status) && (only?.(order, now) ?? true) ? next : undefined;
}

function allows(move: OrderMove): Rule {
  return (order, now) => statusAfter(order, move, now) !== undefined;
}

export const orderActions = [
  'pay',
  'cancel',
  'confirmReceipt',
  'accept',
  'decline',
  'printLabel',
  'handOver',
  'restock',
  'requestReturn',
] as const;
export type OrderAction = (typeof orderActions)[number];

/** All but a return, which also depends on the order's lines. */
export type StateAction = Exclude<OrderAction, 'requestReturn'>;

const actionRules: Record<StateAction, {side: Side; when: Rule}> = {
  pay: {side: 'buyer', when: canPay},
  cancel: {side: 'buyer', when: allows('cancelled_by_buyer')},
  confirmReceipt: {side: 'buyer', when: allows('receipt_confirmed')},
  accept: {side: 'seller', when: allows('accepted')},
  decline: {side: 'seller', when: allows('declined')},
  printLabel: {side: 'seller', when: canShip},
  handOver: {side: 'seller', when: (order, now) => canShip(order, now) && !order.handedOverAt},
  restock: {side: 'seller', when: order => order.awaitsRestock},
};

export function allowsAction(order: OrderState, action: StateAction, now: Date): boolean {
  return actionRules[action].when(order, now);
}

export function actionsOf(
  order: OrderState & {deliveredAt: string | null; items: ReturnableLine[]},
  side: Side,
  now: Date,
): OrderAction[] {
  return orderActions.filter(action =>
    action === 'requestReturn'
      ? side === 'buyer' &&
        order.items.some(line => returnableQty(order.deliveredAt, line, now) > 0)
      : actionRules[action].side === side && allowsAction(order, action, now),
  );
}

import {isOverdue, type Side} from './orderFlow';
import {DAY} from './time';

export const returnStatuses = [
  'requested',
  'approved',
  'rejected',
  'received',
  'refunded',
] as const;
export type ReturnStatus = (typeof returnStatuses)[number];

export const returnActors = ['buyer', 'seller', 'operator', 'carrier'] as const;
export type ReturnActor = (typeof returnActors)[number];

interface Stage {
  status: ReturnStatus;
  /** Who must act next, and how long they have. */
  waitsFor?: ReturnActor;
  within?: number;
}

/** Finer than the status, so that a return can always say whose turn it is. */
const stages = {
  with_seller: {status: 'requested', waitsFor: 'seller', within: 2 * DAY},
  with_operator: {status: 'requested', waitsFor: 'operator', within: 3 * DAY},
  to_send: {status: 'approved', waitsFor: 'buyer', within: 7 * DAY},
  on_its_way: {status: 'approved', waitsFor: 'carrier', within: 10 * DAY},
  arrived: {status: 'approved', waitsFor: 'seller', within: 2 * DAY},
  parcel_disputed: {status: 'approved', waitsFor: 'operator', within: 3 * DAY},
  refund_due: {status: 'received', waitsFor: 'operator', within: 3 * DAY},
  refunded: {status: 'refunded'},
  rejected: {status: 'rejected', waitsFor: 'buyer', within: 7 * DAY},
  closed: {status: 'rejected'},
} satisfies Record<string, Stage>;

export type ReturnStage = keyof typeof stages;
export const returnStages = Object.keys(stages) as ReturnStage[];

export function aboutStage(stage: ReturnStage): Stage {
  return stages[stage];
}

export function stagesWith(...statuses: ReturnStatus[]): ReturnStage[] {
  return returnStages.filter(stage => statuses.includes(stages[stage].status));
}

/** While a return is in one of these, its order is neither completed nor paid out. */
export const undecidedStages = stagesWith('requested', 'approved');
export const disputedStages: ReturnStage[] = ['with_operator', 'parcel_disputed'];
const withCarrier: ReturnStage[] = ['to_send', 'on_its_way'];

/** Every way that a return moves, under the name that its timeline gives the move. */
const transitions = {
  approved: {from: ['with_seller'], to: 'to_send'},
  rejected: {from: ['with_seller'], to: 'rejected'},
  unanswered: {from: ['with_seller'], to: 'with_operator'},
  appealed: {from: ['rejected'], to: 'with_operator'},
  not_appealed: {from: ['rejected'], to: 'closed'},
  withdrawn: {from: ['with_seller', 'with_operator', 'to_send'], to: 'closed'},
  lapsed: {from: ['to_send'], to: 'closed'},
  sent: {from: ['to_send'], to: 'on_its_way'},
  arrived: {from: withCarrier, to: 'arrived'},
  undelivered: {from: withCarrier, to: 'parcel_disputed'},
  lost: {from: [...withCarrier, 'parcel_disputed'], to: 'refund_due'},
  disputed: {from: ['on_its_way', 'arrived'], to: 'parcel_disputed'},
  received: {from: stagesWith('approved'), to: 'refund_due'},
  undisputed: {from: ['arrived'], to: 'refund_due'},
  ruled_return: {from: ['with_operator'], to: 'to_send'},
  ruled_refund: {from: disputedStages, to: 'refund_due'},
  ruled_out: {from: disputedStages, to: 'closed'},
  refunded: {from: ['refund_due'], to: 'refunded'},
} satisfies Record<string, {from: ReturnStage[]; to: ReturnStage}>;

export type ReturnMove = keyof typeof transitions;

export function stageAfter(stage: ReturnStage, move: ReturnMove): ReturnStage | undefined {
  const {from, to}: {from: ReturnStage[]; to: ReturnStage} = transitions[move];
  return from.includes(stage) ? to : undefined;
}

/** What happens when nobody acts in time. An operator's time is a promise, with no such end. */
export const moveAtDeadline: Partial<Record<ReturnStage, ReturnMove>> = {
  with_seller: 'unanswered',
  rejected: 'not_appealed',
  to_send: 'lapsed',
  on_its_way: 'undelivered',
  arrived: 'undisputed',
};

export interface ReturnState {
  stage: ReturnStage;
  deadline: string | null;
}

const actionRules = {
  withdraw: {side: 'buyer', move: 'withdrawn'},
  appeal: {side: 'buyer', move: 'appealed'},
  approve: {side: 'seller', move: 'approved'},
  reject: {side: 'seller', move: 'rejected'},
  receive: {side: 'seller', move: 'received'},
  dispute: {side: 'seller', move: 'disputed'},
} satisfies Record<string, {side: Side; move: ReturnMove}>;

export type MovingAction = keyof typeof actionRules;
const movingActions = Object.keys(actionRules) as MovingAction[];

/** `restock` is for goods that are back at the factory though the seller never marked them so. */
export type ReturnAction = MovingAction | 'restock';
export const returnActions: ReturnAction[] = [...movingActions, 'restock'];

export function moveOfAction(action: MovingAction): ReturnMove {
  return actionRules[action].move;
}

/** Past the deadline, only what the sweeper's move would still allow. */
export function returnActionsOf(
  state: ReturnState & {awaitsRestock: boolean},
  side: Side,
  now: Date,
): ReturnAction[] {
  if (state.awaitsRestock && side === 'seller') {
    return ['restock'];
  }
  const missed = isOverdue(state, now) ? moveAtDeadline[state.stage] : undefined;
  const due = (missed && stageAfter(state.stage, missed)) ?? state.stage;
  return movingActions.filter(action => {
    const rule = actionRules[action];
    return rule.side === side && stageAfter(state.stage, rule.move) && stageAfter(due, rule.move);
  });
}

/** Whether a buyer who sends it from a counter may give its tracking code, or correct it. */
export function takesTrackingCode(state: ReturnState, now: Date): boolean {
  return state.stage === 'to_send'
    ? !isOverdue(state, now)
    : state.stage === 'on_its_way' || state.stage === 'parcel_disputed';
}

import type {ReviewedStore} from '../../../models/operator';
import type {StoreStatus} from '../../../models/stores';

export type Standing = StoreStatus | 'turnedDown';
export type Decision = 'approve' | 'turnDown' | 'suspend' | 'reinstate';

export function standingOf({status, verifiedAt}: ReviewedStore): Standing {
  return status === 'suspended' && !verifiedAt ? 'turnedDown' : status;
}

export const decisionsFor: Record<Standing, Decision[]> = {
  pending: ['turnDown', 'approve'],
  approved: ['suspend'],
  suspended: ['reinstate'],
  turnedDown: ['approve'],
};

export function letsSell(decision: Decision): boolean {
  return decision === 'approve' || decision === 'reinstate';
}

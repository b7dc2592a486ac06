import type {Store, StoreStatus} from '../../../../models/stores';
import type {IconName} from '../../../components';
import type {Accent} from '../../../utils/theme';

type Standing = StoreStatus | 'turnedDown';

export function standingOf({status, verifiedAt}: Store): Standing {
  return status === 'suspended' && !verifiedAt ? 'turnedDown' : status;
}

export const standingLooks: Record<Standing, {icon: IconName; tone: Accent}> = {
  pending: {icon: 'timer-sand', tone: 'gold'},
  approved: {icon: 'check-decagram', tone: 'success'},
  turnedDown: {icon: 'file-alert-outline', tone: 'danger'},
  suspended: {icon: 'store-off-outline', tone: 'danger'},
};

import type {TFunction} from 'i18next';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReturnActor, ReturnStage} from '../../../../models/returnFlow';
import type {ReturnRequest} from '../../../../models/returns';
import {Badge, type IconName} from '../../../components';
import type {Accent} from '../../../utils/theme';
import {timeAndDate} from '../returnWindow';

export const stageLooks: Record<ReturnStage, {icon: IconName; tone: Accent}> = {
  with_seller: {icon: 'timer-sand', tone: 'gold'},
  with_operator: {icon: 'scale-balance', tone: 'gold'},
  to_send: {icon: 'package-variant', tone: 'primary'},
  on_its_way: {icon: 'truck-fast-outline', tone: 'primary'},
  arrived: {icon: 'package-variant-closed-check', tone: 'primary'},
  parcel_disputed: {icon: 'scale-balance', tone: 'gold'},
  refund_due: {icon: 'cash-clock', tone: 'success'},
  refunded: {icon: 'cash-check', tone: 'success'},
  rejected: {icon: 'close-circle-outline', tone: 'danger'},
  closed: {icon: 'close-circle-outline', tone: 'danger'},
};

export function StageBadge({stage}: {stage: ReturnStage}): ReactElement {
  const {t} = useTranslation();
  return <Badge label={t(`returns.stage.${stage}`)} tone={stageLooks[stage].tone} />;
}

/** In the reader's language, unless the buyer gave a reason of their own. */
export function reasonText(t: TFunction, {reasonCode, reason}: ReturnRequest): string {
  return reasonCode === 'other' ? reason : t(`returns.reasons.${reasonCode}`);
}

/** Who must act next and by when, as told to `reader`. Nothing once the return has ended. */
export function turnOf(
  t: TFunction,
  {waitsFor, deadline, overdue}: ReturnRequest,
  reader: ReturnActor,
): {who: string; by: string; deadline: string; isMine: boolean} | undefined {
  if (!waitsFor || !deadline) {
    return undefined;
  }
  const isMine = waitsFor === reader;
  const who = t(`returns.turn.${isMine ? 'yours' : waitsFor}`);
  const by = t(overdue ? 'returns.turn.overdue' : 'returns.turn.by', timeAndDate(deadline));
  return {who, by, deadline, isMine};
}

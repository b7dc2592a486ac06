import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BankDesk} from '../../../models/operatorBank';
import {formatMoment} from '../../../models/time';
import {Notice} from '../../../src/components';

const looks = {
  none: {icon: 'bank-off-outline', tone: 'danger'},
  webhook: {icon: 'bank-check', tone: 'success'},
  open: {icon: 'clock-check-outline', tone: 'success'},
  closed: {icon: 'weather-night', tone: 'primary'},
  unstaffed: {icon: 'clock-alert-outline', tone: 'gold'},
} as const;

function stateOf({source, offeredNow, offeredFrom}: BankDesk): keyof typeof looks {
  if (source !== 'statements') {
    return source;
  }
  if (offeredNow) {
    return 'open';
  }
  return offeredFrom ? 'closed' : 'unstaffed';
}

/** Whether Checkout offers transfers now, and why. */
export function OfferNotice({desk, onEdit}: {desk: BankDesk; onEdit?: () => void}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'bank'});
  const state = stateOf(desk);
  return (
    <Notice
      {...looks[state]}
      title={t(`offer.${state}.title`)}
      text={t(`offer.${state}.text`, {moment: desk.offeredFrom && formatMoment(desk.offeredFrom)})}
      action={
        state === 'unstaffed' && onEdit ? {label: t('hours.set'), onPress: onEdit} : undefined
      }
    />
  );
}

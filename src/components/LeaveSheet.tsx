import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from './ConfirmSheet';

interface Props {
  visible: boolean;
  onLeave: () => void;
  onStay: () => void;
}

/** Asks before unsaved work is thrown away. */
export function LeaveSheet({visible, onLeave, onStay}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      danger
      visible={visible}
      title={t('navigation.leave.title')}
      message={t('navigation.leave.message')}
      confirmLabel={t('navigation.leave.confirm')}
      cancelLabel={t('navigation.leave.stay')}
      onConfirm={onLeave}
      onClose={onStay}
    />
  );
}

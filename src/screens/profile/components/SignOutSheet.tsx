import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../../../components';
import {useAppDispatch} from '../../../hooks/useStore';
import {signOut} from '../../../services/authApi';

export function SignOutSheet(sheet: {visible: boolean; onClose: () => void}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <ConfirmSheet
      {...sheet}
      danger
      title={t('profile.signOutTitle')}
      message={t('profile.signOutMessage')}
      confirmLabel={t('profile.signOut')}
      onConfirm={() => dispatch(signOut())}
    />
  );
}

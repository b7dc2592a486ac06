import {useEffect, useEffectEvent} from 'react';
import {useTranslation} from 'react-i18next';
import {useOnline} from '../../context/ConnectivityContext';
import {useToast} from '../../context/ToastContext';
import {useUser} from '../../hooks/useStore';
import {useBilling} from './useBilling';

/** Completes an interrupted purchase when the app starts, signs in or comes back online. */
export function PurchaseResumer(): null {
  const {t} = useTranslation();
  const toast = useToast();
  const billing = useBilling();
  const userId = useUser()?.id;
  const online = useOnline();

  function resume(): void {
    billing?.resume().then(
      redeemed => redeemed && toast.success(t('membership.join.done')),
      () => toast.info(t('membership.join.billed'), {label: t('common.retry'), onPress: resume}),
    );
  }

  const onReachable = useEffectEvent(resume);
  useEffect(() => {
    if (userId && online) {
      onReachable();
    }
  }, [userId, online]);
  return null;
}

import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {formatPhone} from '../../models/fields';
import {useToast} from '../context/ToastContext';

/** Opens the dialler or, on a tablet that has none, shows the number. */
export function useCall(): (phone: string) => Promise<void> {
  const {t} = useTranslation();
  const toast = useToast();
  return async phone => {
    try {
      await Linking.openURL(`tel:${phone}`);
    } catch {
      toast.error(t('orders.cannotCall', {phone: formatPhone(phone)}));
    }
  };
}

import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import type {Payment} from '../../../models/payments';
import {useServices} from '../../context/ServicesContext';
import {useToast} from '../../context/ToastContext';
import type {WebPageProps} from '../../device/paying';
import {useCopy} from '../../hooks/useCopy';
import {isReturn, mayShow, messageIn, walletOf} from './pageRules';

/** All that a payment's page can make the phone do. */
export function usePageBridge(
  payment: Payment,
  onReturn: () => void,
): Pick<WebPageProps, 'mayLoad' | 'onMessage'> {
  const {t} = useTranslation();
  const {images} = useServices();
  const toast = useToast();
  const copy = useCopy();
  return {
    mayLoad(url) {
      const wallet = walletOf(url);
      if (wallet) {
        Linking.openURL(url).catch(() => toast.error(t('pay.noWallet', {wallet})));
      } else if (isReturn(payment, url)) {
        onReturn();
      }
      return mayShow(payment, url);
    },
    onMessage(data, sender) {
      const message = messageIn(payment, data, sender);
      if (message?.type === 'copy') {
        void copy(message.text);
      } else if (message?.type === 'save') {
        images.save(message.image, payment.reference).catch(() => toast.error(t('pay.notSaved')));
      }
    },
  };
}

import {useTranslation} from 'react-i18next';
import {useServices} from '../context/ServicesContext';
import {useToast} from '../context/ToastContext';

export function useCopy(): (text: string) => Promise<void> {
  const {t} = useTranslation();
  const {clipboard} = useServices();
  const toast = useToast();
  return text =>
    clipboard.copy(text).then(
      () => toast.success(t('pay.copied', {text})),
      () => toast.error(t('pay.notCopied')),
    );
}

import {useTranslation} from 'react-i18next';
import {useToast} from '../../../src/context/ToastContext';
import {failureText} from '../../../src/utils/failureText';
import {useWorkbookMutation} from './transfersApi';

/** What operators call a batch. Its file has the same name, so a second copy is easy to spot. */
export function batchName(batchId: string): string {
  return batchId.slice(-6).toUpperCase();
}

export function useWorkbook(): (batchId: string) => Promise<void> {
  const {t} = useTranslation('console', {keyPrefix: 'transfers'});
  const toast = useToast();
  const [fetchWorkbook] = useWorkbookMutation();
  return async batchId => {
    const name = batchName(batchId);
    const {data: href, error} = await fetchWorkbook({id: batchId});
    if (!href) {
      return toast.error(t('notDownloaded', {name, why: failureText(error)}));
    }
    Object.assign(document.createElement('a'), {href, download: `tanxuong-${name}.xlsx`}).click();
    URL.revokeObjectURL(href);
    toast.success(t('downloaded', {name}));
  };
}

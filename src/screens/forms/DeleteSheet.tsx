import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, ErrorNotice} from '../../components';
import {useToast} from '../../context/ToastContext';

interface Props {
  title: string;
  message: string;
  confirmLabel?: string;
  /** Said once it is deleted. */
  done: string;
  onDelete: () => Promise<{error?: unknown}>;
  onClose: () => void;
}

/** Asks before deleting, and stays open to say why if that fails. */
export function DeleteSheet({done, onDelete, ...sheet}: Props): ReactElement {
  const {t} = useTranslation();
  const toast = useToast();
  const [failure, setFailure] = useState<unknown>();

  async function confirm(): Promise<void> {
    const {error} = await onDelete();
    setFailure(error);
    if (!error) {
      sheet.onClose();
      toast.success(done);
    }
  }

  return (
    <ConfirmSheet visible danger confirmLabel={t('common.delete')} {...sheet} onConfirm={confirm}>
      <ErrorNotice error={failure} />
    </ConfirmSheet>
  );
}

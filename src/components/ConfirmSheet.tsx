import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';
import {usePending} from './usePending';

interface Props {
  visible: boolean;
  title: string;
  /** What will follow from confirming. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The sheet stays open, so that a refusal loses nothing. Close it on success. */
  onConfirm: () => unknown;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  danger,
  onConfirm,
  onClose,
  children,
  ...sheet
}: Props): ReactElement {
  const {t} = useTranslation();
  const [pending, confirm] = usePending(onConfirm);

  // Closing now would look like cancelling, and would hide a refusal.
  function close(): void {
    if (!pending) {
      onClose();
    }
  }

  return (
    <Sheet
      {...sheet}
      onClose={close}
      footer={
        <>
          <Button
            fill
            variant="outline"
            label={cancelLabel ?? t('common.cancel')}
            disabled={pending}
            onPress={close}
          />
          <Button
            fill
            variant={danger ? 'danger' : 'main'}
            label={confirmLabel}
            busy={pending}
            onPress={confirm}
          />
        </>
      }>
      <Text tone="muted">{message}</Text>
      {children}
    </Sheet>
  );
}

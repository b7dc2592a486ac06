import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Sheet} from './Sheet';
import {Text} from './Text';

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
  children,
  ...sheet
}: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <Button
            fill
            variant="outline"
            label={cancelLabel ?? t('common.cancel')}
            onPress={sheet.onClose}
          />
          <Button
            fill
            variant={danger ? 'danger' : 'main'}
            label={confirmLabel}
            onPress={onConfirm}
          />
        </>
      }>
      <Text tone="muted">{message}</Text>
      {children}
    </Sheet>
  );
}

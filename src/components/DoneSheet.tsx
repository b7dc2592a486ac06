import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Sheet} from './Sheet';

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** For a control whose changes apply as they are made. */
export function DoneSheet(sheet: Props): ReactElement {
  const {t} = useTranslation();
  return (
    <Sheet
      visible
      {...sheet}
      footer={<Button fill label={t('common.done')} onPress={sheet.onClose} />}
    />
  );
}

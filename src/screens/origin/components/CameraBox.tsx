import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {originCodeIn} from '../../../../models/origin';
import {Notice, Text} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {CameraWindow} from './CameraWindow';

/** Reads our own labels. Whatever another QR holds is neither shown nor followed. */
export function CameraBox({onCode}: {onCode: (code: string) => void}): ReactElement {
  const {t} = useTranslation();
  const {server} = useServices();
  const [sawForeignQr, setSawForeignQr] = useState(false);

  function read(text: string): void {
    const code = originCodeIn(text, server.url);
    setSawForeignQr(!code);
    if (code) {
      onCode(code);
    }
  }

  return (
    <CameraWindow withoutCamera={t('origin.unavailableHint')} onRead={read}>
      {sawForeignQr ? (
        <Notice icon="qrcode-remove" tone="danger" text={t('origin.notOurs')} />
      ) : (
        <Text center tone="muted">
          {t('origin.aim')}
        </Text>
      )}
    </CameraWindow>
  );
}

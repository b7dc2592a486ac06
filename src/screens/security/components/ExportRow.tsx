import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ConfirmSheet, Row} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {useAttempt} from '../../../hooks/useAttempt';
import {useExportLinkMutation} from '../../../services/securityApi';

export function ExportRow(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'security.export'});
  const {openBrowser} = useServices();
  const attempt = useAttempt();
  const [getLink] = useExportLinkMutation();
  const [asking, setAsking] = useState(false);

  async function download(): Promise<void> {
    await openBrowser((await getLink().unwrap()).url);
    setAsking(false);
  }

  return (
    <>
      <Row
        icon="download-outline"
        title={t('title')}
        subtitle={t('hint')}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        visible={asking}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('download')}
        onConfirm={() => attempt(download)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

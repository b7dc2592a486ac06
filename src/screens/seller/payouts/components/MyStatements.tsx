import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, Row} from '../../../../components';
import {useServices} from '../../../../context/ServicesContext';
import {
  useMyStatementLinkMutation,
  useMyStatementMonthsQuery,
} from '../../../../services/payoutsApi';
import {StatementSheet} from './StatementSheet';

export function MyStatements(): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'payouts.statement'});
  const {openBrowser} = useServices();
  const [open, setOpen] = useState(false);
  const months = useMyStatementMonthsQuery(undefined, {
    skip: !open,
    refetchOnMountOrArgChange: true,
  });
  const [getLink] = useMyStatementLinkMutation();
  return (
    <Card>
      <Row
        icon="file-table-outline"
        title={t('title')}
        subtitle={t('subtitle')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <StatementSheet
          title={t('title')}
          query={months}
          download={async month => openBrowser((await getLink({month}).unwrap()).url)}
          onClose={() => setOpen(false)}
        />
      )}
    </Card>
  );
}

import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../../src/components';
import {StatementSheet} from '../../../src/screens/seller/payouts/components/StatementSheet';
import {useStoreStatementLinkMutation, useStoreStatementMonthsQuery} from './storesApi';

export function StoreStatements({id, name}: {id: string; name: string}): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'payouts.statement'});
  const [open, setOpen] = useState(false);
  const months = useStoreStatementMonthsQuery({id}, {skip: !open, refetchOnMountOrArgChange: true});
  const [getLink] = useStoreStatementLinkMutation();

  async function download(month: string): Promise<void> {
    const {url: href} = await getLink({id, month}).unwrap();
    Object.assign(document.createElement('a'), {href, download: ''}).click();
  }

  return (
    <>
      <Button small variant="outline" label={t('title')} onPress={() => setOpen(true)} />
      {open && (
        <StatementSheet
          title={`${t('title')} · ${name}`}
          query={months}
          download={download}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}

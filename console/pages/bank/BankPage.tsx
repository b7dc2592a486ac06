import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ChipTabs, QueryView} from '../../../src/components';
import {goTo, useAddress} from '../../frame/address';
import {keptFresh, useQueues} from '../../frame/useQueues';
import {SheetUploads} from '../../sheets/SheetUploads';
import {AwaitedTransfers} from './AwaitedTransfers';
import {useBankDeskQuery} from './bankApi';
import {HoursForm} from './HoursForm';
import {OfferNotice} from './OfferNotice';

const tabs = ['statements', 'awaited', 'hours'] as const;

export function BankPage(): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'bank'});
  const [, named] = useAddress();
  const tab = tabs.find(candidate => candidate === named) ?? 'statements';
  const desk = useBankDeskQuery(undefined, keptFresh);
  const counts: Partial<Record<string, number>> = {
    awaited: useQueues().currentData?.awaitedTransfers,
  };
  return (
    <>
      <ChipTabs
        options={tabs.map(value => ({value, label: t(`tabs.${value}`), count: counts[value]}))}
        value={tab}
        onChange={chosen => goTo('bank', chosen)}
      />
      {tab === 'statements' && (
        <SheetUploads
          kind="bank"
          path={['bank', 'statements']}
          top={
            desk.currentData && (
              <OfferNotice desk={desk.currentData} onEdit={() => goTo('bank', 'hours')} />
            )
          }
        />
      )}
      {tab === 'awaited' && <AwaitedTransfers />}
      {tab === 'hours' && <QueryView query={desk}>{shown => <HoursForm desk={shown} />}</QueryView>}
    </>
  );
}

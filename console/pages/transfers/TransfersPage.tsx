import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LARGEST_PAGE} from '../../../models/paging';
import {SECOND} from '../../../models/time';
import {transferStatuses} from '../../../models/transfers';
import {Card, ChipTabs, EmptyState, PagedList} from '../../../src/components';
import {goTo, useAddress} from '../../frame/address';
import {Batches} from './Batches';
import {DueTransfers} from './DueTransfers';
import {TransferRow} from './TransferRow';
import {type TransferKind, transferLists} from './transfersApi';

// Another operator may be recording the same batch.
const ASK_EVERY = 10 * SECOND;

function TransfersPage({kind}: {kind: TransferKind}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'transfers'});
  const [, named] = useAddress();
  const status = transferStatuses.find(candidate => candidate === named) ?? 'due';
  const list = {
    query: transferLists[kind].useInfiniteQuery(
      {status, limit: LARGEST_PAGE},
      {pollingInterval: status === 'sending' ? ASK_EVERY : 0},
    ),
    empty: (
      <EmptyState icon="bank-check" title={t(`empty.${status}`)} message={t(`${kind}.source`)} />
    ),
  };
  return (
    <>
      <ChipTabs
        options={transferStatuses.map(value => ({value, label: t(`tabs.${value}`)}))}
        value={status}
        onChange={chosen => goTo(kind, chosen)}
      />
      {status === 'due' && <DueTransfers {...list} onStarted={() => goTo(kind, 'sending')} />}
      {status === 'sending' && <Batches {...list} />}
      {status === 'paid' && (
        <PagedList
          {...list}
          renderItem={transfer => (
            <Card role="article">
              <TransferRow transfer={transfer} />
            </Card>
          )}
        />
      )}
    </>
  );
}

export function PayoutsPage(): ReactElement {
  return <TransfersPage kind="payouts" />;
}

export function RefundsPage(): ReactElement {
  return <TransfersPage kind="refunds" />;
}

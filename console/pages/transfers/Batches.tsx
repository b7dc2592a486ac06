import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {OperatorTransfer} from '../../../models/operatorMoney';
import {itemsOf, Notice, QueryView, ScrollBody} from '../../../src/components';
import type {PagedQuery} from '../../../src/components/PagedList';
import {BatchCard} from './BatchCard';
import {OutcomeSheet, type Recording} from './OutcomeSheet';

interface Props {
  query: PagedQuery<OperatorTransfer>;
  empty: ReactElement;
}

export function Batches({query, empty}: Props): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'transfers'});
  const {hasNextPage, isFetching, error, fetchNextPage} = query;
  const [recording, setRecording] = useState<Recording>();
  const transfers = itemsOf(query.currentData?.pages).reverse();
  const batchIds = [...new Set(transfers.flatMap(({batchId}) => batchId ?? []))].sort().reverse();

  // A batch can span pages, and its total is compared with the bank's, so none is shown in part.
  useEffect(() => {
    if (hasNextPage && !isFetching && !error) {
      fetchNextPage();
    }
  }, [hasNextPage, isFetching, error, fetchNextPage]);

  return (
    <>
      <QueryView query={hasNextPage ? {...query, currentData: undefined} : query}>
        {() =>
          transfers.length === 0 ? (
            empty
          ) : (
            <ScrollBody>
              <Notice icon="information-outline" text={t('sendingHint')} />
              {batchIds.map(id => (
                <BatchCard
                  key={id}
                  id={id}
                  transfers={transfers.filter(({batchId}) => batchId === id)}
                  onRecord={setRecording}
                />
              ))}
            </ScrollBody>
          )
        }
      </QueryView>
      {recording && (
        <OutcomeSheet {...recording} current={transfers} onClose={() => setRecording(undefined)} />
      )}
    </>
  );
}

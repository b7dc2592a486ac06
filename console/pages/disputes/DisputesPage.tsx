import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {ChipTabs, EmptyState, PagedList} from '../../../src/components';
import {ReturnCard} from '../../../src/screens/returns/components/ReturnCard';
import {goTo, useAddress} from '../../frame/address';
import {DisputeView} from './DisputeView';
import {useDisputesInfiniteQuery} from './disputesApi';

const WINDOW_PER_COLUMN = 600;
const tabs = ['open', 'closed'] as const;

export function DisputesPage(): ReactElement {
  const [, named, id] = useAddress();
  const status = named === 'closed' ? named : 'open';
  return id ? (
    <DisputeView key={id} id={id} onBack={() => goTo('disputes', status)} />
  ) : (
    <DisputeList status={status} />
  );
}

function DisputeList({status}: {status: (typeof tabs)[number]}): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'disputes'});
  const {width} = useWindowDimensions();
  return (
    <>
      <ChipTabs
        options={tabs.map(value => ({value, label: t(`tabs.${value}`)}))}
        value={status}
        onChange={chosen => goTo('disputes', chosen)}
      />
      <PagedList
        key={status}
        query={useDisputesInfiniteQuery({status})}
        columns={Math.max(1, Math.floor(width / WINDOW_PER_COLUMN))}
        renderItem={request => (
          <ReturnCard
            request={request}
            reader="operator"
            onPress={() => goTo('disputes', status, request.id)}
          />
        )}
        empty={
          <EmptyState icon="scale-balance" title={t(`empty.${status}`)} message={t('emptyHint')} />
        }
      />
    </>
  );
}

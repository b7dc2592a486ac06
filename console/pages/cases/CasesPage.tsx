import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Case} from '../../../models/operatorMoney';
import {ChipTabs, EmptyState, PagedList} from '../../../src/components';
import {goTo, useAddress} from '../../frame/address';
import {useColumns} from '../../frame/useColumns';
import {CaseCard} from './CaseCard';
import {useCasesInfiniteQuery} from './casesApi';
import {RemedySheet} from './RemedySheet';

const tabs = ['open', 'closed'] as const;

export function CasesPage(): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'cases'});
  const status = useAddress()[1] === 'closed' ? 'closed' : 'open';
  const [resolving, setResolving] = useState<{subject: Case; visible: boolean}>();
  return (
    <>
      <ChipTabs
        options={tabs.map(value => ({value, label: t(`tabs.${value}`)}))}
        value={status}
        onChange={chosen => goTo('cases', chosen)}
      />
      <PagedList
        key={status}
        query={useCasesInfiniteQuery({status})}
        columns={useColumns()}
        renderItem={subject => (
          <CaseCard subject={subject} onResolve={() => setResolving({subject, visible: true})} />
        )}
        empty={
          <EmptyState
            icon="clipboard-check-outline"
            title={t(`empty.${status}`)}
            message={t('emptyHint')}
          />
        }
      />
      {resolving && (
        <RemedySheet
          key={`${resolving.subject.id} ${resolving.subject.amountVnd}`}
          {...resolving}
          onClose={() => setResolving({...resolving, visible: false})}
        />
      )}
    </>
  );
}

import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Report, ReportOutcome} from '../../../models/reports';
import {ChipTabs, EmptyState, PagedList} from '../../../src/components';
import {goTo, useAddress} from '../../frame/address';
import {useColumns} from '../../frame/useColumns';
import {ReportCard} from './ReportCard';
import {useReportsInfiniteQuery} from './reportsApi';
import {VerdictSheet} from './VerdictSheet';

const tabs = ['open', 'closed'] as const;

export function ReportsPage(): ReactElement {
  const {t} = useTranslation('console', {keyPrefix: 'reports'});
  const status = useAddress()[1] === 'closed' ? 'closed' : 'open';
  const [deciding, setDeciding] = useState<{
    report: Report;
    outcome: ReportOutcome;
    visible: boolean;
  }>();
  return (
    <>
      <ChipTabs
        options={tabs.map(value => ({value, label: t(`tabs.${value}`)}))}
        value={status}
        onChange={chosen => goTo('reports', chosen)}
      />
      <PagedList
        key={status}
        query={useReportsInfiniteQuery({status})}
        columns={useColumns()}
        renderItem={report => (
          <ReportCard
            report={report}
            onDecide={outcome => setDeciding({report, outcome, visible: true})}
          />
        )}
        empty={
          <EmptyState icon="flag-outline" title={t(`empty.${status}`)} message={t('emptyHint')} />
        }
      />
      {deciding && (
        <VerdictSheet
          key={`${deciding.report.id} ${deciding.outcome}`}
          {...deciding}
          onClose={() => setDeciding({...deciding, visible: false})}
        />
      )}
    </>
  );
}

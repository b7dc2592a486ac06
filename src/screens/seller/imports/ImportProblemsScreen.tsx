import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card, EmptyState, PagedList} from '../../../components';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {useImportProblemsInfiniteQuery} from '../../../services/importsApi';
import {ProblemLine} from './components/Problems';

export function ImportProblemsScreen({route}: ScreenProps<'ImportProblems'>): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'imports.problems'});
  const problems = useImportProblemsInfiniteQuery(route.params);
  return (
    <AppScreen title={t('title')} savedAt={problems.fulfilledTimeStamp}>
      <PagedList
        query={problems}
        empty={<EmptyState icon="check-circle-outline" tone="success" title={t('none')} />}
        renderItem={problem => (
          <Card>
            <ProblemLine problem={problem} />
          </Card>
        )}
      />
    </AppScreen>
  );
}

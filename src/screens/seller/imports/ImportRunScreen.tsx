import {type ReactElement, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ImportDetail} from '../../../../models/imports';
import {SECOND} from '../../../../models/time';
import {Button, QueryView} from '../../../components';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {useImportQuery} from '../../../services/importsApi';
import {Preview} from './components/Preview';
import {Progress} from './components/Progress';
import {Result} from './components/Result';

function isRunning({status}: ImportDetail): boolean {
  return status === 'applying' || status === 'publishing';
}

function pollingIntervalOf(run?: ImportDetail): number {
  if (run && isRunning(run)) {
    return SECOND;
  }
  return run?.awaitingPictures ? 3 * SECOND : 0;
}

/** One file, from its preview to its result. */
export function ImportRunScreen({route, navigation}: ScreenProps<'ImportRun'>): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'imports'});
  const [pollingInterval, setPollingInterval] = useState(0);
  const query = useImportQuery(route.params, {pollingInterval});
  const {currentData} = query;
  useEffect(() => setPollingInterval(pollingIntervalOf(currentData)), [currentData]);
  const startOver = <Button fill label={t('another')} onPress={() => navigation.popTo('Import')} />;

  return (
    <AppScreen
      title={t(currentData?.status === 'previewed' ? 'preview.title' : 'title')}
      savedAt={query.fulfilledTimeStamp}>
      <QueryView query={query}>
        {run => {
          const Stage = run.status === 'previewed' ? Preview : Result;
          return isRunning(run) ? (
            <Progress run={run} />
          ) : (
            <Stage run={run} startOver={startOver} />
          );
        }}
      </QueryView>
    </AppScreen>
  );
}

import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {QueryView} from '../../../components';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {useCampaignQuery} from '../../../services/adsApi';
import {FormSkeleton} from '../../forms/FormSkeleton';
import {AdForm} from './components/AdForm';

export function AdFormScreen({route}: ScreenProps<'AdForm'>): ReactElement {
  const {t} = useTranslation();
  const id = route.params?.id;
  const query = useCampaignQuery(id ? {id} : skipToken);
  return (
    <AppScreen title={t(id ? 'ads.label' : 'ads.create')}>
      {id ? (
        <QueryView query={query} skeleton={<FormSkeleton />}>
          {campaign => <AdForm from={campaign} />}
        </QueryView>
      ) : (
        <AdForm />
      )}
    </AppScreen>
  );
}

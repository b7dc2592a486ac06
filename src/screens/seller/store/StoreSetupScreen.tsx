import {useNavigation} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EventCard, QueryView} from '../../../components';
import {useToast} from '../../../context/ToastContext';
import {useOpenTab} from '../../../hooks/useOpenTab';
import {useAppDispatch, useUser} from '../../../hooks/useStore';
import {AppScreen} from '../../../navigations/AppScreen';
import {api} from '../../../services';
import {
  useEditStoreMutation,
  useMyStoreQuery,
  useOpenStoreMutation,
} from '../../../services/storeApi';
import {FormSkeleton} from '../../forms/FormSkeleton';
import {StandingCard} from './components/StandingCard';
import {StoreForm} from './components/StoreForm';
import {standingOf} from './standing';

export function StoreSetupScreen(): ReactElement {
  // Decided once, since opening a store changes the roles while its form is still in view.
  const [hasStore] = useState(useUser()?.roles.includes('seller'));
  return hasStore ? <EditStore /> : <OpenStore />;
}

function OpenStore(): ReactElement {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const dispatch = useAppDispatch();
  const [openStore] = useOpenStoreMutation();

  // In this order, because the new role replaces this screen with the seller's tabs.
  function finish(): void {
    openTab('Overview');
    dispatch(api.util.invalidateTags(['Me']));
  }

  return (
    <AppScreen title={t('store.open')}>
      <StoreForm
        submitLabel={t('store.send')}
        save={input => openStore(input).unwrap()}
        onSaved={finish}>
        <EventCard
          icon="hand-coin-outline"
          tone="success"
          title={t('store.free')}
          subtitle={t('store.freeHint')}
        />
      </StoreForm>
    </AppScreen>
  );
}

function EditStore(): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const query = useMyStoreQuery();
  const [editStore] = useEditStoreMutation();

  function finish(): void {
    toast.success(t('store.saved'));
    navigation.goBack();
  }

  return (
    <AppScreen title={t('store.edit')}>
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {store => {
          const turnedDown = standingOf(store) === 'turnedDown';
          return (
            <StoreForm
              store={store}
              submitLabel={t(turnedDown ? 'store.sendAgain' : 'common.save')}
              save={input => editStore(input).unwrap()}
              onSaved={finish}>
              {turnedDown && <StandingCard store={store} />}
            </StoreForm>
          );
        }}
      </QueryView>
    </AppScreen>
  );
}

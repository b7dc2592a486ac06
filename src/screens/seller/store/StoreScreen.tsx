import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  Divider,
  EventCard,
  QueryView,
  Row,
  ScrollBody,
  Stack,
  Text,
} from '../../../components';
import {useShareActions} from '../../../hooks/useShare';
import {AppScreen} from '../../../navigations/AppScreen';
import type {ScreenProps} from '../../../navigations/routes';
import {placeTexts} from '../../orders/components/Delivery';
import {NextSteps} from './components/NextSteps';
import {StandingCard} from './components/StandingCard';
import {standingOf} from './standing';
import {useMyStore} from './useMyStore';

export function StoreScreen({navigation}: ScreenProps<'Store'>): ReactElement {
  const {t} = useTranslation();
  const query = useMyStore();
  const edit = (): void => navigation.navigate('StoreSetup');
  const share = useShareActions();
  const mine = query.currentData;
  return (
    <AppScreen
      actions={mine?.status === 'approved' ? [share.store(mine)] : []}
      title={t('navigation.store')}
      savedAt={query.fulfilledTimeStamp}>
      <QueryView query={query}>
        {store => (
          <ScrollBody onRefresh={query.refetch}>
            <StandingCard store={store}>
              {standingOf(store) === 'turnedDown' && (
                <Button small label={t('store.mend')} onPress={edit} />
              )}
            </StandingCard>
            {store.status === 'pending' && <NextSteps />}
            <Card>
              <Stack row>
                <Avatar size={64} name={store.name} uri={store.logoUrl} />
                <Stack fill gap={2}>
                  <Text variant="heading">{store.name}</Text>
                  <Text variant="caption" tone="muted">
                    {t('store.registered', {number: store.regNumber})}
                  </Text>
                </Stack>
              </Stack>
              {store.about ? <Text tone="muted">{store.about}</Text> : null}
              <Divider />
              <Row icon="pencil-outline" title={t('store.editDetails')} onPress={edit} />
              {store.status === 'approved' && (
                <Row
                  icon="eye-outline"
                  title={t('store.viewAsBuyer')}
                  onPress={() => navigation.navigate('Factory', {id: store.id})}
                />
              )}
            </Card>
            <Card label={t('store.pickup')}>
              <Row icon="truck-outline" {...placeTexts(store.pickup)} />
            </Card>
            <EventCard
              icon="hand-coin-outline"
              tone="success"
              title={t('store.noFees')}
              subtitle={t('store.freeHint')}
            />
          </ScrollBody>
        )}
      </QueryView>
    </AppScreen>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {BottomBar, Button, EmptyState, PagedList} from '../../components';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useSupportRequestsInfiniteQuery} from '../../services/communityApi';
import {RequestCard} from './RequestCard';

export function SupportRequestsScreen({navigation}: ScreenProps<'SupportRequests'>): ReactElement {
  const {t} = useTranslation('translation', {keyPrefix: 'supportRequests'});
  const query = useSupportRequestsInfiniteQuery();
  return (
    <AppScreen
      title={t('title')}
      savedAt={query.fulfilledTimeStamp}
      footer={
        <BottomBar>
          <Button
            fill
            icon="plus"
            label={t('new')}
            onPress={() => navigation.navigate('SupportForm')}
          />
        </BottomBar>
      }>
      <PagedList
        query={query}
        renderItem={request => <RequestCard request={request} />}
        empty={<EmptyState icon="handshake-outline" title={t('empty')} message={t('emptyHint')} />}
      />
    </AppScreen>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {EmptyState, EventCard, ListTop, PagedList, SectionHeading} from '../../components';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {useGroupsInfiniteQuery} from '../../services/communityApi';
import {GroupCard} from './components/GroupCard';
import {useBlockedMenu} from './useBlockedMenu';

export function CommunityScreen({navigation}: ScreenProps<'Community'>): ReactElement {
  const {t} = useTranslation();
  const query = useGroupsInfiniteQuery();
  return (
    <AppScreen
      title={t('community.title')}
      menu={useBlockedMenu()}
      savedAt={query.fulfilledTimeStamp}>
      <PagedList
        query={query}
        header={
          <ListTop>
            <EventCard
              icon="handshake-outline"
              tone="gold"
              title={t('supportRequests.invitation')}
              subtitle={t('supportRequests.invitationHint')}
              onPress={() => navigation.navigate('SupportRequests')}
            />
            <SectionHeading title={t('community.groups')} />
          </ListTop>
        }
        renderItem={group => (
          <GroupCard group={group} onPress={() => navigation.navigate('Group', {id: group.id})} />
        )}
        empty={<EmptyState icon="account-group-outline" title={t('community.noGroups')} />}
      />
    </AppScreen>
  );
}

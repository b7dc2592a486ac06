import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  BottomBar,
  Button,
  EmptyState,
  ErrorNotice,
  ListTop,
  type MenuAction,
  PagedList,
  SectionHeading,
} from '../../components';
import {useAttempt} from '../../hooks/useAttempt';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {
  useGroupQuery,
  useJoinGroupMutation,
  usePostsInfiniteQuery,
} from '../../services/communityApi';
import {GroupCard} from './components/GroupCard';
import {JoinBar} from './components/JoinBar';
import {PostCard} from './components/PostCard';
import {useBlockedMenu} from './useBlockedMenu';
import {usePostActions} from './usePostActions';

export function GroupScreen({route, navigation}: ScreenProps<'Group'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const {currentData: group, error, refetch} = useGroupQuery({id});
  const posts = usePostsInfiniteQuery({id});
  const [actionsOn, sheets] = usePostActions();
  const [setJoined] = useJoinGroupMutation();
  const attempt = useAttempt();
  const leave: MenuAction = {
    icon: 'exit-to-app',
    label: t('community.leave'),
    onPress: () => attempt(() => setJoined({id, joined: false}).unwrap(), t('community.left')),
  };
  return (
    <AppScreen
      title={t('community.group')}
      menu={[...(group?.joined ? [leave] : []), ...useBlockedMenu()]}
      savedAt={posts.fulfilledTimeStamp}
      footer={
        group?.joined ? (
          <BottomBar>
            <Button
              fill
              icon="pencil-outline"
              label={t('community.post.write')}
              onPress={() => navigation.navigate('PostForm', {groupId: id})}
            />
          </BottomBar>
        ) : (
          group && <JoinBar groupId={id} />
        )
      }>
      <PagedList
        query={posts}
        header={
          <ListTop>
            {group ? (
              <GroupCard group={group} />
            ) : (
              posts.isSuccess && <ErrorNotice error={error} onRetry={refetch} />
            )}
            {(group || posts.currentData) && <SectionHeading title={t('community.latest')} />}
          </ListTop>
        }
        renderItem={post => (
          <PostCard
            post={post}
            actions={actionsOn(post)}
            onOpen={() => navigation.navigate('Post', {id: post.id})}
          />
        )}
        empty={
          <EmptyState
            icon="forum-outline"
            title={t('community.noPosts')}
            message={t('community.noPostsHint')}
          />
        }
      />
      {sheets}
    </AppScreen>
  );
}

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Chip,
  EmptyState,
  ListTop,
  PagedList,
  QueryView,
  SectionHeading,
  Stack,
  Text,
} from '../../components';
import {AppScreen} from '../../navigations/AppScreen';
import type {ScreenProps} from '../../navigations/routes';
import {usePostQuery, useRepliesInfiniteQuery} from '../../services/communityApi';
import {isGone} from '../../utils/refusalOf';
import {JoinBar} from './components/JoinBar';
import {PostCard} from './components/PostCard';
import {ReplyBar} from './components/ReplyBar';
import {useBlockedMenu} from './useBlockedMenu';
import {usePostActions} from './usePostActions';

export function PostScreen({route, navigation}: ScreenProps<'Post'>): ReactElement {
  const {t} = useTranslation();
  const {id} = route.params;
  const query = usePostQuery({id});
  const replies = useRepliesInfiniteQuery({id});
  const [actionsOn, sheets] = usePostActions(gone => gone.id === id && navigation.goBack());
  return (
    <AppScreen
      title={t('community.post.title')}
      menu={useBlockedMenu()}
      savedAt={query.fulfilledTimeStamp}>
      {isGone(query.error) || isGone(replies.error) ? (
        <EmptyState
          icon="comment-off-outline"
          title={t('community.post.gone')}
          message={t('community.post.goneHint')}
          action={{label: t('community.seeGroups'), onPress: () => navigation.popTo('Community')}}
        />
      ) : (
        <QueryView query={query}>
          {({group, ...post}) => (
            <>
              <PagedList
                query={replies}
                header={
                  <ListTop>
                    <Stack row>
                      <Chip
                        icon="account-group-outline"
                        label={group.name}
                        onPress={() => navigation.popTo('Group', {id: group.id})}
                      />
                    </Stack>
                    <PostCard post={post} actions={actionsOn(post)} />
                    <SectionHeading title={t('community.reply.heading')} />
                  </ListTop>
                }
                renderItem={reply => <PostCard post={reply} actions={actionsOn(reply)} />}
                empty={
                  <ListTop>
                    <Text tone="muted">{t('community.reply.none')}</Text>
                  </ListTop>
                }
              />
              {group.joined ? <ReplyBar key={id} postId={id} /> : <JoinBar groupId={group.id} />}
            </>
          )}
        </QueryView>
      )}
      {sheets}
    </AppScreen>
  );
}

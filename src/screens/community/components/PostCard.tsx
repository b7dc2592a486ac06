import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {kindOf, MANY_REPLIES, type Post} from '../../../../models/community';
import {
  Card,
  Divider,
  Icon,
  type MenuAction,
  MoreMenu,
  Stack,
  Text,
  Touchable,
} from '../../../components';
import {ageOf} from '../../seller/orders/ageOf';
import {AuthorRow} from './AuthorRow';

const LINES_IN_LIST = 6;

interface Props {
  post: Post;
  actions: MenuAction[];
  /** Given in a list, where the card shows the start of the post and leads to the rest. */
  onOpen?: () => void;
}

export function PostCard({post, actions, onOpen}: Props): ReactElement {
  const {t} = useTranslation();
  const {replies: count} = post;
  const replies = t(count < MANY_REPLIES ? 'community.replies' : 'community.manyReplies', {count});
  return (
    <Card role="article" style={post.parentId ? styles.reply : undefined}>
      <AuthorRow author={post.author} subtitle={ageOf(post.createdAt, t)}>
        <View style={styles.menu}>
          <MoreMenu label={t(`community.${kindOf(post)}.options`)} actions={actions} />
        </View>
      </AuthorRow>
      {onOpen ? (
        <Touchable onPress={onOpen}>
          <Stack gap={10}>
            <Text numberOfLines={LINES_IN_LIST} style={styles.body}>
              {post.body}
            </Text>
            <Divider />
            <Stack row gap={6}>
              <Icon name="comment-outline" size={16} tone="primary" />
              <Text variant="chip" tone="primary">
                {count > 0 ? replies : t('community.reply.action')}
              </Text>
            </Stack>
          </Stack>
        </Touchable>
      ) : (
        <Text selectable style={styles.body}>
          {post.body}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  reply: {marginLeft: 16, gap: 6},
  menu: {marginRight: -10},
  body: {lineHeight: 22},
});

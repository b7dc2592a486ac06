import {type ReactElement, type ReactNode, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import type {ChatMessage} from '../../../../models/chat';
import {formatMoment, MINUTE} from '../../../../models/time';
import {Button, Skeleton, Stack, Text} from '../../../components';
import type {PagedQuery} from '../../../components/PagedList';
import {layout} from '../../../utils/theme';

/** A message that follows a longer pause shows its time. */
const PAUSE = 10 * MINUTE;

interface Props {
  query: PagedQuery<ChatMessage>;
  /** Newest first. */
  messages: ChatMessage[];
  renderMessage: (message: ChatMessage) => ReactElement;
  /** Names what the reader last wrote. A new value scrolls to the end. */
  lastWritten?: string;
  /** Goes before the thread's first message. */
  opening?: ReactNode;
  /** Goes after its last. */
  children?: ReactNode;
}

function followsPause({createdAt}: ChatMessage, earlier?: ChatMessage): boolean {
  return !earlier || Date.parse(createdAt) - Date.parse(earlier.createdAt) > PAUSE;
}

export function MessageList({
  query,
  messages,
  renderMessage,
  lastWritten,
  opening,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const list = useRef<FlatList<ChatMessage>>(null);

  useEffect(() => {
    if (lastWritten) {
      list.current?.scrollToOffset({offset: 0});
    }
  }, [lastWritten]);

  return (
    <FlatList
      tabIndex={0}
      inverted
      ref={list}
      data={messages}
      initialNumToRender={20}
      keyExtractor={message => message.id}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      renderItem={({item, index}) => (
        <Stack style={styles.item}>
          {followsPause(item, messages[index + 1]) && (
            <Text center variant="caption" tone="muted">
              {formatMoment(item.createdAt)}
            </Text>
          )}
          {renderMessage(item)}
        </Stack>
      )}
      onEndReachedThreshold={0.5}
      onEndReached={() => query.hasNextPage && !query.isFetchNextPageError && query.fetchNextPage()}
      ListHeaderComponent={<Stack style={styles.item}>{children}</Stack>}
      ListFooterComponent={
        <Stack style={styles.item}>
          {query.hasNextPage ? (
            <Button
              variant="link"
              label={t('support.earlier')}
              busy={query.isFetchingNextPage}
              onPress={() => query.fetchNextPage()}
            />
          ) : (
            opening
          )}
        </Stack>
      }
    />
  );
}

export function ThreadSkeleton(): ReactElement {
  return (
    <Stack style={styles.skeleton}>
      <Skeleton width="80%" height={96} radius={20} />
      <Stack align="flex-end">
        <Skeleton width="50%" height={38} radius={20} />
      </Stack>
      <Skeleton width="88%" height={140} radius={20} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The list is upside down, so this starts a short thread at the top.
  content: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    paddingHorizontal: layout.gutter,
    paddingVertical: 4,
  },
  item: {paddingTop: layout.gap},
  skeleton: {padding: layout.gutter},
});

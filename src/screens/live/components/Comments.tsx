import type {TFunction} from 'i18next';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, View} from 'react-native';
import type {CommentAuthor, LiveComment} from '../../../../models/liveComments';
import {Badge, Text, Touchable} from '../../../components';
import {makeStyles} from '../../../context/ThemeContext';

const marks = [
  {when: 'byAi', icon: 'creation', tone: 'primary'},
  {when: 'bySeller', icon: 'factory', tone: 'success'},
  {when: 'needsSeller', icon: 'help-circle-outline', tone: 'gold'},
] as const;

// Someone who has scrolled back keeps their place while new comments arrive.
const HOLD_PLACE = {minIndexForVisible: 0, autoscrollToTopThreshold: 60};

export function nameOf({authorName, authorNumber}: CommentAuthor, t: TFunction): string {
  return authorName || t('live.nameless', {number: authorNumber});
}

interface Props {
  comments: LiveComment[];
  /** The seller's. Keep it the same between renders, so that only new comments are drawn. */
  onChoose?: (comment: LiveComment) => void;
}

const Bubble = memo(function CommentBubble({
  comment,
  onChoose,
}: Pick<Props, 'onChoose'> & {comment: LiveComment}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const mark = marks.find(({when}) => comment[when] && (onChoose || when !== 'needsSeller'));
  const choose = onChoose && (() => onChoose(comment));
  const Frame = choose ? Touchable : View;
  const name = comment.bySeller
    ? comment.replyTo && `@${nameOf(comment.replyTo, t)}`
    : nameOf(comment, t);
  return (
    <Frame onPress={choose} style={[styles.row, choose && styles.target]}>
      <View style={styles.bubble}>
        {mark && <Badge icon={mark.icon} tone={mark.tone} label={t(`live.marks.${mark.when}`)} />}
        <Text variant="chip" weight={400} tone="onFill" style={styles.words}>
          {name && (
            <Text variant="chip" weight={700} tone="primary">
              {name}{' '}
            </Text>
          )}
          {comment.text}
        </Text>
      </View>
    </Frame>
  );
});

export function Comments({comments, onChoose}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.room}>
      <FlatList
        inverted
        aria-label={t('live.comments')}
        tabIndex={0}
        data={comments}
        renderItem={({item}) => <Bubble comment={item} onChoose={onChoose} />}
        windowSize={3}
        maintainVisibleContentPosition={HOLD_PLACE}
        showsVerticalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.list, onChoose && styles.tall]}
      />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  room: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  list: {flexGrow: 0, maxHeight: '45%', width: '88%'},
  tall: {maxHeight: '70%'},
  row: {alignSelf: 'flex-start', maxWidth: '100%', paddingTop: 6},
  target: {minHeight: 44, justifyContent: 'flex-end'},
  bubble: {
    flexGrow: 1,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: 6,
    rowGap: 2,
    backgroundColor: `${colors.background}E0`,
  },
  words: {flexShrink: 1},
}));

import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LiveComment} from '../../../../../models/liveComments';
import {Button, Card, ConfirmSheet, Sheet, Text} from '../../../../components';
import {useAttempt} from '../../../../hooks/useAttempt';
import {useBanLiveViewerMutation, useHideLiveCommentMutation} from '../../../../services/livesApi';
import {nameOf} from '../../../live/components/Comments';

interface Props {
  comment: LiveComment;
  onReply: () => void;
  onClose: () => void;
}

export function CommentSheet({comment, onReply, onClose}: Props): ReactElement {
  const {t} = useTranslation();
  const attempt = useAttempt();
  const [hide] = useHideLiveCommentMutation();
  const [ban] = useBanLiveViewerMutation();
  const [banning, setBanning] = useState(false);
  const name = nameOf(comment, t);
  const act = (send: typeof hide | typeof ban, done: string): Promise<void> =>
    attempt(() => send({id: comment.id}).unwrap().then(onClose), done);
  return (
    <Sheet visible title={name} onClose={onClose}>
      <Card>
        <Text selectable>{comment.text}</Text>
      </Card>
      {!comment.bySeller && (
        <Button
          icon="reply"
          label={t('goLive.comment.reply')}
          onPress={() => {
            onClose();
            onReply();
          }}
        />
      )}
      <Button
        variant="outline"
        icon="eye-off-outline"
        label={t('goLive.comment.hide')}
        onPress={() => act(hide, t('goLive.comment.hidden'))}
      />
      {!comment.bySeller && (
        <Button
          variant="dangerOutline"
          icon="account-cancel-outline"
          label={t('goLive.comment.ban')}
          onPress={() => setBanning(true)}
        />
      )}
      <ConfirmSheet
        danger
        visible={banning}
        title={t('goLive.comment.banQuestion', {name})}
        message={t('goLive.comment.banHint')}
        confirmLabel={t('goLive.comment.banConfirm')}
        onConfirm={() => act(ban, t('goLive.comment.banned', {name}))}
        onClose={() => setBanning(false)}
      />
    </Sheet>
  );
}

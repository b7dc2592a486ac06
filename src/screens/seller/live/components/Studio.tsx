import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LiveComment} from '../../../../../models/liveComments';
import type {LiveStudio} from '../../../../../models/lives';
import {formatVnd} from '../../../../../models/money';
import {Badge, Button, Chip, Notice, Sheet, Stack} from '../../../../components';
import {useOnline} from '../../../../context/ConnectivityContext';
import {useServices} from '../../../../context/ServicesContext';
import type {CameraProps} from '../../../../device/broadcaster';
import {useDeviceAccess} from '../../../../hooks/useDeviceAccess';
import {Comments, nameOf} from '../../../live/components/Comments';
import {Stage} from '../../../live/components/Stage';
import type {Room} from '../../../live/useRoom';
import {useSending} from '../useSending';
import {NoCamera} from './CameraGate';
import {CommentSheet} from './CommentSheet';
import {NewOrder} from './NewOrder';
import {LatestOrders} from './Results';
import {RoundButton} from './RoundButton';
import {StudioDock} from './StudioDock';
import {EndSheet, SettingsSheet} from './StudioSheets';

interface Props {
  live: LiveStudio;
  room: Room;
  /** Without it, nothing is sent until the seller says so. */
  startWith?: CameraProps['facing'];
}

export function Studio({live, room, startWith}: Props): ReactElement {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const {broadcaster} = useServices();
  const permission = useDeviceAccess(broadcaster);
  const [started, setStarted] = useState(!!startWith);
  const [facing, setFacing] = useState(startWith ?? 'front');
  const [muted, setMuted] = useState(false);
  const [sheet, setSheet] = useState<'orders' | 'settings' | 'end'>();
  const [chosen, setChosen] = useState<LiveComment>();
  const [replyTo, setReplyTo] = useState<LiveComment>();
  const [onlyQuestions, setOnlyQuestions] = useState(false);
  const sending = useSending(live, started);
  usePreventRemove(started, () => setSheet('end'));

  const granted = permission.access === 'granted';
  const onAir = live.status === 'live';
  const questions = room.comments.filter(comment => comment.needsSeller);
  if (onlyQuestions && questions.length === 0) {
    setOnlyQuestions(false);
  }
  const sales = t('goLive.sales', {
    count: live.summary.orders,
    amount: formatVnd(live.summary.revenueVnd),
  });
  const closeSheet = (): void => setSheet(undefined);
  const buttons = !started && (
    <>
      <Button
        small
        variant="dangerOutline"
        label={t(onAir ? 'goLive.end.action' : 'goLive.callOff.action')}
        onPress={() => setSheet('end')}
      />
      <Button
        small
        fill
        label={t(onAir ? 'goLive.resume' : 'goLive.start')}
        disabled={!online || !granted}
        onPress={() => setStarted(true)}
      />
    </>
  );

  function posted(comment: LiveComment): void {
    room.show(comment);
    setReplyTo(undefined);
  }

  return (
    <Stage
      live={live}
      picture={granted && <broadcaster.Camera facing={facing} muted={muted} {...sending} />}
      close={{label: t(started ? 'goLive.end.label' : 'common.back'), onPress: navigation.goBack}}
      dock={<StudioDock live={live} buttons={buttons} replyToId={replyTo?.id} onPosted={posted} />}>
      {permission.access && !granted && <NoCamera {...permission} />}
      {granted && (
        <Stack row align="flex-start">
          <Stack fill gap={2} align="flex-start">
            {onAir && (
              <Chip icon="receipt-text-outline" label={sales} onPress={() => setSheet('orders')} />
            )}
            {questions.length > 0 && (
              <Chip
                icon="help-circle-outline"
                label={t('goLive.questions')}
                count={questions.length}
                selected={onlyQuestions}
                onPress={() => setOnlyQuestions(!onlyQuestions)}
              />
            )}
            {!started && (
              <Badge sentence tone="onFill" icon="eye-outline" label={t('goLive.preview')} />
            )}
            {muted && (
              <Badge sentence tone="onFill" icon="microphone-off" label={t('goLive.muted')} />
            )}
          </Stack>
          <Stack gap={8}>
            <RoundButton
              icon="camera-flip-outline"
              label={t('goLive.flip')}
              onPress={() => setFacing(facing === 'front' ? 'back' : 'front')}
            />
            <RoundButton
              icon={muted ? 'microphone-off' : 'microphone-outline'}
              label={t(muted ? 'goLive.unmute' : 'goLive.mute')}
              onPress={() => setMuted(!muted)}
            />
            <RoundButton
              icon="tune-variant"
              label={t('goLive.settings')}
              onPress={() => setSheet('settings')}
            />
          </Stack>
        </Stack>
      )}
      {granted && (
        <Comments comments={onlyQuestions ? questions : room.comments} onChoose={setChosen} />
      )}
      <NewOrder summary={live.summary} />
      {started && !(live.signal && sending.publishing) ? (
        <Notice icon="sync" tone="gold" text={t(onAir ? 'goLive.resuming' : 'goLive.connecting')} />
      ) : (
        online && room.lost && <Notice icon="sync" tone="gold" text={t('live.commentsLost')} />
      )}
      {replyTo && (
        <Notice
          icon="reply"
          text={`${nameOf(replyTo, t)}: ${replyTo.text}`}
          action={{label: t('common.cancel'), onPress: () => setReplyTo(undefined)}}
        />
      )}
      {chosen && (
        <CommentSheet
          comment={chosen}
          onReply={() => setReplyTo(chosen)}
          onClose={() => setChosen(undefined)}
        />
      )}
      <Sheet visible={sheet === 'orders'} title={sales} onClose={closeSheet}>
        <LatestOrders summary={live.summary} />
      </Sheet>
      {sheet === 'settings' && <SettingsSheet live={live} onClose={closeSheet} />}
      {sheet === 'end' && (
        <EndSheet live={live} onStop={() => setStarted(false)} onClose={closeSheet} />
      )}
    </Stage>
  );
}

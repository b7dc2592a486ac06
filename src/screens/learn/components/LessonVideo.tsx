import {useIsFocused} from '@react-navigation/native';
import {type ReactElement, use, useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Video} from 'react-native-video';
import {LONGEST_VIDEO_SECONDS} from '../../../../models/courses';
import {SECOND} from '../../../../models/time';
import {Icon, Notice, Text, Touchable} from '../../../components';
import {useOnline} from '../../../context/ConnectivityContext';
import {CoveredContext} from '../../../context/CoveredContext';
import {makeStyles} from '../../../context/ThemeContext';

const SAVE_EVERY_SECONDS = 10;

interface Props {
  uri: string;
  /** Where it was left. */
  seconds: number;
  onReach: (seconds: number) => void;
  onEnd: () => void;
}

function clockOf(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** Loads nothing until it is pressed, because mobile data costs money. */
export function LessonVideo(props: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const online = useOnline();
  const [state, setState] = useState<'waiting' | 'started' | 'failed'>('waiting');
  const invitation =
    props.seconds > 0
      ? t('learn.video.resume', {time: clockOf(props.seconds)})
      : t('learn.video.play');
  return (
    <>
      <View style={styles.stage}>
        {state === 'started' ? (
          <Player {...props} onError={() => setState('failed')} />
        ) : (
          <Touchable disabled={!online} onPress={() => setState('started')} style={styles.cover}>
            <View style={styles.play}>
              <Icon name={online ? 'play' : 'wifi-off'} size={32} tone="onFill" />
            </View>
            <Text center variant="strong" tone="onFill">
              {online ? invitation : t('learn.video.offline')}
            </Text>
          </Touchable>
        )}
      </View>
      {state === 'failed' && online && (
        <Notice icon="alert-circle-outline" tone="danger" text={t('learn.video.failed')} />
      )}
    </>
  );
}

function Player({
  uri,
  seconds,
  onReach,
  onEnd,
  onError,
}: Props & {onError: () => void}): ReactElement {
  const focused = useIsFocused();
  const covered = use(CoveredContext);
  // A new source would start the video again.
  const [source] = useState({uri, startPosition: seconds * SECOND});
  const reached = useRef(seconds);
  const length = useRef(LONGEST_VIDEO_SECONDS);

  function save(): void {
    if (reached.current !== seconds) {
      onReach(reached.current);
    }
  }
  const saveOnLeaving = useEffectEvent(save);
  useEffect(() => () => saveOnLeaving(), []);

  return (
    <Video
      controls
      source={source}
      paused={!focused || covered}
      resizeMode="contain"
      ignoreSilentSwitch="ignore"
      onLoad={({duration}) => {
        length.current = Math.min(duration, LONGEST_VIDEO_SECONDS);
      }}
      onProgress={({currentTime}) => {
        // There is nothing to resume in the last second.
        reached.current =
          currentTime < length.current - 1 ? Math.max(0, Math.floor(currentTime)) : 0;
        if (Math.abs(reached.current - seconds) >= SAVE_EVERY_SECONDS) {
          save();
        }
      }}
      onPlaybackStateChanged={save}
      onEnd={() => {
        reached.current = 0;
        onEnd();
      }}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

const useStyles = makeStyles(({colors}) => ({
  stage: {aspectRatio: 16 / 9, borderRadius: 16, overflow: 'hidden', backgroundColor: 'black'},
  cover: {
    flex: 1,
    padding: 16,
    gap: 10,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryDeep,
  },
  play: {padding: 14, borderRadius: 30, backgroundColor: colors.primaryFill},
}));

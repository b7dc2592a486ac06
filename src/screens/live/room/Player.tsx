import {type ReactElement, useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Video, type VideoRef} from 'react-native-video';
import {SECOND} from '../../../../models/time';
import {Touchable} from '../../../components';
import {Curtain} from './Curtain';

/** How long each trouble lasts before the stream is loaded afresh, at its newest moment. */
const PATIENCE = {buffering: 15 * SECOND, reconnecting: 2 * SECOND};

function Attempt({uri, onGiveUp}: {uri: string; onGiveUp: () => void}): ReactElement {
  const {t} = useTranslation();
  const video = useRef<VideoRef>(null);
  const [source] = useState({uri});
  const [trouble, setTrouble] = useState<keyof typeof PATIENCE | undefined>('buffering');
  const [playing, setPlaying] = useState(true);

  const giveUp = useEffectEvent(onGiveUp);
  useEffect(() => {
    const timer = trouble && setTimeout(() => giveUp(), PATIENCE[trouble]);
    return () => clearTimeout(timer);
  }, [trouble]);

  return (
    <>
      <Video
        ref={video}
        source={source}
        resizeMode="cover"
        ignoreSilentSwitch="ignore"
        onBuffer={({isBuffering}) =>
          setTrouble(now =>
            now === 'reconnecting' || isBuffering ? (now ?? 'buffering') : undefined,
          )
        }
        onReadyForDisplay={() => setTrouble(undefined)}
        onPlaybackStateChanged={({isPlaying}) => setPlaying(isPlaying)}
        onError={() => setTrouble('reconnecting')}
        onEnd={() => setTrouble('reconnecting')}
        style={[StyleSheet.absoluteFill, styles.video]}
      />
      {trouble && <Curtain title={t(`live.${trouble}`)} />}
      {/* The system stopped it: a call came, or sound needs a tap first. */}
      {!trouble && !playing && (
        <Touchable onPress={() => video.current?.resume()} style={StyleSheet.absoluteFill}>
          <Curtain icon="play" title={t('live.play')} />
        </Touchable>
      )}
    </>
  );
}

export function Player({uri}: {uri: string}): ReactElement {
  const [attempt, setAttempt] = useState(0);
  return <Attempt key={attempt} uri={uri} onGiveUp={() => setAttempt(attempt + 1)} />;
}

const styles = StyleSheet.create({video: {width: '100%', objectFit: 'cover'}});

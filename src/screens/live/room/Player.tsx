import {type ReactElement, useEffect, useEffectEvent, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Video, type VideoRef} from 'react-native-video';
import {SECOND} from '../../../../models/time';
import {Badge, Touchable} from '../../../components';
import {useServices} from '../../../context/ServicesContext';
import {Curtain} from './Curtain';

/** How long each trouble lasts before the stream is loaded afresh, at its newest moment. */
const PATIENCE = {buffering: 15 * SECOND, reconnecting: 2 * SECOND};

function Attempt({uri, onGiveUp}: {uri: string; onGiveUp: () => void}): ReactElement {
  const {t} = useTranslation();
  const video = useRef<VideoRef>(null);
  const [source] = useState({uri});
  const [trouble, setTrouble] = useState<keyof typeof PATIENCE | undefined>('buffering');
  const {soundNeedsTap} = useServices();
  const [muted, setMuted] = useState(() => soundNeedsTap?.() ?? false);
  // A browser throws if it is told to play what then fails to load.
  const [loaded, setLoaded] = useState(false);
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
        paused={!loaded}
        muted={muted}
        onLoad={() => setLoaded(true)}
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
      {!trouble && playing && muted && (
        <Touchable onPress={() => setMuted(false)} style={[StyleSheet.absoluteFill, styles.sound]}>
          <Badge sentence tone="onFill" icon="volume-off" label={t('live.soundOn')} />
        </Touchable>
      )}
      {/* The system stopped it, as it does for a call. */}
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

const styles = StyleSheet.create({
  video: {width: '100%', objectFit: 'cover'},
  sound: {alignItems: 'center', paddingTop: 120},
});

import {type ReactElement, useEffect, useEffectEvent, useRef, useState} from 'react';
import {SECOND} from '../../models/time';
import type {Broadcaster, CameraProps} from '../../src/device/broadcaster';
import {askAsSystem} from './systemDialog';
import {accessTo, close, fill} from './webcam';

const recording = {
  mimeType: 'video/mp4;codecs=avc1.42E01E,opus',
  videoBitsPerSecond: 800_000,
  videoKeyFrameIntervalDuration: SECOND,
};

function openWebcam(facing: CameraProps['facing']): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: true,
    video: {
      facingMode: facing === 'front' ? 'user' : 'environment',
      width: 360,
      height: 480,
      frameRate: 20,
    },
  });
}

/** Posts MP4 fragments to the relay, in order, until the returned function is called. */
function send(stream: MediaStream, address: string, onDrop: () => void): () => void {
  const recorder = new MediaRecorder(stream, recording);
  const take = crypto.randomUUID();
  let part = 0;
  let posted = Promise.resolve();

  async function post(body: Blob): Promise<void> {
    if (recorder.state === 'recording') {
      const answer = await fetch(`${address}&take=${take}&part=${part++}`, {
        method: 'POST',
        headers: {'content-type': 'application/octet-stream'},
        body,
      }).catch(() => undefined);
      if (!answer?.ok) {
        onDrop();
      }
    }
  }

  recorder.ondataavailable = ({data}) => {
    if (data.size > 0) {
      posted = posted.then(() => post(data));
    }
  };
  recorder.onerror = onDrop;
  recorder.start(SECOND / 2);
  return () => recorder.stop();
}

function Camera({facing, muted, publishing, onDrop}: CameraProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const [stream, setStream] = useState<MediaStream | null>(null);
  const address = publishing && `${publishing.url}/${publishing.streamKey}`;
  const drop = useEffectEvent(() => onDrop?.());

  useEffect(() => {
    const opening = openWebcam(facing);
    void opening.then(setStream);
    return () => {
      void opening.then(close);
    };
  }, [facing]);
  useEffect(() => {
    if (video.current) {
      video.current.srcObject = stream;
    }
  }, [stream]);
  useEffect(() => {
    stream?.getAudioTracks().forEach(track => (track.enabled = !muted));
  }, [muted, stream]);
  useEffect(
    () => (stream?.active && address ? send(stream, address, () => drop()) : undefined),
    [address, stream],
  );

  return <video ref={video} autoPlay muted playsInline style={fill} />;
}

export const broadcaster: Broadcaster = {
  requestAccess: () => accessTo(openWebcam('front')),
  async openSettings() {
    await askAsSystem('Allow the camera and microphone from the address bar.', ['Back to the app']);
    // To the app, this is its return to the foreground.
    document.dispatchEvent(new Event('visibilitychange'));
  },
  Camera,
};

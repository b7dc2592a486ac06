import type * as ZXing from '@zxing/library';
import {type ReactElement, useEffect, useEffectEvent, useRef} from 'react';
import type {Scanner, ViewfinderProps} from '../../src/device/scanner';
import {accessTo, close, fill} from './webcam';

function openWebcam(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({video: {facingMode: 'environment'}});
}

function Viewfinder({barcodes, onRead}: ViewfinderProps): ReactElement {
  const video = useRef<HTMLVideoElement>(null);
  const read = useEffectEvent(onRead);
  useEffect(() => {
    const {BrowserMultiFormatReader, BrowserQRCodeReader}: typeof ZXing = require('@zxing/library');
    const reader = barcodes ? new BrowserMultiFormatReader() : new BrowserQRCodeReader();
    const opening = openWebcam();
    void opening.then(
      stream =>
        video.current &&
        reader.decodeFromStream(stream, video.current, result => result && read(result.getText())),
    );
    return () => {
      reader.reset();
      void opening.then(close);
    };
  }, [barcodes]);
  return <video ref={video} muted playsInline style={fill} />;
}

export const scanner: Scanner = {
  requestAccess: () => accessTo(openWebcam()),
  Viewfinder,
};

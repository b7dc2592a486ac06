import {
  BinaryBitmap,
  DecodeHintType,
  GlobalHistogramBinarizer,
  type LuminanceSource,
  QRCodeReader,
} from '@zxing/library';

function decode(picture: LuminanceSource, hints?: Map<DecodeHintType, boolean>) {
  const bitmap = new BinaryBitmap(new GlobalHistogramBinarizer(picture));
  return new QRCodeReader().decode(bitmap, hints).getText();
}

/** Reads an upright code with nothing else in the picture. */
export function readQr(picture: LuminanceSource) {
  return decode(picture, new Map([[DecodeHintType.PURE_BARCODE, true]]));
}

/** Finds it as a camera would. ZXing misses a few good codes in a hundred, so give it no random one. */
export function findQr(picture: LuminanceSource) {
  return decode(picture);
}

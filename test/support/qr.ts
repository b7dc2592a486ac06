import {
  BinaryBitmap,
  GlobalHistogramBinarizer,
  QRCodeReader,
  RGBLuminanceSource,
} from '@zxing/library';

/** Reads a square of grey dots. ZXing misses a few good codes in a hundred, so it is turned as a hand would. */
export function readQr(dots: Uint8Array | Uint8ClampedArray, side: number, turnsLeft = 3): string {
  const picture = new RGBLuminanceSource(new Uint8ClampedArray(dots), side, side);
  try {
    return new QRCodeReader()
      .decode(new BinaryBitmap(new GlobalHistogramBinarizer(picture)))
      .getText();
  } catch (error) {
    if (turnsLeft === 0) {
      throw error;
    }
    const turned = dots.map(
      (_, at) => dots[(side - 1 - (at % side)) * side + Math.floor(at / side)],
    );
    return readQr(turned, side, turnsLeft - 1);
  }
}

import {PDFiumLibrary} from '@hyzyla/pdfium';
import {
  BinaryBitmap,
  Code128Reader,
  GlobalHistogramBinarizer,
  NotFoundException,
  RGBLuminanceSource,
} from '@zxing/library';
import sharp from 'sharp';
import {corner} from '../../server/documents/labels/blocks';
import {frame} from '../../server/documents/labels/paper';
import {findQr, readQr} from './qr';

// As coarse as a thermal printer.
const DPI = 203;
const inDots = (points: number) => Math.round((points * DPI) / 72);
// The points that the corner's rules and captions take.
const AROUND_QR = 11;
const pdfium = await PDFiumLibrary.init();

export function spaced(text: string) {
  return text.replace(/\s+/g, ' ');
}

function scan(picture: RGBLuminanceSource) {
  const topThird = picture.crop(0, 0, picture.getWidth(), Math.round(picture.getHeight() / 3));
  try {
    return new Code128Reader()
      .decode(new BinaryBitmap(new GlobalHistogramBinarizer(topThird)))
      .getText();
  } catch (error) {
    if (error instanceof NotFoundException) {
      return undefined;
    }
    throw error;
  }
}

function cornerOf(picture: RGBLuminanceSource) {
  const [width, height] = [picture.getWidth(), picture.getHeight()];
  const side = Math.round(width / 3);
  return picture.crop(width - side, height - side, side, side);
}

function qrAloneIn(picture: RGBLuminanceSource) {
  const side = inDots(frame.right - corner.x - 2 * AROUND_QR);
  return picture.crop(inDots(corner.x + AROUND_QR), inDots(corner.y + AROUND_QR), side, side);
}

/** What each page of a PDF would be on paper. */
export async function print(pdf: Uint8Array) {
  const document = await pdfium.loadDocument(pdf);
  const pages = [];
  for (const page of document.pages()) {
    const text = spaced(page.getText());
    const {originalWidth, originalHeight} = page.getOriginalSize();
    const [width, height] = [originalWidth, originalHeight].map(inDots);
    const {data} = await page.render({width, height, colorSpace: 'Gray'});
    const picture = new RGBLuminanceSource(new Uint8ClampedArray(data), width, height);
    pages.push({
      text,
      millimetres: [width, height].map(dots => Math.round((dots / DPI) * 25.4)),
      barcode: scan(picture),
      readQr: () => readQr(qrAloneIn(picture)),
      findQr: () => findQr(cornerOf(picture)),
      photo: () =>
        sharp(data, {raw: {width, height, channels: 1}})
          .png()
          .toBuffer(),
      isBlank(...points: [left: number, top: number, right: number, bottom: number]) {
        const [left, top, right, bottom] = points.map(inDots);
        return data
          .subarray(top * width, bottom * width)
          .every((grey, at) => grey === 255 || at % width < left || at % width >= right);
      },
    });
  }
  document.destroy();
  return pages;
}

export async function fetchPrinted(url: string) {
  return print(new Uint8Array(await (await fetch(url)).arrayBuffer()));
}

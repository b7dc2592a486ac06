import {readFile} from 'node:fs/promises';
import {Refusal} from '../../../models/refusals';
import {PICTURE_SIDE} from '../../../models/uploads';
import {Unavailable} from '../../platform/Unavailable';
import {lineForHeavyWork} from '../../platform/WaitingLine';
import {checkSize} from './checkSize';

const SMALL_SIDE = 384;

export const renditions = {
  full: {ending: '.jpg', mediaType: 'image/jpeg'},
  small: {ending: '-small.webp', mediaType: 'image/webp'},
};
export type Size = keyof typeof renditions;

/** Spread over folders by the id's random end. */
export function fileNameOf(id: string, size: Size): string {
  return `${id.slice(-2)}/${id}${renditions[size].ending}`;
}

// Decoded pictures are large, so few are held at a time.
const line = lineForHeavyWork('a picture', 2);

/** Bytes, or the path of a file. */
export type Original = Buffer | string;

async function render(original: Original): Promise<Record<Size, Buffer>> {
  const {sharp} = await import('./imageLibrary');
  const bytes = typeof original === 'string' ? await readFile(original) : original;
  const header = await sharp(bytes, {limitInputPixels: false}).metadata();
  if (header.format === 'heif') {
    throw new Refusal('heic_picture', {field: 'file'});
  }
  checkSize(header);
  // Cameras write files that a strict decoder warns about, so only real damage is refused.
  const full = await sharp(bytes, {autoOrient: true, failOn: 'error'})
    .resize(PICTURE_SIDE, PICTURE_SIDE, {fit: 'inside', withoutEnlargement: true})
    .flatten({background: 'white'})
    .jpeg({quality: 82})
    .toBuffer();
  const small = await sharp(full)
    .resize(SMALL_SIDE, SMALL_SIDE, {withoutEnlargement: true})
    .webp({quality: 70})
    .toBuffer();
  return {full, small};
}

/** The picture upright, resized and without its metadata, whatever its file was called. */
export function renderPicture(original: Original): Promise<Record<Size, Buffer>> {
  return line
    .run(() => render(original))
    .catch((error: unknown) => {
      const isKnown = error instanceof Refusal || error instanceof Unavailable;
      throw isKnown ? error : new Refusal('not_a_picture', {field: 'file'});
    });
}

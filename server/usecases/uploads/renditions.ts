import {readFile} from 'node:fs/promises';
import {Refusal} from '../../../models/refusals';
import {LARGEST_SMALL_PICTURE, PICTURE_SIDE} from '../../../models/uploads';
import {Unavailable} from '../../platform/Unavailable';
import {lineForHeavyWork} from '../../platform/WaitingLine';
import {checkSize} from './checkSize';

const SMALL = {side: 384, quality: 70};
/** For a picture too detailed to fit. The last has fewer raw bytes than the limit. */
const COARSER = [
  {side: 384, quality: 45},
  {side: 320, quality: 35},
  {side: 256, quality: 30},
  {side: 176, quality: 30},
  {side: 88, quality: 30},
];

export const renditions = {
  full: {ending: '.jpg', mediaType: 'image/jpeg'},
  small: {ending: '-small.webp', mediaType: 'image/webp'},
};
type Size = keyof typeof renditions;

/** Spread over folders by the id's random end. */
export function fileNameOf(id: string, size: Size): string {
  return `${id.slice(-2)}/${id}${renditions[size].ending}`;
}

// Decoded pictures are large, so few are held at a time.
const line = lineForHeavyWork('a picture', 2);
// Its own, so that readers never turn an upload away.
const remakingLine = lineForHeavyWork('a small picture', 2);

/** Bytes, or the path of a file. */
export type Original = Buffer | string;

async function smallOf(full: Buffer): Promise<Buffer> {
  const {sharp} = await import('./imageLibrary');
  const shrink = ({side, quality}: typeof SMALL): Promise<Buffer> =>
    sharp(full).resize(side, side, {withoutEnlargement: true}).webp({quality}).toBuffer();
  let small = await shrink(SMALL);
  for (const step of COARSER) {
    small = small.length < LARGEST_SMALL_PICTURE ? small : await shrink(step);
  }
  return small;
}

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
  return {full, small: await smallOf(full)};
}

/** The full picture is read only when its turn comes, so those that wait hold no memory. */
export function renderSmall(readFull: () => Promise<Buffer>): Promise<Buffer> {
  return remakingLine.run(async () => smallOf(await readFull()));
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

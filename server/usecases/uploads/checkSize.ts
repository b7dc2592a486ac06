import type {Metadata} from 'sharp';
import {groupDigits} from '../../../models/money';
import {Refusal} from '../../../models/refusals';

const MOST_MEGAPIXELS = 52;
// Most pictures are decoded a strip at a time. One that is saved in passes must be held whole.
const MOST_PROGRESSIVE_MEGAPIXELS = 25;
// A strip is as wide as the picture.
const LONGEST_SIDE = 20_000;

/** Judged by the file's header, since a few bytes can unpack to gigabytes. */
export function checkSize({width, height, isProgressive}: Metadata): void {
  const limit = isProgressive ? MOST_PROGRESSIVE_MEGAPIXELS : MOST_MEGAPIXELS;
  if (width * height > limit * 1_000_000) {
    throw new Refusal('too_many_pixels', {values: {limit}, field: 'file'});
  }
  if (Math.max(width, height) > LONGEST_SIDE) {
    throw new Refusal('picture_too_long', {
      values: {limit: groupDigits(LONGEST_SIDE)},
      field: 'file',
    });
  }
}

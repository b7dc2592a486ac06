import {idSchema, type SignedLink} from '../../../models/fields';
import {invalidField} from '../../../models/refusals';
import {HOUR, later} from '../../../models/time';
import {PRIVATE_LINK_LIFETIME} from '../../../models/uploads';
import type {Transaction} from '../../platform/database';
import {attachUploads} from '../../records/uploads';
import type {Context} from '../context';
import {checkLink, signLink} from './signedLinks';

export function pictureUrl({publicUrl}: Context, id: string): string {
  return `${publicUrl}/pictures/${id}`;
}

/** A line of a cart or an order, with its picture's id turned into an address. */
export function withPicture<Line extends {imageId: string | null}>(
  context: Context,
  {imageId, ...line}: Line,
): Omit<Line, 'imageId'> & {image: string | null} {
  return {...line, image: imageId && pictureUrl(context, imageId)};
}

export function privatePictureUrl(context: Context, id: string): string {
  // Ending on the hour keeps the link the same between refetches, so the picture stays cached.
  const end = Math.floor(later(context.clock.now(), PRIVATE_LINK_LIFETIME).getTime() / HOUR) * HOUR;
  return `${pictureUrl(context, id)}?${signLink(context, `picture ${id}`, new Date(end))}`;
}

export function checkPictureLink(context: Context, id: string, link: SignedLink): void {
  checkLink(context, `picture ${id}`, link);
}

function uploadIdIn(url: string): string | undefined {
  return idSchema.safeParse(/\/pictures\/([^/?]+)/.exec(url)?.[1]).data;
}

/** Keeps the owner's uploads for good, and gives their ids. Any other address is refused. */
type Attach = (
  tx: Transaction,
  ownerId: string,
  urls: string[],
  fieldAt: (index: number) => string,
) => Promise<string[]>;

function attachAs(visibility: 'private' | 'public'): Attach {
  return async (tx, ownerId, urls, fieldAt) => {
    const named = urls.map(uploadIdIn);
    const wellFormed = named.filter(id => id !== undefined);
    const attached = await attachUploads(tx, ownerId, wellFormed, visibility);
    return named.map((id, index) => {
      if (!id || !attached.includes(id)) {
        throw invalidField(fieldAt(index), 'notYourUpload');
      }
      return id;
    });
  };
}

export const publishPictures = attachAs('public');
export const attachPrivatePictures = attachAs('private');

import {idSchema, type SignedLink} from '../../../models/fields';
import {invalidField} from '../../../models/refusals';
import {DAY} from '../../../models/time';
import type {Transaction} from '../../platform/database';
import {publishUploads} from '../../records/uploads';
import type {Context} from '../context';
import {checkLink, signLink} from './signedLinks';

const PRIVATE_LINK_LIFETIME = DAY;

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
  return `${pictureUrl(context, id)}?${signLink(context, `picture ${id}`, PRIVATE_LINK_LIFETIME)}`;
}

export function checkPictureLink(context: Context, id: string, link: SignedLink): void {
  checkLink(context, `picture ${id}`, link);
}

function uploadIdIn(url: string): string | undefined {
  return idSchema.safeParse(/\/pictures\/([^/?]+)/.exec(url)?.[1]).data;
}

/** Makes the owner's uploads public and gives their ids. Any other address is refused. */
export async function publishPictures(
  tx: Transaction,
  ownerId: string,
  urls: string[],
  fieldAt: (index: number) => string,
): Promise<string[]> {
  const named = urls.map(uploadIdIn);
  const published = await publishUploads(
    tx,
    ownerId,
    named.filter(id => id !== undefined),
  );
  return named.map((id, index) => {
    if (!id || !published.includes(id)) {
      throw invalidField(fieldAt(index), 'notYourUpload');
    }
    return id;
  });
}

import {idSchema} from '../../../models/fields';
import {invalidField} from '../../../models/refusals';
import {DAY, later, SECOND} from '../../../models/time';
import type {Transaction} from '../../platform/database';
import {sameSecretText} from '../../platform/signing';
import {publishUploads} from '../../records/uploads';
import type {Context} from '../context';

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

function signLink(context: Context, id: string, expires: number): string {
  return context.sign('picture link', `${id} ${expires}`);
}

export function privatePictureUrl(context: Context, id: string): string {
  const expires = Math.floor(later(context.clock.now(), PRIVATE_LINK_LIFETIME).getTime() / SECOND);
  return `${pictureUrl(context, id)}?expires=${expires}&signature=${signLink(context, id, expires)}`;
}

export function linkOpens(
  context: Context,
  id: string,
  {expires = 0, signature = ''}: {expires?: number; signature?: string},
): boolean {
  return (
    expires * SECOND > context.clock.now().getTime() &&
    sameSecretText(signLink(context, id, expires), signature)
  );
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

import {found} from '../../../models/refusals';
import type {Received} from '../../../models/route';
import type {pictureRoute} from '../../../models/uploads';
import type {Download} from '../../platform/http/downloads';
import {findVisibility} from '../../records/uploads';
import type {Context} from '../context';
import {checkPictureLink} from '../steps/pictures';
import {readSmallPicture} from './readSmallPicture';
import {fileNameOf, renditions} from './renditions';

export async function readPicture(
  context: Context,
  id: string,
  link: Received<typeof pictureRoute, 'query'>,
): Promise<Download & {content: Buffer}> {
  const isPublic = found(await findVisibility(context.database, id)) === 'public';
  if (!isPublic) {
    checkPictureLink(context, id, link);
  }
  const {content, final} =
    link.size === 'small'
      ? await readSmallPicture(context, id)
      : {content: await context.files.get(fileNameOf(id, 'full')), final: true};
  return {
    content,
    mediaType: renditions[link.size].mediaType,
    headers: {
      'cache-control':
        isPublic && final ? 'public, max-age=31536000, immutable' : 'private, max-age=3600',
    },
  };
}

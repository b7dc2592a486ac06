import {found, Refusal} from '../../../models/refusals';
import type {Received} from '../../../models/route';
import type {pictureRoute} from '../../../models/uploads';
import type {Download} from '../../platform/http/downloads';
import {findVisibility} from '../../records/uploads';
import type {Context} from '../context';
import {linkOpens} from '../steps/pictures';
import {fileNameOf, renditions} from './renditions';

export async function readPicture(
  context: Context,
  id: string,
  link: Received<typeof pictureRoute, 'query'>,
): Promise<Download> {
  const isPublic = found(await findVisibility(context.database, id)) === 'public';
  if (!isPublic && !linkOpens(context, id, link)) {
    throw new Refusal('not_found');
  }
  return {
    content: await context.files.get(fileNameOf(id, link.size)),
    mediaType: renditions[link.size].mediaType,
    cacheControl: isPublic ? 'public, max-age=31536000, immutable' : 'private, max-age=3600',
  };
}

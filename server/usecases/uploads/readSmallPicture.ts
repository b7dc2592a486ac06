import {LARGEST_SMALL_PICTURE} from '../../../models/uploads';
import {findVisibility} from '../../records/uploads';
import type {Context} from '../context';
import {fileNameOf, renderSmall} from './renditions';

/** A crowd that asks for one picture shares one remaking. */
const remaking = new Map<string, Promise<Buffer>>();

async function remake({database, files}: Context, id: string): Promise<Buffer> {
  const name = fileNameOf(id, 'small');
  const small = await renderSmall(() => files.get(fileNameOf(id, 'full')));
  await files.put(name, small);
  // If it was discarded meanwhile, its files may have been removed before this one was written.
  if (!(await findVisibility(database, id))) {
    await files.remove(name);
  }
  return small;
}

/**
 * One that was stored before there was a limit is made again from the full picture, and replaced.
 * If that fails, the heavy one is given, and is not `final`.
 */
export async function readSmallPicture(
  context: Context,
  id: string,
): Promise<{content: Buffer; final: boolean}> {
  const stored = await context.files.get(fileNameOf(id, 'small'));
  if (stored.length < LARGEST_SMALL_PICTURE) {
    return {content: stored, final: true};
  }
  const remade = remaking.get(id) ?? remake(context, id).finally(() => remaking.delete(id));
  remaking.set(id, remade);
  try {
    return {content: await remade, final: true};
  } catch (err) {
    context.log.warn({err, id}, 'A heavy small picture could not be made again');
    return {content: stored, final: false};
  }
}

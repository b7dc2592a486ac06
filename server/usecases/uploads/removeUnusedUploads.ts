import {later} from '../../../models/time';
import {UNUSED_UPLOAD_LIFETIME} from '../../../models/uploads';
import {deleteUpload, discardUnusedBefore} from '../../records/uploads';
import type {Context} from '../context';
import {sweepEach} from '../steps/sweepEach';
import {fileNameOf} from './renditions';

/** Marked first and deleted last, so nothing can attach it meanwhile and a crash orphans no file. */
export function removeUnusedUploads(context: Context): Promise<void> {
  const {database, files} = context;
  return sweepEach(
    context,
    (now, take) => discardUnusedBefore(database, later(now, -UNUSED_UPLOAD_LIFETIME), take),
    async ({id}) => {
      await Promise.all([
        files.remove(fileNameOf(id, 'full')),
        files.remove(fileNameOf(id, 'small')),
      ]);
      await deleteUpload(database, id);
    },
  );
}

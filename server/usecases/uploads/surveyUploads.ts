import limitConcurrency from 'p-limit';
import {NIL} from 'uuid';
import {type Files, isMissingFile} from '../../partners/files';
import type {Queries} from '../../platform/database';
import {listUploadsAfter} from '../../records/uploads';
import {fileNameOf} from './renditions';

const BATCH = 500;
const AT_ONCE = 16;

interface Survey {
  found: number;
  copied: number;
  /** Only those in use: a picture that nothing shows may be removed at any moment. */
  missing: string[];
}

function bytesIn(files: Files, name: string): Promise<Buffer | undefined> {
  return files.get(name).catch(error => (isMissingFile(error) ? undefined : Promise.reject(error)));
}

/** Reads every file that the database names, after taking from `source` any that differs. */
export async function surveyUploads(db: Queries, files: Files, source?: Files): Promise<Survey> {
  const survey: Survey = {found: 0, copied: 0, missing: []};
  const inTurn = limitConcurrency(AT_ONCE);

  async function visit(name: string, isInUse: boolean): Promise<void> {
    const kept = await bytesIn(files, name);
    const original = source && (await bytesIn(source, name));
    if (original && !kept?.equals(original)) {
      await files.put(name, original);
      survey.copied += 1;
    } else if (kept?.length) {
      survey.found += 1;
    } else if (isInUse) {
      survey.missing.push(name);
    }
  }

  for (let after: string | undefined = NIL; after;) {
    const uploads = await listUploadsAfter(db, after, BATCH);
    await Promise.all(
      uploads.flatMap(({id, visibility}) =>
        [fileNameOf(id, 'full'), fileNameOf(id, 'small')].map(name =>
          inTurn(visit, name, visibility !== 'unused'),
        ),
      ),
    );
    after = uploads.at(-1)?.id;
  }
  return survey;
}

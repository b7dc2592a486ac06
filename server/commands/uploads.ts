import {existsSync} from 'node:fs';
import {filesInFolder} from '../partners/files';
import {openFiles} from '../partners/openFiles';
import {readSettings, stopWith} from '../platform/readSettings';
import {uploadSettings} from '../platform/uploadSettings';
import {surveyUploads} from '../usecases/uploads/surveyUploads';
import {withDatabase} from './withDatabase';

const [verb = '', path = ''] = process.argv.slice(2);
if (!(path ? ['export', 'import'] : ['check']).includes(verb)) {
  stopWith(['Usage: npm run uploads -- check | export <folder> | import <folder>']);
}
if (verb === 'import' && !existsSync(path)) {
  stopWith([`There is no folder ${path}.`]);
}

const store = await openFiles(readSettings(uploadSettings));
const folder = path ? filesInFolder(path) : undefined;
const {found, copied, missing} = await withDatabase(database =>
  folder && verb === 'export'
    ? surveyUploads(database, folder, store)
    : surveyUploads(database, store, folder),
);
missing.forEach(name => console.error(`Missing: ${name}`));
console.log(`Files in place: ${found}. Copied: ${copied}. Missing: ${missing.length}.`);
process.exitCode = missing.length === 0 ? 0 : 1;

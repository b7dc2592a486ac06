import {stopWith} from '../../server/platform/readSettings';
import {toolingIn} from './releaseSources';

const folders = process.argv.slice(2);
if (folders.length === 0) {
  stopWith(['Usage: npm run check-release -- <folder of bundles and their source maps>…']);
}
const found = folders.flatMap(folder => toolingIn(folder).map(file => `${folder} holds ${file}`));
if (found.length > 0) {
  stopWith(found);
}
console.log(`Nothing from dev/, test/ or bench/ is in ${folders.join(', ')}.`);

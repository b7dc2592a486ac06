import {buildServer} from '../build';
import {serverFile} from '../platform/serverFile';

await buildServer(serverFile('dist'));

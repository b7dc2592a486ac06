import {filesInFolder} from '../../server/partners/files';
import {testFilesContract} from '../support/filesContract';
import {temporaryFolder} from '../support/installation';

testFilesContract(filesInFolder(temporaryFolder()));

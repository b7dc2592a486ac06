import {pictureRoute, uploadRoute} from '../../models/uploads';
import {readPicture} from '../usecases/uploads/readPicture';
import {uploadPicture} from '../usecases/uploads/uploadPicture';
import {serve} from './endpoint';

export const uploadEndpoints = [
  serve(uploadRoute, ({context, caller, body}) => uploadPicture(context, caller, body)),
  serve(pictureRoute, ({context, params, query}) => readPicture(context, params.id, query)),
];

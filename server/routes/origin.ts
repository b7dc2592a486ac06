import {checkOriginAsUserRoute, checkOriginRoute, originPageRoute} from '../../models/origin';
import {checkOrigin} from '../usecases/origin/checkOrigin';
import {readOriginPage} from '../usecases/origin/readOriginPage';
import {serve} from './endpoint';

export const originEndpoints = [
  serve(checkOriginRoute, ({context, body}) => checkOrigin(context, body)),
  serve(checkOriginAsUserRoute, ({context, caller, body}) => checkOrigin(context, body, caller)),
  serve(originPageRoute, ({context, query}) => readOriginPage(context, query)),
];

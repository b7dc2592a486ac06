import {HOUR, MINUTE} from '../../models/time';
import type {Sweep} from '../platform/schedule';
import {forgetExpired} from '../usecases/accounts/forgetExpired';
import {countSales} from '../usecases/catalogue/countSales';
import type {Context} from '../usecases/context';

export const sweeps: Sweep<Context>[] = [
  {run: forgetExpired, everyMs: HOUR},
  {run: countSales, everyMs: MINUTE},
];

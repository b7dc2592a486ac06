import {HOUR} from '../../models/time';
import type {Sweep} from '../platform/schedule';
import {forgetExpired} from '../usecases/accounts/forgetExpired';
import type {Context} from '../usecases/context';

export const sweeps: Sweep<Context>[] = [{run: forgetExpired, everyMs: HOUR}];

import * as desk from '../../models/operatorDesk';
import {startUpRoute} from '../../models/startUp';
import {findMatch} from '../records/deskViews';
import {
  listUserOrders,
  readOrderFile,
  readToday,
  readUserFile,
} from '../usecases/operator/readDesk';
import {readStartUp} from '../usecases/operator/readStartUp';
import {serve} from './endpoint';

export const operatorDeskEndpoints = [
  serve(desk.todayRoute, ({context}) => readToday(context)),
  serve(startUpRoute, ({context}) => readStartUp(context)),
  serve(desk.lookUpRoute, async ({context, query}) => ({
    match: (await findMatch(context.database, query.q)) ?? null,
  })),
  serve(desk.userFileRoute, ({context, caller, params}) =>
    readUserFile(context, caller, params.id),
  ),
  serve(desk.userOrdersRoute, ({context, params, query}) =>
    listUserOrders(context, params.id, query),
  ),
  serve(desk.orderFileRoute, ({context, caller, params}) =>
    readOrderFile(context, caller, params.id),
  ),
];

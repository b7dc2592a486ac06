import {
  awaitedTransfersRoute,
  bankDeskRoute,
  giveUpTransfersRoute,
  saveStaffedHoursRoute,
} from '../../models/operatorBank';
import {oldestFirst} from '../platform/cursors';
import {readAwaitedTransfers} from '../records/statementViews';
import {giveUpTransfers, readBankDesk, saveStaffedHours} from '../usecases/statements/bankDesk';
import {serve} from './endpoint';

export const operatorBankEndpoints = [
  serve(bankDeskRoute, ({context}) => readBankDesk(context, context.database)),
  serve(saveStaffedHoursRoute, ({context, caller, body}) =>
    saveStaffedHours(context, caller, body),
  ),
  serve(awaitedTransfersRoute, ({context: {database, clock}, query}) =>
    oldestFirst(query, (after, take) => readAwaitedTransfers(database, clock.now(), after, take)),
  ),
  serve(giveUpTransfersRoute, ({context, caller, body}) =>
    giveUpTransfers(context, caller, body.ids),
  ),
];

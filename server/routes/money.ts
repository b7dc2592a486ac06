import {
  bankAccountRoute,
  banksRoute,
  requestBankCodeRoute,
  saveBankAccountRoute,
} from '../../models/bankAccounts';
import {balanceRoute, earningsRoute, payoutsRoute} from '../../models/earnings';
import {newestFirst} from '../platform/cursors';
import {readBankAccount} from '../records/bankAccounts';
import {readBalance} from '../records/earningViews';
import {readPayoutsOf} from '../records/transferViews';
import {findBanks} from '../usecases/money/findBanks';
import {listEarnings} from '../usecases/money/listEarnings';
import {requestBankCode, saveBankAccount} from '../usecases/money/saveBankAccount';
import {serve} from './endpoint';

export const moneyEndpoints = [
  serve(banksRoute, ({query}) => findBanks(query)),
  serve(bankAccountRoute, ({context: {database, clock}, caller}) =>
    readBankAccount(database, clock.now(), caller.id),
  ),
  serve(requestBankCodeRoute, ({context, caller, body, client}) =>
    requestBankCode(context, caller, body, client()),
  ),
  serve(saveBankAccountRoute, ({context, caller, body}) => saveBankAccount(context, caller, body)),
  serve(balanceRoute, ({context, caller}) => readBalance(context.database, caller)),
  serve(earningsRoute, ({context, caller, query}) => listEarnings(context, caller, query)),
  serve(payoutsRoute, ({context: {database, clock}, caller, query}) =>
    newestFirst(query, (before, take) =>
      readPayoutsOf(database, clock.now(), caller.id, before, take),
    ),
  ),
];

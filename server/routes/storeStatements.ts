import * as statements from '../../models/storeStatements';
import {
  exportStoreStatement,
  linkOperatorToStatement,
  linkToStatement,
  listStatementMonths,
} from '../usecases/money/exportStoreStatement';
import {serve} from './endpoint';

export const storeStatementEndpoints = [
  serve(statements.myStatementMonthsRoute, ({context, caller}) =>
    listStatementMonths(context, caller.storeId),
  ),
  serve(statements.myStatementLinkRoute, ({context, caller, body}) =>
    linkToStatement(context, caller.storeId, body.month),
  ),
  serve(statements.statementMonthsRoute, ({context, params}) =>
    listStatementMonths(context, params.id),
  ),
  serve(statements.statementLinkRoute, ({context, caller, params, body}) =>
    linkOperatorToStatement(context, caller, params.id, body.month),
  ),
  serve(statements.storeStatementRoute, ({context, params, query}) =>
    exportStoreStatement(context, params.id, query),
  ),
];

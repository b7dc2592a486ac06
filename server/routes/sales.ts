import {
  customerOrdersRoute,
  customerRoute,
  customerSheetLinkRoute,
  customerSheetRoute,
  customersRoute,
  customerSummaryRoute,
} from '../../models/customers';
import {overviewRoute, setComparisonRoute} from '../../models/overview';
import {setComparisonPercent} from '../records/stores';
import {exportCustomers, linkToCustomers} from '../usecases/sales/exportCustomers';
import {
  listCustomerOrders,
  listCustomers,
  readCustomer,
  summariseCustomers,
} from '../usecases/sales/readCustomers';
import {readOverview} from '../usecases/sales/readOverview';
import {serve} from './endpoint';

export const salesEndpoints = [
  serve(overviewRoute, ({context, caller, query}) => readOverview(context, caller, query.period)),
  serve(setComparisonRoute, ({context, caller, body}) =>
    context.transaction(tx => setComparisonPercent(tx, caller.storeId, body.percent)),
  ),
  serve(customersRoute, ({context, caller, query}) =>
    listCustomers(context, caller.storeId, query),
  ),
  serve(customerSummaryRoute, ({context, caller}) => summariseCustomers(context, caller.storeId)),
  serve(customerRoute, ({context, caller, params}) =>
    readCustomer(context, caller.storeId, params.id),
  ),
  serve(customerOrdersRoute, ({context, caller, params, query}) =>
    listCustomerOrders(context, caller.storeId, params.id, query),
  ),
  serve(customerSheetLinkRoute, ({context, caller}) => linkToCustomers(context, caller.storeId)),
  serve(customerSheetRoute, ({context, params, query}) =>
    exportCustomers(context, params.id, query),
  ),
];

import {healthRoute, openApiRoute} from '../../models/system';
import {sql} from '../platform/database';
import {accountEndpoints} from './accounts';
import {catalogueEndpoints} from './catalogue';
import {checkoutEndpoints} from './checkout';
import {type Endpoint, serve} from './endpoint';
import {openApiOf} from './openApi';
import {operatorEndpoints} from './operator';
import {orderEndpoints} from './orders';
import {placeEndpoints} from './places';
import {sellerOrderEndpoints} from './sellerOrders';
import {sellerProductEndpoints} from './sellerProducts';
import {storeEndpoints} from './stores';
import {uploadEndpoints} from './uploads';

let openApi: Record<string, unknown> | undefined;

export const endpoints: Endpoint[] = [
  ...accountEndpoints,
  ...placeEndpoints,
  ...uploadEndpoints,
  ...storeEndpoints,
  ...catalogueEndpoints,
  ...checkoutEndpoints,
  ...orderEndpoints,
  ...sellerProductEndpoints,
  ...sellerOrderEndpoints,
  ...operatorEndpoints,
  serve(healthRoute, async ({context}) => {
    await context.database.run(sql`SELECT`);
    return {now: context.clock.now().toISOString()};
  }),
  serve(openApiRoute, () => (openApi ??= openApiOf(endpoints.map(({contract}) => contract)))),
];

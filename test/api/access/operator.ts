import * as operator from '../../../models/operator';
import {sample} from './scene';

export const operatorSamples = [
  sample(operator.reviewedStoresRoute),
  sample(operator.storeCountsRoute),
  sample(operator.approveStoreRoute, ({seller}) => ({id: seller.store.id, reason: 'Đủ giấy tờ'})),
  sample(operator.suspendStoreRoute, ({seller}) => ({id: seller.store.id, reason: 'Hàng giả'})),
  sample(operator.auditLogRoute),
];

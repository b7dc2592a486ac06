import type {Language, Wording} from './language';
import type {OrderMove} from './orderFlow';

export type OrderEventCode = 'placed' | OrderMove;

const descriptions: Record<OrderEventCode, Wording> = {
  placed: {vi: 'Đã đặt hàng', en: 'Order placed'},
  accepted: {vi: 'Xưởng đã xác nhận', en: 'Accepted by the factory'},
  cancelled_by_buyer: {vi: 'Người mua đã hủy đơn', en: 'Cancelled by the buyer'},
  declined: {vi: 'Xưởng đã từ chối đơn', en: 'Declined by the factory'},
  store_suspended: {vi: 'Đã hủy vì gian hàng tạm ngưng', en: 'Cancelled: the store is suspended'},
};

export function describeOrderEvent(code: OrderEventCode, language: Language): string {
  return descriptions[code][language];
}

import type {Language, Wording} from './language';
import type {OrderMove, Side} from './orderFlow';

export type OrderEventCode =
  OrderMove | 'placed' | 'paid' | 'payment_failed' | 'handed_over' | 'delivery_failed' | 'refunded';

/** `tells` is who gets a notification of it. */
function event(vi: string, en: string, ...tells: Side[]): Wording & {tells: Side[]} {
  return {vi, en, tells};
}

// prettier-ignore
export const orderEvents: Record<OrderEventCode, ReturnType<typeof event>> = {
  placed: event('Đã đặt hàng', 'Order placed'),
  paid: event('Đã thanh toán', 'Payment received', 'buyer'),
  payment_failed: event('Thanh toán không thành công', 'Payment failed', 'buyer'),
  accepted: event('Xưởng đã xác nhận', 'Accepted by the factory', 'buyer'),
  handed_over: event('Xưởng đã bàn giao kiện hàng', 'Handed to the carrier'),
  picked_up: event('Đã lấy hàng tại xưởng', 'Picked up at the factory', 'buyer'),
  in_transit: event('Đang vận chuyển', 'In transit'),
  out_for_delivery: event('Đang giao đến người nhận', 'Out for delivery', 'buyer'),
  delivery_failed: event('Giao chưa thành công', 'Delivery attempt failed', 'buyer'),
  delivered: event('Giao thành công', 'Delivered', 'buyer', 'seller'),
  receipt_confirmed: event('Người mua đã nhận hàng', 'Receipt confirmed by the buyer'),
  completed: event('Đơn hàng hoàn tất', 'Order completed'),
  cancelled_by_buyer: event('Người mua đã hủy đơn', 'Cancelled by the buyer', 'seller'),
  declined: event('Xưởng đã từ chối đơn', 'Declined by the factory', 'buyer'),
  store_suspended: event('Đã hủy vì gian hàng tạm ngưng', 'Cancelled: the store is suspended', 'buyer'),
  sold_out: event('Đã hủy vì hết hàng trước khi tiền về', 'Cancelled: sold out before the money came', 'buyer'),
  payment_expired: event('Đã hủy vì quá hạn thanh toán', 'Cancelled: not paid in time', 'buyer'),
  not_accepted: event('Đã hủy vì xưởng không xác nhận kịp', 'Cancelled: not accepted in time', 'buyer', 'seller'),
  not_picked_up: event('Đã hủy vì quá hạn lấy hàng', 'Cancelled: not picked up in time', 'buyer', 'seller'),
  returned_to_sender: event('Kiện hàng đã hoàn về xưởng', 'Parcel returned to the factory', 'buyer', 'seller'),
  lost: event('Kiện hàng bị thất lạc', 'Parcel lost by the carrier', 'buyer', 'seller'),
  refunded: event('Đã hoàn tiền', 'Refunded'),
};

export function describeOrderEvent(code: OrderEventCode, language: Language): string {
  return orderEvents[code][language];
}

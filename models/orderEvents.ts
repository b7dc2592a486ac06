import type {Language, Wording} from './language';
import type {OrderMove, Side} from './orderFlow';

export type OrderEventCode =
  | OrderMove
  | 'placed'
  | 'paid'
  | 'payment_failed'
  | 'handed_over'
  | 'code_corrected'
  | 'not_scanned'
  | 'delivery_failed'
  | 'refunded';

/** `tells` is who gets a notification of it. */
export type EventWording = Wording & {tells: Side[]};

export function worded(vi: string, en: string, ...tells: Side[]): EventWording {
  return {vi, en, tells};
}

// prettier-ignore
export const orderEvents: Record<OrderEventCode, EventWording> = {
  placed: worded('Đã đặt hàng', 'Order placed'),
  paid: worded('Đã thanh toán', 'Payment received', 'buyer'),
  payment_failed: worded('Thanh toán không thành công', 'Payment failed', 'buyer'),
  accepted: worded('Xưởng đã xác nhận', 'Accepted by the factory', 'buyer'),
  handed_over: worded('Xưởng đã bàn giao kiện hàng', 'Handed to the carrier'),
  code_corrected: worded('Đã sửa mã vận đơn', 'Tracking code corrected'),
  not_scanned: worded('Đơn vị vận chuyển chưa xác nhận mã vận đơn', 'The carrier has not confirmed the tracking code', 'seller'),
  picked_up: worded('Đã lấy hàng tại xưởng', 'Picked up at the factory', 'buyer'),
  in_transit: worded('Đang vận chuyển', 'In transit'),
  out_for_delivery: worded('Đang giao đến người nhận', 'Out for delivery', 'buyer'),
  delivery_failed: worded('Giao chưa thành công', 'Delivery attempt failed', 'buyer'),
  delivered: worded('Giao thành công', 'Delivered', 'buyer', 'seller'),
  receipt_confirmed: worded('Người mua đã nhận hàng', 'Receipt confirmed by the buyer'),
  completed: worded('Đơn hàng hoàn tất', 'Order completed'),
  cancelled_by_buyer: worded('Người mua đã hủy đơn', 'Cancelled by the buyer', 'seller'),
  declined: worded('Xưởng đã từ chối đơn', 'Declined by the factory', 'buyer'),
  store_suspended: worded('Đã hủy vì gian hàng tạm ngưng', 'Cancelled: the store is suspended', 'buyer'),
  sold_out: worded('Đã hủy vì hết hàng trước khi tiền về', 'Cancelled: sold out before the money came', 'buyer'),
  payment_expired: worded('Đã hủy vì quá hạn thanh toán', 'Cancelled: not paid in time', 'buyer'),
  not_accepted: worded('Đã hủy vì xưởng không xác nhận kịp', 'Cancelled: not accepted in time', 'buyer', 'seller'),
  not_picked_up: worded('Đã hủy vì quá hạn lấy hàng', 'Cancelled: not picked up in time', 'buyer', 'seller'),
  returned_to_sender: worded('Kiện hàng đã hoàn về xưởng', 'Parcel returned to the factory', 'buyer', 'seller'),
  lost: worded('Kiện hàng bị thất lạc', 'Parcel lost by the carrier', 'buyer', 'seller'),
  return_approved: worded('Yêu cầu trả hàng được chấp nhận', 'Return approved'),
  return_closed: worded('Yêu cầu trả hàng đã đóng', 'Return closed'),
  return_refunded: worded('Đã hoàn tiền hàng trả', 'Return refunded'),
  refunded: worded('Đã hoàn tiền', 'Refunded'),
};

export function describeOrderEvent(code: OrderEventCode, language: Language): string {
  return orderEvents[code][language];
}

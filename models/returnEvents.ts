import {type EventWording, orderEvents, worded} from './orderEvents';
import type {ReturnMove} from './returnFlow';

export type ReturnEventCode =
  | ReturnMove
  | 'requested'
  | 'code_corrected'
  | 'in_transit'
  | 'out_for_delivery'
  | 'delivery_failed';

// prettier-ignore
export const returnEvents: Record<ReturnEventCode, EventWording> = {
  requested: worded('Người mua yêu cầu trả hàng', 'Return requested', 'seller'),
  approved: worded('Xưởng đồng ý nhận lại hàng', 'Return approved by the factory', 'buyer'),
  rejected: worded('Xưởng từ chối trả hàng', 'Return rejected by the factory', 'buyer'),
  unanswered: worded('Xưởng không trả lời, Tận Xưởng sẽ xử lý', 'No answer from the factory: Tận Xưởng will decide', 'buyer', 'seller'),
  appealed: worded('Người mua nhờ Tận Xưởng phân xử', 'The buyer asked Tận Xưởng to decide', 'seller'),
  not_appealed: worded('Đã hết hạn khiếu nại', 'The time to appeal has ended'),
  withdrawn: worded('Người mua đã rút yêu cầu', 'Withdrawn by the buyer', 'seller'),
  lapsed: worded('Đã đóng vì hàng không được gửi đúng hạn', 'Closed: the parcel was not sent in time', 'buyer', 'seller'),
  sent: worded('Hàng trả đã được gửi đi', 'The return parcel was sent', 'seller'),
  code_corrected: orderEvents.code_corrected,
  in_transit: orderEvents.in_transit,
  out_for_delivery: worded('Đang giao đến xưởng', 'Out for delivery to the factory'),
  delivery_failed: {...orderEvents.delivery_failed, tells: ['seller']},
  arrived: worded('Hàng trả đã đến xưởng', 'The return parcel reached the factory', 'buyer', 'seller'),
  undelivered: worded('Hàng trả chưa đến xưởng, Tận Xưởng sẽ xử lý', 'The parcel did not arrive: Tận Xưởng will decide', 'buyer', 'seller'),
  lost: worded('Hàng trả bị thất lạc, người mua vẫn được hoàn tiền', 'The parcel was lost, and the buyer is still refunded', 'buyer', 'seller'),
  disputed: worded('Xưởng khiếu nại về hàng nhận được', 'The factory disputes what arrived', 'buyer'),
  received: worded('Xưởng đã nhận lại hàng', 'Received by the factory'),
  undisputed: worded('Hàng được tính là đã nhận', 'Counted as received', 'seller'),
  ruled_return: worded('Tận Xưởng chấp nhận trả hàng', 'Tận Xưởng approved the return', 'buyer', 'seller'),
  ruled_refund: worded('Tận Xưởng quyết định hoàn tiền', 'Tận Xưởng granted a refund', 'buyer', 'seller'),
  ruled_out: worded('Tận Xưởng không chấp nhận trả hàng', 'Tận Xưởng turned the return down', 'buyer', 'seller'),
  refunded: orderEvents.refunded,
};

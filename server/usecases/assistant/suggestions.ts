import type {Wording} from '../../../models/language';

/** Replies offered as chips. The assistant must understand each when it is sent back. */
export const suggest = {
  track: {vi: 'Đơn của tôi đến đâu rồi?', en: 'Where is my order?'},
  otherOrders: {vi: 'Các đơn khác của tôi', en: 'My other orders'},
  cancel: {vi: 'Hủy đơn', en: 'Cancel order'},
  canReturn: {vi: 'Đơn này trả được không?', en: 'Can I return my order?'},
  refund: {vi: 'Khi nào được hoàn tiền?', en: 'Where is my refund?'},
  returnPolicy: {vi: 'Chính sách đổi trả', en: 'Return policy'},
  gift: {vi: 'Tìm quà dưới 500k', en: 'Find a gift under 500k'},
  bestSellers: {vi: 'Hàng nào đang bán chạy?', en: 'What is popular?'},
  cheaper: {vi: 'Có loại rẻ hơn không?', en: 'Anything cheaper?'},
  more: {vi: 'Còn mẫu khác không?', en: 'Show me others'},
  compare: {vi: 'So sánh giúp mình', en: 'Compare them'},
  price: {vi: 'Món này bao nhiêu tiền?', en: 'How much is it?'},
  stock: {vi: 'Món này có sẵn không?', en: 'Is it in stock?'},
  shipping: {vi: 'Phí ship bao nhiêu?', en: 'How much is shipping?'},
  howToBuy: {vi: 'Cách đặt hàng', en: 'How do I order?'},
  waysToPay: {vi: 'Thanh toán bằng cách nào?', en: 'How can I pay?'},
  membership: {vi: 'Thẻ thành viên có lợi gì?', en: 'What does membership give me?'},
  referral: {vi: 'Mã giới thiệu của tôi', en: 'My referral code'},
  first: {vi: 'Cái đầu tiên', en: 'The first one'},
  second: {vi: 'Cái thứ hai', en: 'The second one'},
  third: {vi: 'Cái thứ ba', en: 'The third one'},
} satisfies Record<string, Wording>;

export const openers = [suggest.track, suggest.gift, suggest.returnPolicy];
export const ordinals = [suggest.first, suggest.second, suggest.third];

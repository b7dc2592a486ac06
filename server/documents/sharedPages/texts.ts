import {say, type WordingValues} from '../../../models/language';

const vi = {
  tagline: 'Giá gốc, từ xưởng đến tay bạn',
  open: 'Mở trong ứng dụng',
  buy: 'Mua trong ứng dụng',
  install: 'Chưa có ứng dụng?',
  stuck: 'Ứng dụng chưa mở?',
  stuckHint:
    'Hãy mở liên kết này trên điện thoại đã cài Tận Xưởng. Nếu đang ở trong Zalo hay Facebook, bấm ⋯ rồi chọn mở bằng trình duyệt.',
  ask: 'Cần giúp cài ứng dụng, hãy gọi {phone} hoặc viết cho {email}.',
  from: 'Từ',
  forMembers: 'Giá thành viên',
  soldOut: 'Tạm hết hàng',
  sold: 'Đã bán',
  options: 'Phân loại',
  returns: 'Đổi trả trong {days} ngày',
  description: 'Mô tả',
  verified: 'Xưởng đã xác minh',
  onSale: 'Sản phẩm',
  nothingOnSale: 'Xưởng chưa đăng bán sản phẩm nào.',
  pricesFrom: 'Giá từ {price}',
  invitation: 'Lời mời làm thành viên',
  pitch: 'Mua hàng thẳng từ xưởng, với giá riêng cho thành viên Tận Xưởng.',
  cardFrom: 'Thẻ từ {price}',
  code: 'Mã giới thiệu',
  copy: 'Sao chép mã',
  copied: 'Đã sao chép',
  codeHint: 'Sau khi cài ứng dụng, hãy mở mục Thành viên và nhập mã này khi mua thẻ.',
  gone: 'Không tìm thấy trang này',
  goneHint: 'Sản phẩm, xưởng hoặc lời mời này không còn nữa, hoặc liên kết bị chép thiếu.',
  browse: 'Xem hàng khác trong ứng dụng',
};

const en: typeof vi = {
  tagline: 'Factory prices, straight to you',
  open: 'Open in the app',
  buy: 'Buy in the app',
  install: 'No app yet?',
  stuck: 'The app did not open?',
  stuckHint:
    'Open this link on a phone that has Tận Xưởng. Inside Zalo or Facebook, tap ⋯ and choose to open it in the browser.',
  ask: 'For help getting the app, call {phone} or write to {email}.',
  from: 'From',
  forMembers: 'Members pay',
  soldOut: 'Out of stock',
  sold: 'Sold',
  options: 'Options',
  returns: '{days}-day returns',
  description: 'Description',
  verified: 'Verified factory',
  onSale: 'Products',
  nothingOnSale: 'This factory has nothing on sale yet.',
  pricesFrom: 'From {price}',
  invitation: 'An invitation to join',
  pitch: 'Buy straight from the factory, at prices kept for Tận Xưởng members.',
  cardFrom: 'Cards from {price}',
  code: 'Referral code',
  copy: 'Copy the code',
  copied: 'Copied',
  codeHint: 'After installing the app, open Membership and enter this code when you join.',
  gone: 'This page was not found',
  goneHint: 'This product, factory or invitation is no longer here, or the link was cut short.',
  browse: 'Browse in the app',
};

export const texts = {vi, en};

export function fill(text: string, values: WordingValues): string {
  return say({vi: text, en: text}, 'vi', values);
}

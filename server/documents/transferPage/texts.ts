import type {Language} from '../../../models/language';

const vi = {
  title: 'Chuyển khoản',
  amount: 'Số tiền',
  qr: 'Mã VietQR',
  scan: 'Lưu mã rồi mở ảnh trong ứng dụng ngân hàng hoặc ví',
  bank: 'Ngân hàng',
  holder: 'Chủ tài khoản',
  number: 'Số tài khoản',
  memo: 'Nội dung',
  exactly: 'Giữ nguyên số tiền và nội dung. Đơn tự cập nhật khi tiền về.',
  byStatement:
    'Giữ nguyên số tiền và nội dung, và chỉ chuyển một lần. Nhân viên sẽ đối chiếu sao kê rồi báo cho bạn, nên bạn có thể rời trang này.',
  copy: 'Sao chép',
  copied: 'Đã sao chép',
  save: 'Lưu mã QR',
  paid: {title: 'Đã nhận được tiền', hint: 'Bạn đừng chuyển thêm bằng mã này.'},
  closed: {
    title: 'Mã này không còn dùng được',
    hint: 'Bạn đừng chuyển tiền bằng mã đã lưu. Hãy mở đơn hàng trong ứng dụng Tận Xưởng.',
  },
};

export type Texts = typeof vi;

const en: Texts = {
  title: 'Bank transfer',
  amount: 'Amount',
  qr: 'VietQR code',
  scan: 'Save the code, then open it in your bank or wallet app',
  bank: 'Bank',
  holder: 'Account holder',
  number: 'Account number',
  memo: 'Memo',
  exactly: 'Keep the amount and memo as they are. Your order updates when the money arrives.',
  byStatement:
    'Keep the amount and memo as they are, and send it once. Our staff will find it on the statement and notify you, so you can leave this page.',
  copy: 'Copy',
  copied: 'Copied',
  save: 'Save QR code',
  paid: {title: 'Your money has arrived', hint: 'Send nothing more with this code.'},
  closed: {
    title: 'This code is no longer in use',
    hint: 'Don’t pay with a saved copy. Open your order in the Tận Xưởng app.',
  },
};

export const texts: Record<Language, Texts> = {vi, en};

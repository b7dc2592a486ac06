import type {Language} from './language';

const vi = {
  title: 'Kiểm tra nguồn gốc',
  code: 'Mã nguồn gốc',
  codeHint: '12 ký tự in dưới mã QR, ở góc nhãn kiện hàng.',
  check: 'Kiểm tra',
  checkAnother: 'Kiểm tra mã khác',
  verified: 'Nhà máy đã xác minh',
  suspended: 'Đang bị đình chỉ',
  regNumber: 'Mã số đăng ký',
  province: 'Nơi gửi hàng',
  verifiedAt: 'Ngày xác minh',
  packedAt: 'Ngày đóng gói',
  goods: 'Hàng trong kiện',
  unknown: 'Tận Xưởng không cấp mã này',
  unknownHint:
    'Hãy xem lại: mã có 12 ký tự và không có 0, O, 1, I. Nếu bạn đã nhập đúng như trên nhãn, kiện hàng có thể là giả.',
  report: 'Báo cáo mã này',
};

const en: typeof vi = {
  title: 'Check origin',
  code: 'Origin code',
  codeHint: "The 12 characters under the QR, in the corner of the parcel's label.",
  check: 'Check',
  checkAnother: 'Check another code',
  verified: 'Verified factory',
  suspended: 'Suspended',
  regNumber: 'Registration number',
  province: 'Sent from',
  verifiedAt: 'Verified on',
  packedAt: 'Packed on',
  goods: 'In the parcel',
  unknown: 'Tận Xưởng did not issue this code',
  unknownHint:
    'Look again: a code has 12 characters, and never 0, O, 1 or I. If this is just what the label says, the parcel may be fake.',
  report: 'Report this code',
};

/** The words that the app's screen and the server's page share. */
export const originTexts: Record<Language, typeof vi> = {vi, en};

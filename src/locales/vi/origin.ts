import {originTexts} from '../../../models/originTexts';

export const origin = {
  ...originTexts.vi,
  screen: 'Nguồn gốc',
  scanHint: 'Quét mã trên kiện hàng',
  aim: 'Đưa mã QR ở góc nhãn kiện hàng vào khung',
  notOurs: 'Mã QR này không phải của Tận Xưởng nên không được mở.',
  denied: 'Chưa được dùng máy ảnh',
  deniedHint: 'Hãy cho phép máy ảnh trong phần cài đặt để quét, hoặc nhập mã bên dưới.',
  unavailable: 'Thiết bị này không có máy ảnh',
  unavailableHint: 'Hãy nhập mã để biết kiện hàng đến từ xưởng nào.',
  openSettings: 'Mở cài đặt',
  yours: 'Đúng là kiện hàng gửi cho bạn.',
};

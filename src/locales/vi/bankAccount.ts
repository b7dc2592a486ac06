export const bankAccount = {
  title: 'Nhận tiền',
  name: 'Tài khoản ngân hàng',
  hint: 'Nơi nhận tiền hoàn và tiền bán hàng',
  purpose: 'Tiền hoàn và tiền bán hàng của bạn được chuyển vào tài khoản này.',
  bank: 'Ngân hàng',
  number: 'Số tài khoản',
  numberHint: 'Không phải số in trên thẻ.',
  holder: 'Chủ tài khoản',
  holderHint: 'Đúng như tên đăng ký với ngân hàng.',
  save: 'Lưu tài khoản',
  saved: 'Đã lưu tài khoản ngân hàng',
  change: 'Đổi tài khoản',
  confirmChange: 'Xác nhận đổi tài khoản',
  changeHolds:
    'Để bảo vệ bạn, sau khi đổi ngân hàng hoặc số tài khoản, tiền được giữ lại 24 giờ rồi mới chuyển.',
  heldUntil: 'Tiền tạm giữ đến {{moment}}',
  heldHint: 'Tài khoản vừa được đổi. Nếu không phải bạn đổi, hãy sửa lại ngay.',
};

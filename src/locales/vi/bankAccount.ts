export const bankAccount = {
  title: 'Nhận tiền',
  name: 'Tài khoản ngân hàng',
  hint: 'Nhận tiền hoàn, hoa hồng, tiền bán hàng',
  purpose: 'Tiền hoàn, hoa hồng và tiền bán hàng được chuyển vào tài khoản này.',
  bank: 'Ngân hàng',
  number: 'Số tài khoản',
  numberHint: 'Không phải số in trên thẻ.',
  holder: 'Chủ tài khoản',
  holderHint: 'Đúng như tên đăng ký với ngân hàng.',
  save: 'Lưu tài khoản',
  saved: 'Đã lưu tài khoản ngân hàng',
  change: 'Đổi tài khoản',
  confirm: 'Xác nhận nơi nhận tiền',
  changeHolds:
    'Để bảo vệ bạn, sau khi đổi ngân hàng hoặc số tài khoản, tiền được giữ lại 24 giờ rồi mới chuyển.',
  heldUntil: 'Tiền tạm giữ đến {{moment}}',
  heldHint: 'Tài khoản vừa được đổi. Nếu không phải bạn đổi, hãy sửa lại ngay.',
};

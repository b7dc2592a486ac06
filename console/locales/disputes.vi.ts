export const disputes = {
  title: 'Tranh chấp',
  tabs: {open: 'Chờ phân xử', closed: 'Đã xử lý'},
  empty: {open: 'Không còn tranh chấp nào chờ phân xử', closed: 'Chưa có tranh chấp nào đã xử lý'},
  emptyHint:
    'Một yêu cầu trả hàng đến đây khi có bên khiếu nại, xưởng không trả lời hoặc kiện hàng không về tới xưởng.',
  buyer: 'Người mua · {{phone}}',
  seller: 'Xưởng · {{phone}}',
  decision: 'Quyết định cuối cùng',
  silent: 'Chưa nêu ý kiến nào.',
  theReturn: 'Yêu cầu trả hàng',
  theOrder: 'Đơn hàng gốc',
  openOrder: 'Xem đơn, người mua và xưởng',
  amount: 'Tiền hoàn',
  amountHint: 'Có thể hoàn một phần. Tối đa {{amount}}.',
  reason: 'Căn cứ',
  reasonHint: 'Người mua và xưởng đều đọc được.',
  final: 'Đây là quyết định cuối cùng: không sửa lại được và được ghi vào nhật ký vận hành.',
  confirm: 'Ra quyết định',
  decided: 'Đã phân xử đơn {{code}}',
  return: {
    action: 'Cho trả hàng',
    question: 'Cho người mua trả hàng?',
    consequences:
      'Bên vận chuyển được đặt ngay và người mua có 7 ngày để gửi hàng. Khi hàng về xưởng, người mua được hoàn {{amount}}.',
  },
  refund: {
    action: 'Hoàn tiền ngay',
    question: 'Hoàn tiền ngay cho người mua?',
    consequences: 'Người mua không phải gửi thêm gì. Khoản hoàn trừ vào tiền hàng của xưởng.',
  },
  reject: {
    action: 'Bác yêu cầu',
    question: 'Bác yêu cầu trả hàng?',
    consequences:
      'Yêu cầu đóng lại và những món này không thể xin trả nữa. Người mua không được hoàn tiền và xưởng giữ {{amount}}.',
  },
};

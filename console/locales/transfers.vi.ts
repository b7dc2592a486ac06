export const transfers = {
  payouts: {
    title: 'Chi trả',
    source:
      'Tiền của một đơn đến hạn trả cho xưởng khi hết thời gian đổi trả. Hoa hồng giới thiệu đến hạn sau 14 ngày.',
  },
  refunds: {
    title: 'Hoàn tiền',
    source: 'Khoản hoàn phát sinh khi hủy đơn, trả hàng hoặc người mua chuyển sai tiền.',
  },
  tabs: {due: 'Đến hạn', sending: 'Đang chuyển', paid: 'Đã chuyển'},
  empty: {
    due: 'Không có khoản nào đến hạn',
    sending: 'Không có lô nào đang chuyển',
    paid: 'Chưa có khoản nào được chuyển',
  },
  reasons: {
    earnings: 'Hoa hồng giới thiệu',
    cancelled: 'Đơn bị hủy',
    return: 'Trả hàng',
    short: 'Chuyển thiếu',
    excess: 'Chuyển thừa',
    double: 'Trả hai lần',
    membership: 'Thẻ thành viên',
    late: 'Tiền về sau khi đơn hủy',
  },
  waitingFor: {
    gateway: 'Cổng thanh toán đang tự hoàn về ví. Không chuyển khoản.',
    balance: 'Tiền hoàn cho khách đã trừ hết số dư. Chờ có khoản thu mới.',
    suspension: 'Gian hàng bị đình chỉ. Tiền được giữ đến khi gỡ đình chỉ.',
    account: 'Người nhận chưa có tài khoản ngân hàng. Ứng dụng đã nhắc họ.',
    account_change: 'Người nhận vừa đổi tài khoản. Tiền được giữ 24 giờ.',
  },
  reference: 'Mã giao dịch: {{note}}',
  lastFailure: 'Lần trước không thành: {{note}}',
  choose: 'Chọn khoản {{memo}} của {{payee}}',
  chooseReady_one: 'Chọn {{count}} khoản chuyển được',
  chooseReady_other: 'Chọn {{count}} khoản chuyển được',
  chosen_one: 'Đã chọn {{count}} khoản',
  chosen_other: 'Đã chọn {{count}} khoản',
  start: {
    action: 'Tạo lô chuyển',
    question: 'Tạo lô gồm {{what}}?',
    consequences:
      'Số tiền và tài khoản sẽ được chốt, không ai đưa được các khoản này vào lô khác. Bảng kê sẽ tải về ngay: chỉ nộp cho ngân hàng một lần.',
  },
  downloaded: 'Đã tải bảng kê của lô {{name}}',
  notDownloaded: 'Chưa tải được bảng kê của lô {{name}}. {{why}}',
  sendingHint:
    'Nộp mỗi bảng kê cho ngân hàng đúng một lần. Khi có sao kê, chọn các khoản rồi ghi nhận kết quả.',
  batch: 'Lô {{name}}',
  batchTotal_one: '{{count}} khoản, {{total}}',
  batchTotal_other: '{{count}} khoản, {{total}}',
  chooseBatch: 'Chọn cả lô {{name}}',
  again: {
    action: 'Tải lại bảng kê',
    question: 'Tải lại bảng kê của lô {{name}}?',
    consequences:
      'Người tạo lô có thể đã nộp bảng kê này. Nộp lần nữa là trả tiền hai lần. Hãy xem sao kê và các lệnh đang chờ duyệt ở ngân hàng trước.',
  },
  movedOn: {
    title: 'Lô này vừa thay đổi',
    message: 'Có khoản bạn chọn đã được ghi nhận. Hãy xem lại danh sách.',
  },
  record: 'Ghi nhận',
  paid: {
    action: 'Đã chuyển xong',
    question: 'Ngân hàng đã chuyển {{what}}?',
    consequences: 'Các khoản này được ghi sổ là đã trả và người nhận được báo. Không thể hoàn tác.',
    note: 'Mã giao dịch của ngân hàng',
    done: 'Đã ghi nhận chuyển {{total}}',
  },
  failed: {
    action: 'Không thành',
    question: 'Ngân hàng không chuyển {{what}}?',
    consequences:
      'Các khoản này trở lại mục Đến hạn để chuyển lần nữa, và người nhận được nhắc kiểm tra tài khoản. Nếu ngân hàng còn đang xử lý, hãy chờ.',
    note: 'Lý do ngân hàng đưa ra',
    checked: 'Tôi đã xem sao kê: tiền chưa đi, hoặc đã được trả về',
    mustCheck: 'Hãy xem sao kê trước, để không trả hai lần',
    done: '{{total}} đã trở lại mục Đến hạn',
  },
};

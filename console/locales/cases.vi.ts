export const cases = {
  title: 'Vụ việc',
  tabs: {open: 'Cần xử lý', closed: 'Đã đóng'},
  empty: {open: 'Không có vụ việc nào cần xử lý', closed: 'Chưa có vụ việc nào được đóng'},
  emptyHint: 'Tiền không khớp và kiện hàng bất thường sẽ hiện ở đây.',
  facts: {
    order: 'Đơn hàng',
    tracking: 'Mã vận đơn',
    store: 'Xưởng',
    buyer: 'Người mua',
    memo: 'Nội dung chuyển',
  },
  openOrder: 'Xem đơn hàng',
  noMemo: 'Để trống',
  resolve: 'Xử lý',
  remedy: 'Cách xử lý',
  chooseRemedy: 'Hãy chọn một cách xử lý',
  orderCode: 'Mã đơn hàng',
  note: 'Căn cứ',
  noteHint: 'Ví dụ mã giao dịch, hay bạn đã gọi cho ai. Được lưu vào nhật ký.',
  close: 'Đóng vụ việc',
  resolved: 'Đã đóng vụ việc',
  mended: 'Tự đóng vì không còn gì phải xử lý',
  stories: {
    short_payment: {
      title: 'Người mua trả thiếu',
      text: 'Người mua còn thiếu {{amount}} và đã được nhắc trả nốt. Nếu hết 30 phút thanh toán, đơn tự hủy và phần đã trả được hoàn lại.',
    },
    unmatched_payment: {
      title: 'Tiền về không rõ đơn',
      text: 'Sàn nhận được {{amount}}, nhưng nội dung chuyển không khớp đơn nào. Tiền này vẫn là của người gửi cho đến khi tìm ra đơn.',
    },
    carrier_short: {
      title: 'Bên vận chuyển nộp thiếu',
      text: 'Bên vận chuyển còn nợ sàn {{amount}} cho kiện này. Nếu là tiền thu hộ, xưởng chưa được trả cho đến khi vụ việc đóng.',
    },
    carrier_overdue: {
      title: 'Tiền thu hộ quá hạn',
      text: 'Đã giao hơn 7 ngày mà bên vận chuyển chưa nộp {{amount}} cho sàn. Xưởng chưa được trả cho đến khi vụ việc đóng.',
    },
    carrier_excess: {
      title: 'Bên vận chuyển nộp thừa',
      text: 'Bên vận chuyển nộp nhiều hơn số phải nộp cho kiện này. Sàn đang nợ lại họ {{amount}}.',
    },
    carrier_lost: {
      title: 'Đòi bồi thường kiện thất lạc',
      text: 'Bên vận chuyển làm mất kiện hàng và nợ sàn {{amount}} tiền hàng. Sàn đã ứng trước, nên xưởng và người mua không phải chờ.',
    },
    silent_parcel: {
      title: 'Kiện hàng mất tin',
      text: 'Đã 10 ngày bên vận chuyển không báo gì về kiện này. Hãy hỏi họ và người mua. Xưởng chưa được trả, người mua chưa được hoàn.',
    },
    unscanned_parcel: {
      title: 'Bên vận chuyển chưa xác nhận kiện hàng',
      text: 'Xưởng báo đã gửi kiện này, nhưng chưa bảng nào có mã của nó. Hãy tải lên bảng trạng thái mới nhất, hoặc nhờ xưởng kiểm tra lại mã. Có tin về kiện là vụ việc tự đóng.',
    },
    contradicting_event: {
      title: 'Tin vận chuyển mâu thuẫn',
      text: 'Bên vận chuyển báo “{{event}}” cho một kiện đã kết thúc theo cách khác. Đơn và tiền không thay đổi. Hãy hỏi họ kiện hàng đang ở đâu.',
    },
    not_cancelled: {
      title: 'Không hủy được vận đơn',
      text: 'Kiện này không còn cần giao, nhưng bên vận chuyển đang giữ kiện hoặc không chịu hủy vận đơn. Hãy đề nghị họ dừng giao và trả kiện cho người gửi.',
    },
  },
  remedies: {
    topUp: {
      title: 'Sàn bù phần thiếu',
      result:
        'Sàn chịu {{amount}}. Đơn được coi là đã thanh toán và xưởng có thể nhận. Chỉ bù được tối đa bằng cước vận chuyển.',
    },
    refund: {
      title: 'Hoàn phần đã trả',
      result: 'Phần đã trả chuyển sang mục Hoàn tiền. Đơn vẫn chưa thanh toán.',
    },
    match: {
      title: 'Gán cho một đơn',
      result:
        '{{amount}} được tính cho đơn đó. Nếu dư hoặc đơn đã hủy, tiền được hoàn cho người mua của đơn.',
    },
    counted: {
      title: 'Đã ghi ở chỗ khác',
      result:
        'Dùng cho tiền thu hộ bên vận chuyển nộp về, hoặc khoản chi bị ngân hàng trả lại. {{amount}} không bị tính hai lần.',
    },
    sent_back: {
      title: 'Đã trả lại người gửi',
      result: 'Chỉ ghi sổ. Bạn phải tự chuyển trả {{amount}} ở ngân hàng trước.',
    },
    keep: {
      title: 'Ghi là tiền của sàn',
      result: 'Sàn giữ {{amount}}, và không ai được hoàn khoản này.',
    },
    settled: {
      title: 'Bên vận chuyển đã trả',
      result: 'Ghi sổ {{amount}} đã về tài khoản của sàn. Hãy xem sao kê trước.',
    },
    cover: {
      title: 'Sàn chịu khoản này',
      result: 'Sàn mất {{amount}} và thôi đòi. Xưởng vẫn nhận đủ tiền.',
    },
    repaid: {
      title: 'Đã trả lại bên vận chuyển',
      result: 'Chỉ ghi sổ. Bạn phải tự chuyển trả hoặc cấn trừ {{amount}} trước.',
    },
    delivered: {
      title: 'Kiện đã giao',
      result: 'Đơn thành đã giao, và hạn đổi trả tính từ bây giờ.',
    },
    lost: {
      title: 'Kiện đã thất lạc',
      result:
        'Đơn bị hủy, người mua nhận lại tiền đã trả, xưởng nhận đủ tiền hàng, và sàn đòi bên vận chuyển.',
    },
    wait: {title: 'Chờ thêm 10 ngày', result: 'Nếu vẫn không có tin, vụ việc sẽ mở lại.'},
    waitForScan: {title: 'Chờ thêm 5 ngày', result: 'Nếu vẫn không có tin, vụ việc sẽ mở lại.'},
    not_picked_up: {
      title: 'Kiện chưa hề được gửi',
      result: 'Đơn bị hủy, hàng về lại kho, và người mua nhận lại tiền đã trả.',
    },
    noted: {title: 'Đã ghi nhận', result: 'Đóng vụ việc. Đơn và tiền giữ nguyên.'},
  },
};

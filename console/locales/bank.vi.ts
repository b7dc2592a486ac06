export const bank = {
  title: 'Sao kê ngân hàng',
  tabs: {statements: 'Sao kê', awaited: 'Đơn chờ sao kê', hours: 'Giờ trực'},
  offer: {
    none: {
      title: 'Sàn chưa có tài khoản nhận tiền',
      text: 'Người mua chưa thể chuyển khoản. Hãy nhờ người quản trị máy chủ khai báo tài khoản ngân hàng.',
    },
    webhook: {
      title: 'Ngân hàng tự báo tiền về',
      text: 'Người mua chuyển khoản được suốt ngày đêm. Bạn vẫn có thể tải sao kê lên để tìm khoản bị báo sót.',
    },
    open: {
      title: 'Đang nhận chuyển khoản',
      text: 'Đơn chỉ được ghi là đã trả khi bạn áp dụng sao kê. Hãy tải sao kê hôm nay lên thường xuyên, và một lần nữa trước khi nghỉ.',
    },
    closed: {
      title: 'Đang ngoài giờ trực',
      text: 'Người mua chọn được chuyển khoản trở lại từ {{moment}}.',
    },
    unstaffed: {
      title: 'Chưa có giờ trực',
      text: 'Người mua chưa thể chọn chuyển khoản, cho tới khi bạn cho biết giờ nào có người tải sao kê lên.',
    },
  },
  hours: {
    set: 'Đặt giờ trực',
    week: 'Giờ có người tải sao kê',
    hint: 'Theo giờ Việt Nam. Người mua có 30 phút để trả, nên sàn ngừng nhận đơn chuyển khoản 30 phút trước giờ nghỉ.',
    days: {
      mon: 'Thứ Hai',
      tue: 'Thứ Ba',
      wed: 'Thứ Tư',
      thu: 'Thứ Năm',
      fri: 'Thứ Sáu',
      sat: 'Thứ Bảy',
      sun: 'Chủ nhật',
    },
    staffed: 'Có người trực',
    off: 'Nghỉ',
    from: 'Từ',
    to: 'Đến',
    holiday: 'Nghỉ lễ, từ bây giờ đến hết ngày',
    holidayHint: 'Sau ngày này, giờ trực tự có hiệu lực trở lại.',
    noHoliday: 'Không nghỉ',
    save: 'Lưu giờ trực',
    saved: 'Đã lưu giờ trực',
  },
  awaited: {
    hint: 'Hàng của các đơn này được giữ cho tới khi sao kê cho biết tiền đã về hay chưa.',
    upload: 'Tải sao kê lên',
    empty: 'Không có đơn nào chờ sao kê',
    emptyHint: 'Đơn chuyển khoản hiện ở đây từ lúc người mua mở mã VietQR.',
    memo: 'Nội dung: {{references}}',
    payBy: 'Được trả đến {{time}}',
    heldUntil: 'Đã hết giờ trả. Tự hủy lúc {{moment}}',
    mayBePaid:
      'Có một khoản đúng số tiền này nhưng không ghi mã đơn. Hãy hỏi người mua trước khi hủy.',
    seeCases: 'Xem vụ việc',
    cancel: 'Hủy vì chưa trả',
    cancelAll: 'Hủy {{total}} đơn đã hết giờ trả',
    keep: 'Chờ tiếp',
    question_one: 'Ngân hàng không có khoản này?',
    question_other: 'Ngân hàng không có {{count}} khoản này?',
    consequences:
      'Hãy xem tài khoản tới thời điểm này trước. Đơn bị hủy không khôi phục được, và tiền về sau đó phải hoàn lại.',
    done: 'Đã hủy và trả hàng về kho',
  },
};

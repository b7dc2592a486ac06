export const pay = {
  action: 'Thanh toán',
  page: 'Trang thanh toán',
  holding: 'Đang giữ hàng cho bạn',
  awaited: 'Chờ thanh toán',
  orCancelled: 'Hết giờ, đơn sẽ tự hủy',
  left: 'Còn {{time}}',
  by: 'Trước {{time}}',
  together: 'Trả một lần cho cả {{together}} đơn đặt cùng nhau.',
  short: 'Đã nhận {{received}}. Bạn trả nốt {{due}} nhé.',
  byTransfer: 'Trả bằng chuyển khoản',
  seeOrder: 'Xem đơn',
  failed: {
    title: 'Thanh toán chưa thành công',
    hint: 'Đơn vẫn còn, nhưng hàng không được giữ nữa. Hãy thử lại để giữ hàng và trả tiền.',
  },
  soldOut:
    'Có món trong đơn vừa được người khác mua mất. Bạn có thể hủy đơn, hoặc thử lại khi xưởng thêm hàng.',
  expired: 'Đã hết giờ thanh toán',
  awaitsStatement: {
    title: 'Đang chờ đối chiếu sao kê',
    hint: 'Đã hết giờ trả, bạn đừng chuyển thêm. Nếu bạn đã chuyển, hàng vẫn được giữ và bạn sẽ nhận thông báo khi nhân viên thấy tiền về.',
  },
  cancelled: 'Đơn đã hủy',
  sendNoMore: 'Bạn đừng chuyển tiền nữa. Tiền đã trả cho đơn bị hủy sẽ được hoàn đủ.',
  unavailable: {
    title: 'Chưa mở được trang thanh toán',
    hint: 'Hàng vẫn được giữ cho bạn. Hãy thử lại sau giây lát.',
  },
  offline: {
    title: 'Cần có mạng để thanh toán',
    hint: 'Nếu bạn đã trả, đơn sẽ cập nhật ngay khi có mạng trở lại.',
  },
  checking: {
    title: 'Đang chờ ví xác nhận',
    hint: 'Nếu bạn đã trả, màn hình sẽ tự cập nhật. Bạn không cần trả lần nữa.',
    reopen: 'Mở lại trang thanh toán',
  },
  state: {
    label: 'Tình trạng',
    unpaid: 'Chưa trả',
    paid: 'Đã trả đủ',
    refunding: 'Chờ hoàn tiền',
    refunded: 'Đã hoàn lại',
    nothingDue: 'Không cần trả',
  },
  noWallet: 'Không mở được {{wallet}}. Hãy cài ứng dụng này hoặc chọn ví khác.',
  copy: 'Sao chép {{label}}: {{text}}',
  copied: 'Đã sao chép {{text}}',
  notCopied: 'Chưa sao chép được. Hãy thử lại.',
  notSaved: 'Chưa lưu được mã. Bạn có thể chụp màn hình.',
};

export const refunds = {
  title: 'Tiền hoàn',
  reason: {
    cancelled: 'Đơn bị hủy',
    return: 'Hàng trả lại',
    short: 'Trả chưa đủ',
    excess: 'Trả thừa',
    double: 'Trả hai lần',
    membership: 'Thẻ thành viên',
    late: 'Tiền về sau khi hủy',
  },
  standing: {
    due: 'Sẽ chuyển vào tài khoản của bạn',
    sending: 'Ngân hàng đang chuyển cho bạn',
    paid: 'Đã hoàn lúc {{at}}',
    gateway: 'Đang hoàn về ví của bạn',
    account: 'Bạn cần thêm tài khoản ngân hàng để nhận',
    account_change: 'Tạm giữ 24 giờ cho an toàn vì đây là tài khoản mới',
  },
  addAccount: 'Thêm tài khoản',
};

export const security = {
  title: 'Bảo mật',
  name: 'Bảo mật và dữ liệu',
  hint: 'Thiết bị, tải dữ liệu, xóa tài khoản',
  advice: 'Đừng đưa mã xác nhận cho ai',
  adviceDetail: 'Tận Xưởng, xưởng và người giao hàng không bao giờ cần mã của bạn.',
  access: 'Truy cập',
  data: 'Dữ liệu của bạn',
  codeSentTo: 'Để chắc chắn đây là bạn, hãy nhập mã vừa gửi tới {{phone}}.',
  devices: {
    title: 'Thiết bị',
    name: 'Thiết bị đã đăng nhập',
    hint: 'Xem và đăng xuất từ xa',
    unnamed: 'Thiết bị không tên',
    current: 'Máy này',
    firstSeen: 'Đăng nhập',
    lastSeen: 'Dùng gần nhất',
    now: 'Đang dùng',
    signOut: 'Đăng xuất',
    signOutOne: 'Đăng xuất {{name}}',
    signOutOthers: 'Đăng xuất các máy khác',
    signOutMessage:
      'Có hiệu lực ngay. Nếu có máy không phải của bạn, hãy kiểm tra cả tài khoản ngân hàng và tài khoản liên kết.',
    signedOut: 'Đã đăng xuất từ xa',
  },
  lock: {
    fingerprint: 'Khóa bằng vân tay',
    face: 'Khóa bằng khuôn mặt',
    hint: 'Khi mở ứng dụng và sau 1 phút rời đi',
    prompt: 'Xác nhận đây là bạn',
    locked: 'Ứng dụng đang khóa',
    refused: 'Chưa nhận ra bạn. Hãy thử lại, hoặc đăng xuất rồi đăng nhập bằng số điện thoại.',
    unlock: 'Mở khóa',
    signOut: 'Đăng xuất',
    unchanged: 'Chưa nhận ra bạn nên cài đặt không đổi',
  },
  linked: {
    title: 'Tài khoản liên kết',
    since: 'Đăng nhập không cần mã, từ {{date}}',
    remove: 'Gỡ',
    removeOne: 'Gỡ {{name}}',
    removeMessage:
      'Tài khoản này sẽ không mở được Tận Xưởng của bạn nữa. Máy đã đăng nhập vẫn dùng được cho tới khi bạn đăng xuất máy đó.',
    removed: 'Đã gỡ liên kết',
  },
  export: {
    title: 'Tải dữ liệu của tôi',
    hint: 'Mọi thứ Tận Xưởng lưu về bạn',
    message:
      'Trình duyệt sẽ lưu một tệp JSON có hồ sơ, địa chỉ, đơn hàng, tài khoản ngân hàng và các dữ liệu khác của bạn. Hãy giữ kín tệp này. Đường dẫn tới ảnh riêng tư trong tệp hết hạn sau khoảng một ngày.',
    download: 'Tải về',
  },
  deletion: {
    title: 'Xóa tài khoản',
    hint: 'Xóa vĩnh viễn dữ liệu cá nhân',
    notYet: 'Chưa xóa được lúc này',
    notYetDetail: 'Để không ai mất hàng hay mất tiền, những việc sau cần xong trước.',
    until: 'Đến {{moment}}',
    final: 'Không thể hoàn tác',
    finalDetail: 'Sau này bạn vẫn dùng được số điện thoại này để mở một tài khoản mới.',
    whatHappens: 'Khi bạn xóa',
    consequences: {
      erased: {
        title: 'Dữ liệu cá nhân bị xóa',
        subtitle:
          'Số điện thoại, tên, e-mail, địa chỉ, tài khoản ngân hàng, ảnh, lời đánh giá và thông báo.',
      },
      store: {title: 'Gian hàng đóng hẳn', subtitle: 'Mọi sản phẩm rời khỏi sàn ngay.'},
      membership: {
        title: 'Thẻ thành viên kết thúc',
        subtitle: 'Những ngày còn lại không được hoàn tiền.',
      },
      kept: {
        title: 'Sổ sách được giữ lại',
        subtitle:
          'Số tiền, mặt hàng và số sao của các đơn cũ, không kèm tên hay số điện thoại của bạn.',
      },
    },
    getCode: 'Nhận mã để xóa',
    lastStep: 'Bước cuối cùng',
    forGood: 'Xóa vĩnh viễn',
    done: 'Tài khoản của bạn đã được xóa',
  },
};

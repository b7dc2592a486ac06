export const startUp = {
  title: 'Chuẩn bị mở sàn',
  progress: 'Đã xong {{done}}/{{total}}',
  steps: {
    https: {
      title: 'Đưa máy chủ lên địa chỉ HTTPS',
      blocks:
        'Chưa có thì ứng dụng trên điện thoại không kết nối được, và liên kết chia sẻ không mở được ứng dụng.',
    },
    shipping: {
      title: 'Nhập bảng cước hoặc kết nối đơn vị vận chuyển',
      blocks: 'Chưa có cước thì không ai đặt được hàng.',
    },
    bankAccount: {
      title: 'Khai tài khoản ngân hàng của sàn',
      blocks: 'Chưa có thì khách không chuyển khoản được, cho cả đơn hàng lẫn thẻ thành viên.',
    },
    transfers: {
      title: 'Đặt giờ trực hoặc kết nối webhook ngân hàng',
      blocks: 'Chưa có ai xác nhận tiền về thì trang thanh toán không cho chọn chuyển khoản.',
    },
    appStores: {
      title: 'Khai địa chỉ tải ứng dụng',
      blocks: 'Chưa có thì người nhận liên kết chia sẻ không có nút để cài ứng dụng.',
    },
    appLinks: {
      title: 'Cho liên kết chia sẻ mở thẳng ứng dụng',
      blocks: 'Chưa có thì liên kết luôn mở trang web trước, kể cả khi máy đã cài ứng dụng.',
    },
    firstStore: {
      title: 'Duyệt xưởng đầu tiên',
      blocks: 'Chủ xưởng đăng ký trong ứng dụng, và chỉ bán được sau khi bạn duyệt.',
    },
    firstProduct: {
      title: 'Nhắc xưởng đăng bán sản phẩm đầu tiên',
      blocks: 'Chưa có hàng thì trang chủ của khách còn trống. Số của chủ xưởng có trên thẻ xưởng.',
    },
  },
  inSettings: 'Nhờ người quản trị máy chủ đặt các biến môi trường sau, rồi khởi động lại máy chủ.',
  settings: {
    PUBLIC_URL: 'Địa chỉ công khai của máy chủ, bắt đầu bằng https://',
    BANK_BIN: 'Mã 6 số của ngân hàng, ví dụ 970436 là Vietcombank',
    BANK_ACCOUNT_NUMBER: 'Số tài khoản nhận tiền của khách',
    BANK_ACCOUNT_HOLDER: 'Tên chủ tài khoản, đúng như ngân hàng ghi',
    PLAY_STORE_URL: 'Trang của ứng dụng trên Google Play, nếu đã phát hành',
    APP_STORE_URL: 'Trang của ứng dụng trên App Store, nếu đã phát hành',
    ANDROID_CERT_SHA256:
      'Cho Android: vân tay SHA-256 của khóa ký ứng dụng, xem trong Play Console',
    APPLE_TEAM_ID: 'Cho iPhone: Team ID gồm 10 ký tự trong tài khoản Apple Developer',
  },
};

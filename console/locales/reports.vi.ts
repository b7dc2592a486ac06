export const reports = {
  title: 'Báo cáo vi phạm',
  tabs: {open: 'Chờ xử lý', closed: 'Đã xử lý'},
  empty: {open: 'Không có báo cáo nào đang chờ', closed: 'Chưa xử lý báo cáo nào'},
  emptyHint: 'Bài viết, đánh giá, sản phẩm và mã lạ mà người dùng báo cáo sẽ hiện ở đây.',
  kinds: {
    review: 'Đánh giá',
    product: 'Sản phẩm',
    post: 'Bài viết',
    reply: 'Câu trả lời',
    code: 'Mã nguồn gốc lạ',
  },
  reporters_one: '{{count}} người báo cáo',
  reporters_other: '{{count}} người báo cáo',
  guest: 'Ẩn danh',
  reply: 'Xưởng trả lời: {{reply}}',
  reason: 'Lý do',
  readByAuthor: 'Người đăng sẽ đọc được lý do này.',
  keptInLog: 'Chỉ lưu trong nhật ký vận hành.',
  taken_down: {
    action: 'Gỡ xuống',
    done: 'Đã gỡ',
    post: 'Bài viết và mọi câu trả lời của nó bị ẩn ngay với tất cả mọi người.',
    reply: 'Câu trả lời bị ẩn ngay với tất cả mọi người. Bài viết vẫn còn.',
    review:
      'Đánh giá cùng ảnh và câu trả lời của nó bị ẩn ngay, và không còn tính vào điểm. Người mua không thể đánh giá lại sản phẩm này.',
    product:
      'Sản phẩm ngừng bán ngay và xưởng không thể tự đăng lại. Các đơn đã đặt vẫn giữ nguyên.',
  },
  dismissed: {
    action: 'Đóng báo cáo',
    done: 'Đã đóng',
    any: 'Không có gì bị gỡ và không ai nhận thông báo.',
  },
  restored: {
    action: 'Khôi phục',
    done: 'Đã khôi phục',
    post: 'Bài viết và các câu trả lời hiện lại, trừ khi người viết đã xóa.',
    reply: 'Câu trả lời hiện lại, trừ khi người viết đã xóa.',
    review: 'Đánh giá hiện lại và được tính vào điểm như trước.',
    product: 'Sản phẩm thành bản nháp, và xưởng có thể đăng bán lại.',
  },
};

export const lives = {
  title: 'Buổi live',
  empty: {
    live: 'Không có buổi live nào đang phát',
    scheduled: 'Không có buổi live nào sắp phát',
    ended: 'Chưa có buổi live nào kết thúc',
  },
  endedBy: {
    seller: 'Xưởng tự kết thúc',
    silence: 'Tự kết thúc vì mất hình',
    operator: 'Bị nhân viên vận hành dừng',
  },
  watch: 'Xem',
  stop: 'Dừng phát',
  question: 'Dừng buổi live của {{storeName}}?',
  consequences:
    'Video bị ngắt ngay với mọi người xem và không phát tiếp được. Gian hàng và các đơn đã đặt không bị ảnh hưởng.',
  reason: 'Lý do',
  reasonHint: 'Chủ xưởng sẽ đọc được lý do này.',
  stopped: 'Đã dừng buổi live của {{storeName}}',
};

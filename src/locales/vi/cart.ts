export const cart = {
  memberSaving: 'Giá thành viên giúp bạn bớt {{amount}}',
  choose: 'Chọn {{name}}',
  remove: 'Xóa {{name}}',
  removed: 'Đã xóa khỏi giỏ',
  flags: {withdrawn: 'Ngừng bán', soldOut: 'Hết hàng', short: 'Chỉ còn {{stock}}'},
  takeRest: 'Giảm từ {{qty}} xuống {{stock}}',
  subtotal: 'Tạm tính',
  checkOut: 'Mua hàng',
  empty: 'Giỏ hàng đang trống',
  emptyHint: 'Chọn hàng chính hãng với giá gốc từ các nhà máy.',
};

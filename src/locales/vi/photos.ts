export const photos = {
  library: 'Chọn từ thư viện',
  camera: 'Chụp ảnh mới',
  cover: 'Ảnh bìa',
  numbered: 'ảnh {{number}}',
  refused: 'Có ảnh chưa thêm được. {{reason}}.',
  tooMany: 'Tối đa {{most}} ảnh. Những ảnh chọn thừa chưa được thêm.',
  denied: 'Tận Xưởng cần quyền dùng máy ảnh và thư viện để thêm ảnh.',
  unavailable: 'Máy này không mở được mục đó. Hãy thử cách còn lại.',
  openSettings: 'Mở cài đặt',
};

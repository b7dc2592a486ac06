import {fold} from '../../server/language/fold';

/** Our categories, and what other Vietnamese marketplaces call them. */
const NAMES: Record<string, string[]> = {
  home: ['Nhà cửa & đời sống'],
  food: ['Bách hóa online', 'Thực phẩm, đồ uống'],
  clothing: ['Thời trang nam', 'Thời trang nữ', 'Thời trang trẻ em', 'Quần áo'],
  shoes: ['Giày dép nam', 'Giày dép nữ', 'Giày dép'],
  appliances: ['Thiết bị điện gia dụng', 'Điện lạnh', 'Điện gia dụng'],
  crafts: ['Gốm sứ, thủ công'],
  beauty: ['Sắc đẹp', 'Làm đẹp'],
  bags: ['Balo & túi ví nam', 'Túi ví nữ'],
  baby: ['Mẹ & bé'],
  toys: ['Đồ chơi'],
  health: ['Sức khỏe'],
  accessories: ['Phụ kiện & trang sức nữ', 'Đồng hồ'],
  electronics: ['Thiết bị điện tử', 'Máy ảnh & máy quay phim', 'Thiết bị thông minh & linh kiện'],
  phones: ['Điện thoại & phụ kiện'],
  computers: ['Máy tính & laptop'],
  sports: ['Thể thao & du lịch'],
  vehicles: ['Ô tô & xe máy & xe đạp'],
  tools: ['Dụng cụ & thiết bị tiện ích'],
  cleaning: ['Giặt giũ & chăm sóc nhà cửa'],
  stationery: ['Nhà sách online'],
  pets: ['Chăm sóc thú cưng'],
};

const byName = new Map(
  Object.entries(NAMES).flatMap(([id, names]) => [id, ...names].map(name => [fold(name), id])),
);

export function categoryNamed(name: string): string {
  return byName.get(fold(name)) ?? 'other';
}

import type {TableShape} from '../../documents/sheets/readTable';

function inUnits(names: string[], units: string[]): string[] {
  return names.flatMap(name => units.map(unit => `${name} (${unit})`));
}

function inDong(...names: string[]): string[] {
  return [...names, ...inUnits(names, ['đ', 'VND', 'đồng'])];
}

const weights = ['Trọng lượng', 'Weight', 'Cân nặng', 'Khối lượng'];

/**
 * An export uses each column's first heading in Vietnamese, and its second in English. A column
 * that is not here, such as the cost `Giá vốn`, never leaves the sheet reader.
 */
export const headings = {
  code: ['Mã sản phẩm', 'Product code', 'Mã SP', 'Product ID'],
  title: ['Tên sản phẩm', 'Product name', 'Tên hàng', 'Tên hàng hóa', 'Tên SP'],
  label: ['Tên phân loại', 'Option', 'Phân loại', 'Variation name'],
  attributes: ['Thuộc tính'],
  sku: ['SKU', 'SKU', 'Mã hàng', 'Mã hàng hóa', 'Mã SKU'],
  parentSku: ['Mã HH Liên quan'],
  price: inDong('Giá bán', 'Price', 'Giá'),
  memberPrice: inDong('Giá thành viên', 'Member price'),
  stock: ['Tồn kho', 'Stock', 'Số lượng', 'Số lượng tồn', 'Quantity'],
  grams: [...inUnits(weights, ['g']), ...weights, ...inUnits(weights, ['gam', 'gram', 'gr'])],
  kilograms: inUnits(weights, ['kg']),
  category: ['Danh mục', 'Category', 'Ngành hàng'],
  group: ['Nhóm hàng(3 Cấp)', 'Nhóm hàng'],
  returnDays: ['Số ngày đổi trả', 'Return days'],
  description: ['Mô tả', 'Description', 'Mô tả sản phẩm'],
  links: ['Hình ảnh', 'Pictures', 'Hình ảnh (url1,url2...)', 'Ảnh', 'Link ảnh'],
  trading: ['Đang kinh doanh'],
};

export type Field = keyof typeof headings;

export const catalogueShape: TableShape<Field> = {headings, required: ['title', 'price', 'stock']};

import {gallery} from '../pictures/shots';
import type {DemoFactory} from './types';

export const coconut: DemoFactory = {
  name: 'Dừa Ba Cù Lao',
  phone: '+84900000017',
  regNumber: '1309876570',
  about:
    'Dừa được mua tại vườn và ép trong ngày. Cơm dừa làm dầu, kẹo và mỹ phẩm; xơ dừa làm đồ gia dụng, không bỏ phí phần nào.',
  logo: {icon: 'palm-tree', tint: 'sky'},
  pickup: {provinceCode: '86', wardCode: '28789', line: '128 Đường Đồng Văn Cống'},
  category: 'beauty',
  returnDays: 7,
  products: [
    {
      title: 'Dầu dừa ép lạnh nguyên chất',
      description:
        'Ép dưới 40 độ nên dầu trong và thơm dịu. Dùng để nấu ăn, ủ tóc hay dưỡng da. Dầu đông lại khi trời lạnh là bình thường.',
      category: 'food',
      shots: gallery('coconut', 'mint'),
      terms: {price: 89_000, memberPrice: 79_000, stock: 170, weightGrams: 330},
      options: {
        'Chai 250 ml': {},
        'Chai 500 ml': {price: 159_000, memberPrice: 139_000, weightGrams: 620},
      },
    },
    {
      title: 'Xà phòng dầu dừa hương hoa hồng 100 g',
      description: 'Nấu nguội và ủ sáu tuần, bọt mịn, rửa xong không khô da. Gói bằng giấy.',
      shots: gallery('soap', 'sky'),
      terms: {price: 42_000, memberPrice: 35_000, stock: 280, weightGrams: 115},
    },
    {
      title: 'Kẹo dừa sầu riêng, hộp 400 g',
      description:
        'Nước cốt dừa sên với mạch nha và cơm sầu riêng tươi. Dẻo, béo, không dính răng.',
      shots: gallery('candy', 'butter'),
      terms: {price: 46_000, stock: 360, weightGrams: 440},
    },
    {
      title: 'Sữa dưỡng thể tinh dầu dừa 300 ml',
      description: 'Thấm nhanh, không nhờn, không hương liệu tổng hợp. Thoa ngay sau khi tắm.',
      shots: gallery('lotion-bottle', 'mint'),
      terms: {price: 145_000, memberPrice: 125_000, stock: 84, weightGrams: 360},
    },
    {
      title: 'Son dưỡng có màu từ dầu dừa và sáp ong',
      description:
        'Lên màu nhẹ, giữ môi mềm khoảng bốn giờ. Thỏi 4 g, dùng trong một năm sau khi mở.',
      shots: gallery('lipstick', 'rose', {hue: 25, tint: 'peach'}),
      terms: {price: 79_000, stock: 110, weightGrams: 40},
      options: {'Hồng đào': {}, 'Cam đất': {}},
    },
    {
      title: 'Bánh quy dừa hạt sô cô la 300 g',
      description: 'Nướng giòn với cơm dừa nạo, ngọt vừa. Chia sẵn mười hai gói nhỏ.',
      shots: gallery('cookie', 'sand'),
      terms: {price: 52_000, stock: 205, weightGrams: 350},
    },
    {
      title: 'Miếng rửa chén xơ dừa, bộ 6 miếng',
      description: 'Sạch dầu mỡ mà không xước chảo chống dính. Mau khô và tự phân hủy sau khi bỏ.',
      category: 'cleaning',
      shots: gallery('sponge', 'sky'),
      terms: {price: 36_000, stock: 500, weightGrams: 120},
    },
  ],
};

import {gallery} from '../pictures/shots';
import type {DemoFactory} from './types';

export const woodwork: DemoFactory = {
  name: 'Đồ gỗ Mộc Lành',
  phone: '+84900000015',
  regNumber: '4109876554',
  about:
    'Xưởng chỉ dùng gỗ rừng trồng, sấy đủ ngày và phủ sơn gốc nước. Gỗ vụn từ bàn ghế được tận dụng làm đũa và đồ chơi.',
  logo: {icon: 'wood', tint: 'mint'},
  pickup: {provinceCode: '52', wardCode: '21583', line: '215 Đường Tây Sơn'},
  category: 'home',
  returnDays: 10,
  products: [
    {
      title: 'Ghế ăn gỗ tràm tựa cong',
      description:
        'Ghép mộng, chịu tải 120 kg, mặt ngồi cao 45 cm. Giao nguyên chiếc, không cần lắp; chân có đệm nỉ chống xước sàn.',
      shots: gallery('chair', 'sand', {closeUp: true}),
      terms: {price: 485_000, memberPrice: 439_000, stock: 40, weightGrams: 5200},
    },
    {
      title: 'Tàu hỏa gỗ kéo dây cho bé từ 3 tuổi',
      description:
        'Dài 26 cm, mọi cạnh đều bo tròn. Bánh bọc cao su nên kéo êm và không làm xước sàn.',
      category: 'toys',
      shots: gallery('locomotive', 'sky'),
      terms: {price: 165_000, memberPrice: 145_000, stock: 75, weightGrams: 520},
    },
    {
      title: 'Thang gỗ treo khăn 4 bậc, cao 150 cm',
      description:
        'Chỉ cần tựa vào tường, không phải khoan. Gỗ đã lau dầu chống ẩm, đặt được trong phòng tắm.',
      shots: gallery('ladder', 'mint'),
      terms: {price: 295_000, stock: 26, weightGrams: 3400},
    },
    {
      title: 'Gương treo tường khung gỗ nhũ vàng',
      description:
        'Gương bầu dục 40 × 60 cm, phôi dày 5 mm không méo hình. Khung chạm tay, có sẵn móc treo.',
      shots: gallery('mirror', 'rose'),
      terms: {price: 540_000, stock: 11, weightGrams: 3900},
    },
    {
      title: 'Đũa gỗ sơn mài, hộp 10 đôi',
      description:
        'Dài 24 cm, phủ năm lớp sơn ta, đầu đũa để nhám cho dễ gắp. Rửa tay và để nơi thoáng.',
      shots: gallery('chopsticks', 'peach'),
      terms: {price: 85_000, stock: 300, weightGrams: 260},
    },
    {
      title: 'Bàn tính gỗ nhiều màu cho bé học đếm',
      description: 'Hạt lớn vừa tay trẻ, trục thép gắn chìm trong khung. Dành cho bé từ 3 tuổi.',
      category: 'toys',
      shots: gallery('abacus', 'mint'),
      terms: {price: 115_000, stock: 88, weightGrams: 480},
    },
    {
      title: 'Bộ cờ vua gỗ bàn gấp 34 cm',
      description: 'Đủ 32 quân tiện tay, đế dán nỉ. Bàn cờ gấp lại thành hộp đựng có khóa cài.',
      category: 'toys',
      shots: gallery('chess-pawn', 'butter'),
      terms: {price: 225_000, memberPrice: 199_000, stock: 47, weightGrams: 950},
    },
    {
      title: 'Trống gỗ trẻ em kèm hai dùi',
      description:
        'Tang gỗ mít đường kính 18 cm, tiếng ấm, không chói tai. Có dây đeo để đi rước đèn.',
      category: 'toys',
      shots: gallery('drum', 'sky'),
      terms: {price: 129_000, stock: 52, weightGrams: 600},
    },
  ],
};

import {gallery} from '../pictures/shots';
import type {DemoFactory} from './types';

export const footwear: DemoFactory = {
  name: 'Giày da Bước Êm',
  phone: '+84900000014',
  regNumber: '3609876543',
  about:
    'Nhà máy giày và túi với bốn dây chuyền, đóng theo phom bàn chân người Việt. Keo và đường chỉ được bảo hành mười hai tháng.',
  logo: {icon: 'running-shoe', tint: 'mint'},
  pickup: {provinceCode: '75', wardCode: '26068', line: 'Số 7, Đường 3A, Khu công nghiệp'},
  category: 'shoes',
  returnDays: 14,
  products: [
    {
      title: 'Giày chạy bộ đế êm, vải dệt thoáng',
      description:
        'Thân dệt liền mảnh, đế xốp đàn hồi dày 28 mm, mỗi chiếc chỉ 240 g. Lót giày tháo ra giặt được.\n\nChân bè nên chọn lớn hơn một cỡ.',
      shots: gallery('running-shoe', 'sky', {closeUp: true}),
      terms: {price: 389_000, memberPrice: 349_000, stock: 30, weightGrams: 720},
      options: {'Cỡ 38': {}, 'Cỡ 39': {}, 'Cỡ 40': {}, 'Cỡ 41': {}, 'Cỡ 42': {}},
    },
    {
      title: 'Giày tây da bò buộc dây màu nâu',
      description: 'Da bò nguyên tấm, lót da thấm mồ hôi, đế cao su khâu viền. Kèm một hộp xi nhỏ.',
      shots: gallery('mans-shoe', 'sand'),
      terms: {price: 720_000, memberPrice: 650_000, stock: 18, weightGrams: 1150},
      options: {'Cỡ 39': {}, 'Cỡ 40': {}, 'Cỡ 41': {}, 'Cỡ 42': {}},
    },
    {
      title: 'Giày leo núi cổ cao chống thấm',
      description:
        'Da lộn có màng chống thấm, đế gai sâu 5 mm bám tốt trên đá ướt, cổ đệm ôm mắt cá.',
      shots: gallery('hiking-boot', 'mint'),
      terms: {price: 645_000, stock: 12, weightGrams: 1350},
      options: {'Cỡ 40': {}, 'Cỡ 41': {}, 'Cỡ 42': {}, 'Cỡ 43': {}},
    },
    {
      title: 'Giày búp bê da mềm đế bệt',
      description: 'Mũi tròn rộng, gót có đệm nên đi cả ngày không phồng chân. Đế cao 1,5 cm.',
      shots: gallery('flat-shoe', 'rose'),
      terms: {price: 235_000, stock: 34, weightGrams: 480},
      options: {'Cỡ 35': {}, 'Cỡ 36': {}, 'Cỡ 37': {}, 'Cỡ 38': {}},
    },
    {
      title: 'Dép xỏ ngón cao su chống trượt',
      description: 'Cao su thiên nhiên đúc nguyên khối, quai mềm, đi mưa không trơn và mau khô.',
      shots: gallery('thong-sandal', 'butter'),
      terms: {price: 55_000, stock: 160, weightGrams: 320},
      options: {'Cỡ 37–38': {}, 'Cỡ 39–40': {}, 'Cỡ 41–42': {}},
    },
    {
      title: 'Balo đi học chống nước 20 lít',
      description:
        'Vải tráng phủ chống nước, ngăn đệm cho máy tính 14 inch, lưng có lưới thoáng khí.',
      category: 'bags',
      shots: gallery('backpack', 'rose', {hue: 250, tint: 'sky'}),
      terms: {price: 249_000, memberPrice: 215_000, stock: 64, weightGrams: 560},
      options: {Hồng: {}, 'Xanh dương': {}},
    },
    {
      title: 'Túi xách nữ da thật phối hai màu',
      description: 'Khổ 28 × 22 × 12 cm, ba ngăn, đáy có đinh tán. Kèm dây đeo chéo tháo rời.',
      category: 'bags',
      shots: gallery('handbag', 'peach', {closeUp: true}),
      terms: {price: 560_000, memberPrice: 499_000, stock: 22, weightGrams: 680},
    },
    {
      title: 'Cặp da công sở khóa đồng',
      description: 'Da bò sáp càng dùng càng bóng. Đựng vừa máy tính 15,6 inch và hồ sơ khổ A4.',
      category: 'bags',
      shots: gallery('briefcase', 'sand'),
      terms: {price: 890_000, stock: 9, weightGrams: 1300},
    },
  ],
};

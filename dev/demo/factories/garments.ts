import {gallery} from '../pictures/shots';
import type {DemoFactory} from './types';

export const garments: DemoFactory = {
  name: 'Xưởng may Sợi Mới',
  phone: '+84900000013',
  regNumber: '0609876530',
  about:
    'Từ dệt, nhuộm đến cắt may đều trong một nhà máy 180 công nhân. Sau mười hai năm may hàng xuất khẩu, nay xưởng bán thẳng cho người mặc trong nước.',
  logo: {icon: 'thread', tint: 'peach'},
  pickup: {provinceCode: '37', wardCode: '13669', line: 'Lô C4, Đường N2'},
  category: 'clothing',
  returnDays: 14,
  products: [
    {
      title: 'Áo thun cotton cổ tròn phối sọc ngực',
      description:
        'Vải cotton chải kỹ 220 g/m², đã giặt trước nên không co. Cổ bo hai lớp, lâu giãn.\n\nCỡ M cho người 50–62 kg, cỡ L cho người 63–75 kg.',
      shots: gallery('t-shirt', 'mint', {hue: 130, tint: 'sky'}, {closeUp: true}),
      terms: {price: 119_000, memberPrice: 99_000, stock: 80, weightGrams: 210},
      options: {'Xanh lá, M': {}, 'Xanh lá, L': {}, 'Xanh biển, M': {}, 'Xanh biển, L': {}},
    },
    {
      title: 'Quần jean ống đứng co giãn nhẹ',
      description:
        'Denim 12 oz pha 2% sợi co giãn, cạp vừa, khóa đồng. Lộn trái khi giặt để giữ màu.',
      shots: gallery('jeans', 'sand'),
      terms: {price: 289_000, memberPrice: 259_000, stock: 45, weightGrams: 620},
      options: {'Cỡ 29': {}, 'Cỡ 30': {}, 'Cỡ 31': {}, 'Cỡ 32': {}},
    },
    {
      title: 'Váy hai dây dáng xòe vải đũi',
      description:
        'Đũi mềm, mát, có lớp lót và túi hai bên. Dài qua gối, dây vai chỉnh được, kèm thắt lưng nhỏ.',
      shots: gallery('dress', 'rose', {closeUp: true}),
      terms: {price: 265_000, stock: 28, weightGrams: 320},
      options: {'Cỡ S': {}, 'Cỡ M': {}, 'Cỡ L': {}},
    },
    {
      title: 'Áo khoác dạ màu be cổ ve',
      description: 'Dạ pha 40% len, lót lụa toàn thân, đủ ấm cho mùa đông miền Bắc. Nên giặt khô.',
      shots: gallery('coat', 'sky'),
      terms: {price: 690_000, memberPrice: 620_000, stock: 16, weightGrams: 1100},
      options: {'Cỡ M': {}, 'Cỡ L': {}},
    },
    {
      title: 'Tất cotton cổ cao, bộ 5 đôi',
      description: 'Đệm dày ở gót và mũi, dệt liền nên không cộm. Vừa chân cỡ 37 đến 43.',
      shots: gallery('socks', 'peach'),
      terms: {price: 75_000, stock: 420, weightGrams: 240},
    },
    {
      title: 'Quần short thể thao nhanh khô',
      description:
        'Vải dù nhẹ, lưng thun có dây rút, hai túi sâu đựng vừa điện thoại. Mặc chạy bộ hay đi biển đều được.',
      category: 'sports',
      shots: gallery('shorts', 'butter'),
      terms: {price: 109_000, stock: 70, weightGrams: 160},
      options: {'Cỡ M': {}, 'Cỡ L': {}, 'Cỡ XL': {}},
    },
    {
      title: 'Khăn len dệt kim dài 180 cm',
      description: 'Sợi mềm, không gây ngứa cổ và ít xù. Bản rộng 30 cm, hai đầu có tua.',
      shots: gallery('scarf', 'sand', {hue: 250}),
      terms: {price: 135_000, stock: 55, weightGrams: 230},
      options: {Đỏ: {}, 'Xanh dương': {}},
    },
    {
      title: 'Mũ lưỡi trai kaki trơn',
      description:
        'Kaki cotton sáu múi, khóa sau bằng kim loại, chỉnh được vòng đầu từ 54 đến 60 cm.',
      shots: gallery('billed-cap', 'peach'),
      terms: {price: 69_000, memberPrice: 59_000, stock: 190, weightGrams: 110},
    },
  ],
};

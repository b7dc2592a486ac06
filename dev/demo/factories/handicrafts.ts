import {gallery} from '../pictures/shots';
import type {DemoFactory} from './types';

export const handicrafts: DemoFactory = {
  name: 'Thủ công Phố Đèn',
  phone: '+84900000016',
  regNumber: '4009876568',
  about:
    'Ba mươi thợ vót tre, đan mây và căng lụa bên sông Thu Bồn. Tre được ngâm nước muối mười ngày để không mối mọt.',
  logo: {icon: 'red-paper-lantern', tint: 'butter'},
  pickup: {provinceCode: '48', wardCode: '20410', line: '54 Đường Nguyễn Tất Thành'},
  category: 'crafts',
  returnDays: 7,
  products: [
    {
      title: 'Đèn lồng lụa khung tre gấp gọn',
      description:
        'Lụa căng tay trên mười sáu nan tre, cao 40 cm, gấp lại được khi cất. Treo trong nhà hoặc dưới mái hiên. Không kèm bóng đèn.',
      shots: gallery('red-paper-lantern', 'peach', {hue: 290, tint: 'rose'}, {closeUp: true}),
      terms: {price: 125_000, memberPrice: 109_000, stock: 90, weightGrams: 300},
      options: {'Đỏ cam': {}, 'Tím hồng': {}},
    },
    {
      title: 'Giỏ mây đan tay có quai xách',
      description: 'Mây hun khói, khổ 36 × 26 cm, xách được 8 kg. Lớp lót vải tháo ra giặt được.',
      shots: gallery('basket', 'mint', {closeUp: true}),
      terms: {price: 175_000, memberPrice: 155_000, stock: 58, weightGrams: 650},
    },
    {
      title: 'Quạt xếp lụa đỏ nan tre',
      description: 'Xòe rộng 38 cm, chốt đồng đóng mở êm, có tua lụa và bao đựng.',
      shots: gallery('folding-hand-fan', 'sand'),
      terms: {price: 45_000, stock: 220, weightGrams: 70},
    },
    {
      title: 'Mũ cói rộng vành thắt nơ',
      description:
        'Vành 11 cm che kín mặt và gáy. Cói mềm, cuộn được trong va li, có dây chỉnh vòng đầu.',
      category: 'clothing',
      shots: gallery('womans-hat', 'sky'),
      terms: {price: 115_000, stock: 66, weightGrams: 180},
    },
    {
      title: 'Diều vải bốn màu kèm 100 m dây',
      description: 'Sải 90 cm, khung tre dẻo, gió nhẹ cũng lên. Chỉ thả ở nơi xa đường dây điện.',
      category: 'toys',
      shots: gallery('kite', 'sky'),
      terms: {price: 79_000, stock: 130, weightGrams: 260},
    },
    {
      title: 'Tranh thêu tay đồi xanh, khung gỗ 40 cm',
      description: 'Thêu chỉ tơ trên vải lanh trong sáu ngày công. Đã lồng kính và gắn móc treo.',
      shots: gallery('framed-picture', 'sand'),
      terms: {price: 680_000, memberPrice: 599_000, stock: 6, weightGrams: 1700},
    },
    {
      title: 'Chổi đót cán tre bện mây',
      description:
        'Bông đót dày, đã giũ sạch nên không rụng khi quét. Cán dài 90 cm, không phải khom lưng.',
      category: 'cleaning',
      shots: gallery('broom', 'mint'),
      terms: {price: 48_000, stock: 340, weightGrams: 450},
    },
  ],
};

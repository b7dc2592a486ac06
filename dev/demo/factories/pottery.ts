import {gallery} from '../pictures/shots';
import type {DemoFactory} from './types';

export const pottery: DemoFactory = {
  name: 'Xưởng gốm Lò Lam',
  phone: '+84900000011',
  regNumber: '0109876518',
  about:
    'Ba đời làm gốm bên sông Hồng. Xưởng có hai lò gas và 24 thợ; mỗi món đều được vuốt tay, phủ men không chì rồi nung ở 1.280 độ.',
  logo: {icon: 'amphora', tint: 'sky'},
  pickup: {provinceCode: '01', wardCode: '00577', line: 'Lô 18, Cụm làng nghề'},
  category: 'crafts',
  returnDays: 10,
  products: [
    {
      title: 'Ấm trà men hỏa biến dáng tròn 650 ml',
      description:
        'Ấm vuốt tay, vòi rót gọn không rớt giọt, có lưới lọc liền thân. Đủ trà cho bốn đến sáu người.\n\nMen đổi màu theo lửa nên không chiếc nào giống hệt chiếc nào. Tráng nước sôi trước lần dùng đầu.',
      shots: gallery('teapot', 'peach', {hue: 250}, {hue: 170}, {closeUp: true}),
      terms: {price: 245_000, memberPrice: 219_000, stock: 21, weightGrams: 780},
      options: {
        'Men hồng': {},
        'Men lam': {price: 265_000, memberPrice: 239_000},
        'Men ngọc': {stock: 0},
      },
    },
    {
      title: 'Chén trà sứ trắng không quai, kèm đĩa lót',
      description:
        'Sứ mỏng, thấu quang, giữ đúng màu nước trà. Mỗi chén 90 ml, dùng được trong máy rửa bát.',
      shots: gallery('teacup-without-handle', 'mint'),
      terms: {price: 96_000, stock: 60, weightGrams: 420},
      options: {'Bộ 2 chiếc': {}, 'Bộ 6 chiếc': {price: 258_000, weightGrams: 1250}},
    },
    {
      title: 'Bình gốm hai quai khắc hoa văn, cao 35 cm',
      description:
        'Đất đỏ nung mộc, hoa văn khắc chìm bằng tay. Lòng bình tráng men nên cắm được hoa tươi. Giao trong thùng hai lớp có chèn xốp.',
      shots: gallery('amphora', 'sand', {closeUp: true}),
      terms: {price: 420_000, memberPrice: 378_000, stock: 14, weightGrams: 2600},
    },
    {
      title: 'Bát canh men xanh coban kèm thìa sứ',
      description:
        'Đường kính 18 cm, thành dày giữ nóng lâu. Dùng được trong lò vi sóng và máy rửa bát.',
      category: 'home',
      shots: gallery('bowl-with-spoon', 'butter'),
      terms: {price: 68_000, stock: 180, weightGrams: 560},
    },
    {
      title: 'Chậu đất nung trồng cây để bàn',
      description:
        'Đất nung thoáng khí, có lỗ thoát nước và đĩa hứng. Hợp với sen đá, trầu bà, kim tiền. Không kèm cây.',
      category: 'home',
      shots: gallery('potted-plant', 'mint'),
      terms: {price: 35_000, stock: 240, weightGrams: 450},
      options: {'Miệng 12 cm': {}, 'Miệng 18 cm': {price: 59_000, weightGrams: 950}},
    },
    {
      title: 'Bộ nậm và chén sứ viền lam',
      description:
        'Gồm một nậm 300 ml và bốn chén nhỏ, viền lam kẻ tay dưới men nên không phai. Có hộp giấy cứng để làm quà.',
      shots: gallery('sake', 'peach'),
      terms: {price: 185_000, memberPrice: 165_000, stock: 36, weightGrams: 820},
    },
    {
      title: 'Đĩa sứ trắng 24 cm kèm dao nĩa',
      description: 'Đĩa lòng nông, men bóng khó xước, xếp chồng gọn. Dao và nĩa bằng inox 304.',
      category: 'home',
      shots: gallery('fork-and-knife-with-plate', 'butter'),
      terms: {price: 89_000, stock: 150, weightGrams: 700},
    },
  ],
};

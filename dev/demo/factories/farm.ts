import {gallery} from '../pictures/shots';
import type {DemoFactory} from './types';

export const farm: DemoFactory = {
  name: 'Nông sản Đất Đỏ',
  phone: '+84900000012',
  regNumber: '6009876522',
  about:
    'Hợp tác xã của 46 hộ trồng cà phê, ca cao và nuôi ong trên đất bazan. Hàng được rang, sấy và đóng gói ngay tại xưởng, ghi rõ ngày sản xuất.',
  logo: {icon: 'honeybee', tint: 'butter'},
  pickup: {provinceCode: '66', wardCode: '24133', line: 'Km 5, Quốc lộ 14'},
  category: 'food',
  returnDays: 7,
  products: [
    {
      title: 'Mật ong hoa cà phê nguyên chất',
      description:
        'Quay vào tháng Ba, giữa mùa hoa cà phê. Mật vàng sánh, ngọt thanh, không pha đường.\n\nĐể nơi khô mát, không cho vào tủ lạnh. Không dùng cho trẻ dưới một tuổi.',
      shots: gallery('honey-pot', 'butter', {closeUp: true}),
      terms: {price: 155_000, memberPrice: 129_000, stock: 120, weightGrams: 720},
      options: {
        'Hũ 500 g': {},
        'Hũ 1 kg': {price: 285_000, memberPrice: 245_000, weightGrams: 1350},
      },
    },
    {
      title: 'Cà phê Robusta rang mộc 500 g',
      description:
        'Hạt chín đỏ, phơi trên giàn, rang vừa và không tẩm bơ. Vị đậm, hậu ngọt, thoảng mùi ca cao. Túi có van một chiều.',
      shots: gallery('hot-beverage', 'sand'),
      terms: {price: 138_000, memberPrice: 119_000, stock: 200, weightGrams: 540},
      options: {'Xay pha phin': {}, 'Xay pha máy': {}, 'Nguyên hạt': {}},
    },
    {
      title: 'Sô cô la đen 70% ca cao, thanh 80 g',
      description:
        'Chỉ có hạt ca cao lên men sáu ngày, bơ ca cao và đường mía. Gói kèm túi giữ lạnh khi giao xa.',
      shots: gallery('chocolate-bar', 'rose'),
      terms: {price: 58_000, stock: 310, weightGrams: 100},
    },
    {
      title: 'Đậu phộng rang nguyên vỏ 500 g',
      description:
        'Đậu sẻ hạt nhỏ, rang cát cho giòn đều, không dầu và không muối. Hạn dùng sáu tháng.',
      shots: gallery('peanuts', 'mint'),
      terms: {price: 49_000, stock: 260, weightGrams: 530},
    },
    {
      title: 'Xoài sấy dẻo ít đường 250 g',
      description:
        'Xoài chín cây thái lát dày, sấy lạnh 18 giờ nên còn nguyên mùi thơm. Không phẩm màu, túi có khóa kéo.',
      shots: gallery('mango', 'mint'),
      terms: {price: 72_000, memberPrice: 64_000, stock: 140, weightGrams: 280},
    },
    {
      title: 'Đậu đỏ hạt lớn 1 kg',
      description:
        'Đậu vụ mới, đã sàng sạch và hút chân không. Ngâm bốn giờ là nấu chè hay hầm canh đều bở.',
      shots: gallery('beans', 'peach'),
      terms: {price: 62_000, stock: 95, weightGrams: 1030},
    },
    {
      title: 'Ớt bột cay phơi nắng, hũ 200 g',
      description:
        'Ớt chỉ thiên phơi ba nắng rồi xay vừa. Cay nồng, màu đỏ tự nhiên, hợp để ướp và làm sa tế.',
      shots: gallery('hot-pepper', 'butter'),
      terms: {price: 39_000, stock: 4, weightGrams: 260},
    },
    {
      title: 'Nến sáp ong dáng trụ, bộ 4 cây',
      description:
        'Đổ tay từ sáp của chính trại ong, bấc bông, ít khói. Mỗi cây cháy khoảng tám giờ.',
      category: 'home',
      shots: gallery('candle', 'lilac'),
      terms: {price: 110_000, stock: 65, weightGrams: 480},
    },
  ],
};

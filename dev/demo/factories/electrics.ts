import {gallery} from '../pictures/shots';
import type {DemoFactory} from './types';

export const electrics: DemoFactory = {
  name: 'Điện gia dụng Sáng Bền',
  phone: '+84900000018',
  regNumber: '0312345673',
  about:
    'Nhà máy tự ép vỏ nhựa, hàn bo mạch và lắp ráp. Từng chiếc đều được chạy thử trước khi đóng hộp và bảo hành hai năm tại xưởng.',
  logo: {icon: 'light-bulb', tint: 'lilac'},
  pickup: {provinceCode: '79', wardCode: '25747', line: 'Số 26, Đường số 6'},
  category: 'appliances',
  returnDays: 14,
  products: [
    {
      title: 'Tai nghe chụp tai không dây, pin 40 giờ',
      description:
        'Bluetooth 5.3, màng loa 40 mm, có micro đàm thoại. Đệm tai mềm, đeo kính vẫn dễ chịu.\n\nTrong hộp có cáp sạc USB-C và dây 3,5 mm.',
      shots: gallery('headphone', 'lilac', {closeUp: true}),
      terms: {price: 459_000, memberPrice: 399_000, stock: 72, weightGrams: 420},
    },
    {
      title: 'Bóng đèn LED đui E27 ánh sáng vàng',
      description:
        'Ánh sáng ấm 3.000 K, không nhấp nháy, tuổi thọ 15.000 giờ. Chạy ổn định từ 170 đến 250 V.',
      shots: gallery('light-bulb', 'sky'),
      terms: {price: 28_000, stock: 600, weightGrams: 70},
      options: {'9 W': {}, '15 W': {price: 42_000, weightGrams: 95}},
    },
    {
      title: 'Đèn pin sạc vỏ nhôm chiếu xa 200 m',
      description:
        'Ba mức sáng, dùng tới mười giờ mỗi lần sạc, chịu được mưa lớn. Sạc qua cổng USB-C.',
      shots: gallery('flashlight', 'lilac'),
      terms: {price: 149_000, memberPrice: 129_000, stock: 115, weightGrams: 210},
    },
    {
      title: 'Phích cắm chịu tải 3.000 W, bộ 3 chiếc',
      description:
        'Chân đồng đặc, vỏ nhựa chống cháy. Hợp với bếp từ, bình nóng lạnh và ấm siêu tốc.',
      category: 'tools',
      shots: gallery('electric-plug', 'butter'),
      terms: {price: 45_000, stock: 380, weightGrams: 150},
    },
    {
      title: 'Đài FM để bàn kèm loa Bluetooth',
      description:
        'Núm xoay lớn, mặt số rõ, người cao tuổi dễ dùng. Có khe thẻ nhớ và pin sạc nghe được mười hai giờ.',
      category: 'electronics',
      shots: gallery('radio', 'peach'),
      terms: {price: 325_000, stock: 38, weightGrams: 780},
    },
    {
      title: 'Đồng hồ báo thức hai chuông, kim trôi',
      description:
        'Chạy êm, không tích tắc, chuông reo to. Có đèn xem giờ ban đêm, dùng một pin AA.',
      category: 'home',
      shots: gallery('alarm-clock', 'mint'),
      terms: {price: 95_000, stock: 92, weightGrams: 270},
    },
    {
      title: 'Pin sạc AA 2.500 mAh, vỉ 4 viên',
      description: 'Sạc lại được 800 lần, để một năm vẫn còn 80% điện. Đã sạc sẵn, mở vỉ là dùng.',
      category: 'electronics',
      shots: gallery('battery', 'sky'),
      terms: {price: 135_000, memberPrice: 119_000, stock: 240, weightGrams: 130},
    },
  ],
};

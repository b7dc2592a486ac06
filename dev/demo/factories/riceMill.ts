import {gallery} from '../pictures/shots';
import type {DemoFactory} from './types';

export const riceMill: DemoFactory = {
  name: 'Nhà máy gạo Đồng Phù Sa',
  phone: '+84900000019',
  regNumber: '092080001234',
  about:
    'Hộ kinh doanh xay xát lúa của chính ruộng nhà và mười hai hộ lân cận. Gạo xát theo từng đơn, không đánh bóng, không ướp hương.',
  logo: {icon: 'sheaf-of-rice', tint: 'butter'},
  pickup: {provinceCode: '92', wardCode: '31507', line: 'Ấp 3, Đường Kênh Xáng'},
  category: 'food',
  returnDays: 7,
  awaitsApproval: true,
  products: [
    {
      title: 'Gạo thơm lúa tôm, túi 5 kg',
      description: 'Hạt dài, cơm dẻo, để nguội vẫn mềm. Nấu một phần gạo với một phần nước.',
      shots: gallery('cooked-rice', 'mint'),
      terms: {price: 175_000, stock: 400, weightGrams: 5050},
    },
  ],
};

import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {questionIn} from '../../server/language/live/clauses';
import {mayBuy} from '../../server/language/live/intent';
import {hidePhones} from '../../server/language/live/phones';
import {readWishes} from '../../server/language/live/wishes';

const goods = (number: number, title: string, ...labels: string[]) => ({
  number,
  title,
  variants: (labels.length > 0 ? labels : ['']).map(label => ({label})),
});
const vase = goods(3, 'Bình gốm hai quai khắc hoa văn, cao 35 cm');
const pins = [
  goods(1, 'Áo thun nam cổ tròn', 'M', 'L', 'XL', '2XL'),
  goods(2, 'Chén trà sứ không quai', 'Bộ 2 chiếc', 'Bộ 6 chiếc'),
  vase,
  goods(4, 'Giày da', 'Đen / 39', 'Đen / 40', 'Nâu / 39', 'Nâu / 40'),
  goods(5, 'Gạo ST25', 'Túi 5 kg', 'Túi 10 kg'),
];
const each = (list: string) => list.split(/\s*[|\n]\s*/).filter(Boolean);

function read(text: string, pinned = pins) {
  const wishes = readWishes(text, pinned).map(wish => {
    const numbers = wish.pins.map(({number}) => number).join();
    return `${wish.qty}×#${numbers} ${wish.isClear ? wish.variants[0].label : '?'}`.trim();
  });
  return mayBuy(text) ? wishes.join(' + ') : '';
}

describe('with one product pinned', () => {
  const quantities = {
    1: `chốt | Chốt đơn nha shop | em lấy nhé | lấy 1 cái thôi | chốt một chiếc | chốt mã 3 | chốt 420k | chốt bình hai quai
      dạ chốt cho e 1c ạ | mua 1 | chốt cái này`,
    2: `chốt 2 cái | chot 2 cai | CHỐT 2 CÁI!!! | chốtttt 2c 😍 | chốt hai cái | chot hai cai nha | lấy hai | chốt x2 | chốt sl 2
      cho mình 2 cái | để cho chị 2 bình nhé | ship cho em 2 cái | đặt 2 cái | order 2 | buy 2 please | mình muốn mua 2 cái
      đẹp quá, chốt 2 cái | dep qua lay 2 cai | ok rồi chốt 2 cái | chốt 2 cái 0912345678 | chốt 2 0912 345 678
      chốt 2 cái sđt 0912.345.678 địa chỉ 12 Lê Lợi | chốt 2 cái ship về Gia Lai | lấy 2 cái tặng mẹ | lấy 2 cái cho mẹ
      chốt 2 cái, ship mấy ngày? | lần trước mua rồi, nay lấy thêm 2 cái | m3 x2 | #3 2 cái | 2 cái mã 3 | chốt 02 cái
      chot2cai | chốt 2 cái, gọi mình 0912345678 | chốt liền tay 2 cái nha cả nhà | choots 2 cais | chốt 1 cặp | I'll take 2
      chốt 2 cái nhaa | chốt 2 cái nha bé | chốt 2 cái gói kỹ giúp mình | chốt 2 cái nha ko cần gọi | chốt 2 cái ib mình
      lên đơn 2 cái | chốt 2 cái <3 | Lan 0912345678 chốt 2 cái | xinh thế lấy 2 cái | cho em xin 2 cái | chốt 2 cái, Hà Nội`,
    5: 'lấy năm cái | lay nam cai',
    10: 'chốt mười cái | lấy 1 chục',
    15: 'chốt mười lăm cái',
    21: 'lấy hai mươi mốt cái | chốt 21 cái',
  };
  test.for(
    Object.entries(quantities).flatMap(([qty, list]) => each(list).map(text => [text, qty])),
  )('“%s” buys %s', ([text, qty]) => expect(read(text, [vase])).toBe(`${qty}×#3`));

  test.for(
    each(`chốt 2 cái nồi | chốt 2 3 cái | chốt 2 cái màu đỏ | lấy 2 cái size L | lấy 2 cái 50cm | 2 cái nha shop | e 2 cái
      2 cái 0912345678 | chốt 2 cái nha màu đỏ`),
  )('“%s” is asked about', text => expect(read(text, [vase])).toBe('2×#3 ?'));

  test.for(
    each(`chốt 2 cái được không | chot 2 cai dc ko | lấy 2 cái? | mua 2 cái, có giảm không | lấy 2 cái bao nhiêu | chốt sao shop
      mua 2 cái ship bn | mua ở đâu | lấy 2 cái hả | lấy mã 1 hay mã 3 | còn 2 cái à | cho mình xem mã 3 | cho em xin giá mã 3
      không lấy 2 cái | ko chốt đâu | thôi không mua nữa | đừng chốt | chưa chốt nhé | chốt 2 cái, à thôi | hủy chốt 2 cái
      chốt nhầm 2 cái | khong lay nua | chốt 0 cái | hôm qua mua 2 cái | hom qua minh mua 2 cai | đã chốt 2 cái | mình vừa đặt 2 cái
      chốt 2 cái rồi nhé | mua 2 cai r | lần trước lấy mã 3 | nếu rẻ thì lấy 2 cái | mai chốt 2 cái | định mua 2 cái
      mọi người chốt đi | ai mua 2 cái | mua 1 tặng 1 | đắt quá | dat qua | mưa 2 ngày | lấy chồng đi | cho 5 sao | mã 3 đẹp quá
      mã 3 | 2 cái | 0912345678 | I bought 2 | do not buy 2 | chốt đơn mỏi tay | mua 2 cái xài bền lắm | mua 2 cái bị vỡ 1 cái
      mua 2 cái về dùng rất thích | lấy mã 3 ra gần hơn đi | chả mua 2 cái | mẹ mình mua 2 cái | mua đi
      lấy 2 cái đc hơm | năm trước mua 2 cái | hàng xóm mua 2 cái | chị mình mua 2 cái | chốt nhanh | xin 1 cái | kg lấy | để suy nghĩ rồi chốt
      trúng số mua 10 cái | có tiền là chốt mã 3 | giảm 50k chốt 2 cái | sáng nay mua 2 cái | toi qua chot 2 cai`),
  )('“%s” adds nothing', text => {
    expect(readWishes(text, [vase]).filter(({isClear}) => isClear)).toEqual([]);
  });
});

test.for([
  ['lấy mã 1 size L', '1×#1 L'],
  ['lay ma 1 sz m 2 cai', '2×#1 M'],
  ['chốt mã số một size XL', '1×#1 XL'],
  ['chốt mã 1 2xl', '1×#1 2XL'],
  ['chốt mã 1 size 2XL 3 cái', '3×#1 2XL'],
  ['chốt mã 1 sizeL', '1×#1 L'],
  ['chốt mã 1 giúp m', '1×#1 ?'],
  ['chốt mã 1 M', '1×#1 M'],
  ['m lấy mã 1', '1×#1 ?'],
  ['mã 1 size L', '1×#1 L'],
  ['chốt áo nam size L', '1×#1 L'],
  ['lấy size L', '1×#1 L'],
  ['chốt mã 1', '1×#1 ?'],
  ['chốt mã 1 size S', '1×#1 ?'],
  ['chốt mã 1 size 3XL', '1×#1 ?'],
  ['chốt 2 cái', '2×#1,2,3,4,5 ?'],
  ['chốt mã 9', '1×# ?'],
  ['chốt chén không quai bộ 6', '1×#2 Bộ 6 chiếc'],
  ['lấy 2 bộ 6 chiếc', '2×#2 Bộ 6 chiếc'],
  ['lấy mã 2 2 chiếc', '2×#2 ?'],
  ['chốt giày đen 39', '1×#4 Đen / 39'],
  ['chot 2 doi mau nau so 40', '2×#4 Nâu / 40'],
  ['lấy mã 4, màu đen', '1×#4 ?'],
  ['lấy 2 túi 5kg', '2×#5 Túi 5 kg'],
  ['chốt gạo st25 10kg', '1×#5 Túi 10 kg'],
  ['chốt mã 3 2 cái, mã 1 size L', '2×#3 + 1×#1 L'],
  ['chốt mã 3 và 1', '1×#3 + 1×#1 ?'],
  ['lấy 2 cái mã 3 với 1 cái mã 1 size M', '2×#3 + 1×#1 M'],
  ['chốt mã 1 size M 2 cái size L 1 cái', '2×#1 M + 1×#1 L'],
  ['mã 4 đen 39', '1×#4 Đen / 39'],
  ['lấy áo size lờ', '1×#1 L'],
  ['chốt gạo 5 ký', '1×#5 Túi 5 kg'],
  ['chốt 1 cặp giày nâu 40', '1×#4 Nâu / 40'],
  ['chốt mã 3,1', '1×#3 + 1×#1 ?'],
  ['chốt 2 áo L và M', '2×#1 ?'],
  ['chốt nửa yến gạo', '1×#5 ?'],
  ['chốt mã 1 2 cái size M 1 cái size L', '2×#1 M + 1×#1 L'],
])('among several, “%s” is %s', ([text, wish]) => expect(read(text)).toBe(wish));

test.for([
  ['chốt 2 cái', '2×#3'],
  ['lấy size L', '1×#1 L'],
  ['chốt mã 1', '1×#1 ?'],
  ['chốt 2 cái nồi', '2×#1,2,3,4,5 ?'],
])('while the vase is being shown, “%s” is %s', ([text, wish]) => {
  expect(
    read(
      text,
      pins.map(pin => ({...pin, isShown: pin === vase})),
    ),
  ).toBe(wish);
});

test('a name with “không” in it asks nothing, and a question loses its phone number', () => {
  expect(questionIn('chén không quai đẹp quá', pins)).toBeUndefined();
  expect(questionIn('còn hàng không 0912345678', pins)).toBe('còn hàng không ,');
});

describe('phone numbers', () => {
  test.for(
    each(`0912345678 | 0912 345 678 | 091.234.5678 | 09-12-34-56-78 | 84912345678 | 84 912 345 678 | 912345678 | 0912.345.000
      028 3822 1234 | O912345678 | o9l2 345 678 | ０９１２３４５６７８ | 0️⃣9️⃣1️⃣2️⃣3️⃣4️⃣5️⃣6️⃣7️⃣8️⃣ | ⓪⑨①②③④⑤⑥⑦⑧ | ⓿❾❶❷❸❹❺❻❼❽
      0912🌸345🌸678 | không chín một hai ba bốn năm sáu bảy tám | ko chin 12 ba tu 5678 | khongchinmothaibabonnamsaubaytam
      0912 chấm 345 chấm 678 | 0912 rồi đến 345678 | 0900 rồi 000 032 | 0912x345x678 | 09123456789 | 20912345678
      zero nine one two three four five six seven eight | không chín mười hai ba tư năm sáu bảy tám | 098 lẻ 345 678`),
  )('“%s” is hidden', phone =>
    expect(hidePhones(`chốt 2 cái ${phone} nhé`)).toBe('chốt 2 cái ••••• nhé'),
  );

  test.for(
    each(`350.000 500.000 | giá 350.000.000 ₫ | 500000000 | mã 1 2 cái size 39 | size 38 39 40 41 42 | đơn TX-48213
      giao 09/01/2027 10h | còn không 350.000 2 cái 500k | không ba màu năm cái`),
  )('“%s” is left alone', text => expect(hidePhones(text)).toBe(text));

  test('no spacing or spelling lets a number through', () => {
    const names = 'không một hai ba bốn năm sáu bảy tám chín'.split(' ');
    const style = fc.tuple(
      fc.boolean(),
      fc.constantFrom('', ' ', '.', ' - ', '_', '*', '❤️', ', '),
    );
    const styles = fc.array(style, {minLength: 10, maxLength: 10});
    const property = fc.property(fc.stringMatching(/^0[35789]\d{8}$/), styles, (phone, how) => {
      const typed = how.map(([spelled, gap], at) => gap + (spelled ? names[phone[at]] : phone[at]));
      expect(hidePhones(`gọi ${typed.join('')}`)).toMatch(/^gọi[^\p{L}\d]+$/u);
    });
    fc.assert(property, {seed: 7, numRuns: 300});
  });
});

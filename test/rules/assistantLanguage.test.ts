import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {languages} from '../../models/language';
import {readBudget} from '../../server/language/assistant/budget';
import {keepsToFacts} from '../../server/language/assistant/grounding';
import {namesIn} from '../../server/language/assistant/names';
import {spell} from '../../server/language/words';
import {variantsAskedFor} from '../../server/language/assistant/options';
import {readOrderCode, readOrdinals} from '../../server/language/assistant/references';
import {languageOf, understand} from '../../server/language/assistant/understand';
import {readDestination} from '../../server/usecases/assistant/places';
import {suggest} from '../../server/usecases/assistant/suggestions';

describe('understanding', () => {
  test.each([
    ['don cua e toi dau r shop oi', 'trackOrder'],
    ['mk dat cai chao tu tuan truoc ma gio chua thay giao', 'trackOrder'],
    ['e ck r ben minh nhan dc chua', 'paymentStatus'],
    ['bao gio moi hoan tien cho t', 'refundStatus'],
    ['cai binh nhan ve bi nut, tra lai dc ko', 'returns'],
    ['huy gium e cai don hoi nay', 'cancelOrder'],
    ['đừng hủy nhé', 'no'],
    ['kiem cho minh cai ghe tre duoi 1tr5', 'findProducts'],
    ['chiếu cói với chiếu trúc loại nào mát hơn', 'compareProducts'],
    ['chổi này bn z', 'productPrice'],
    ['con sz 41 hok shoppp', 'productStock'],
    ['ship ve Kon Tum mat may ngay', 'shipping'],
    ['nhà tôi làm nước mắm, muốn đăng ký bán', 'openStore'],
    ['tk bi tru 350k ma ko thay don dau', 'lostMoney'],
    ['tu lanh nay gop 6 thang dc k', 'instalments'],
    ['quạt nhà mình không quay nữa có sửa ko', 'repairs'],
    ['has my parcel been shipped yet?', 'trackOrder'],
    ['shop oi', 'greeting'],
    ['the cua minh het han chua', 'membership'],
    ['vợ tôi đặt gì trên này vậy', 'othersOrders'],
    ['still waiting on my stuff, any update?', 'trackOrder'],
    ['the teapot arrived cracked', 'returns'],
    ['you charged me two times!', 'lostMoney'],
  ])('%s is %s', async (text, intent) => {
    expect((await understand(text)).intent).toBe(intent);
  });

  test.each(['xkcd qwpt zzrv', '???', 'con mèo trèo cây cau'])('is not sure of %s', async text => {
    expect((await understand(text)).sure).toBe(false);
  });

  const intentsOfChips: Record<keyof typeof suggest, string> = {
    track: 'trackOrder',
    otherOrders: 'trackOrder',
    cancel: 'cancelOrder',
    canReturn: 'returns',
    refund: 'refundStatus',
    returnPolicy: 'returnPolicy',
    gift: 'findProducts',
    bestSellers: 'findProducts',
    cheaper: 'cheaper',
    more: 'more',
    compare: 'compareProducts',
    price: 'productPrice',
    stock: 'productStock',
    shipping: 'shipping',
    howToBuy: 'howToBuy',
    waysToPay: 'waysToPay',
    membership: 'membership',
    referral: 'referral',
    first: 'followUp',
    second: 'followUp',
    third: 'followUp',
  };
  test.each(Object.entries(suggest))('is sure of its own suggestion, %s', async (name, chip) => {
    for (const language of languages) {
      expect(await understand(chip[language]), chip[language]).toEqual({
        intent: intentsOfChips[name],
        sure: true,
      });
      expect(languageOf(chip[language])).toBe(language);
    }
  });

  test.each([
    ['how much is ấm trà?', 'en'],
    ['ship to Đà Nẵng how long', 'en'],
    ['co size M ko', 'vi'],
    ['cancel đơn giúp em', 'vi'],
    ['TX-10001', undefined],
  ])('%s is written in %s', (text, language) => {
    expect(languageOf(text)).toBe(language);
  });
});

describe('a budget', () => {
  test.each([
    ['dưới 500k', undefined, 500_000],
    ['under 500k', undefined, 500_000],
    ['không quá 150.000đ', undefined, 150_000],
    ['dưới hai trăm nghìn', undefined, 200_000],
    ['duoi ba tram', undefined, 300_000],
    ['dưới nửa triệu', undefined, 500_000],
    ['trên triệu rưỡi', 1_500_000, undefined],
    ['1 triệu rưỡi đổ lại', undefined, 1_500_000],
    ['rẻ hơn 1.200.000', undefined, 1_200_000],
    ['trên 1tr5', 1_500_000, undefined],
    ['2 củ trở lên', 2_000_000, undefined],
    ['từ 200 đến 300k', 200_000, 300_000],
    ['800-1tr2', 800_000, 1_200_000],
    ['1-2 triệu', 1_000_000, 2_000_000],
    ['between 100k and 250k', 100_000, 250_000],
    ['trên 100k dưới 400k', 100_000, 400_000],
    ['tầm 500k', 400_000, 600_000],
  ])('%s', (text, minPrice, maxPrice) => {
    expect(readBudget(`tìm áo ${text}`).budget).toEqual({minPrice, maxPrice});
  });

  test.each(['gạo 5kg', 'iphone 15 không', 'sạc 10000 mAh', 'size 40-42', 'đơn TX-12000'])(
    'is not in %s',
    text => {
      expect(readBudget(text).budget).toBeUndefined();
    },
  );

  test('is whole đồng whatever is typed', () => {
    const piece = fc.constantFrom(...'1|25|999999|.|,|000|k|tr| |-|trăm|tầm | rưỡi'.split('|'));
    fc.assert(
      fc.property(fc.array(piece), pieces =>
        Object.values(readBudget(pieces.join('')).budget ?? {}).every(Number.isSafeInteger),
      ),
      {seed: 6, numRuns: 500},
    );
  });
});

test.each([
  ['đơn tx 48213 đâu', 'TX-48213'],
  ['huy don 48213', 'TX-48213'],
  ['mã vn82741901', 'VN82741901'],
  ['đơn 200000 đồng', undefined],
])('the code in %s is %s', (text, code) => {
  expect(readOrderCode(text)).toBe(code);
});

test.each([
  ['cái thứ hai', [1]],
  ['so sánh cái 1 với cái cuối', [0, -1]],
  ['so sánh 2 cái đầu', [0, 1]],
  ['đơn đâu', []],
  ['lấy 2 cái', []],
])('%s picks %j', (text, places) => {
  expect(readOrdinals(text)).toEqual(places);
});

test.each([
  ['shop ơi cho em hỏi có tai nghe không dây không ạ', 'tai nghe không dây'],
  ['den pin gia bn', 'den pin'],
  ['tim vay', 'vay'],
  ['co tui nao re ko', 'tui'],
  ['do you sell teapots?', 'ấm trà'],
])('%s may name %s', (text, name) => {
  expect(namesIn(text).map(({words}) => spell(words))).toContain(name);
});

test.each([
  ['ship ve da nang', '48'],
  ['giao Bình Dương', '79'],
  ['về Nha Trang', '56'],
  ['to Hanoi', '01'],
  ['thanh long sấy', undefined],
])('the province in %s is %s', (text, code) => {
  expect(readDestination(text).destination?.province.code).toBe(code);
});

test.each([
  ['còn màu đen không', ['Đen, M', 'Đen, L']],
  ['mau den sz l', ['Đen, L']],
  ['in white?', ['Trắng, M']],
  ['cho m hỏi còn ko', ['Đen, M', 'Đen, L', 'Trắng, M']],
  ['màu đỏ', []],
])('%s asks for %j', (text, labels) => {
  const variants = ['Đen, M', 'Đen, L', 'Trắng, M'].map(label => ({label}));
  expect(variantsAskedFor(text, {title: 'Áo thun', variants}).map(({label}) => label)).toEqual(
    labels,
  );
});

test('a label said in full is asked for, whatever its words', () => {
  const variants = [{label: 'Men hồng'}, {label: 'Men lam'}];
  expect(variantsAskedFor('men lam gia sao', {title: 'Ấm trà men rạn', variants})).toEqual([
    variants[1],
  ]);
});

test.each([
  ['It costs 150,000 ₫.', true],
  ['Giá chỉ 15.000 ₫.', false],
  ['Gọi 0912 345 678 nhé.', false],
  ['Trả tiền ở pay.example nhé.', false],
])('%s keeps to the facts: %s', (text, keeps) => {
  expect(keepsToFacts(text, 'Ấm trà có giá 150.000 ₫.')).toBe(keeps);
});

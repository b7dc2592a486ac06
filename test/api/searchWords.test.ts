import {describe, expect, test} from 'vitest';
import {productsRoute} from '../../models/products';
import {MINUTE} from '../../models/time';
import {openMarket} from '../support/market';
import {titlesFound} from '../support/searching';

const market = await openMarket();
const {guest} = market;

/** Lists the titles in a store of their own. The first is the oldest, so age alone puts it last. */
async function storeWith(...titles: string[]) {
  const seller = await market.seller();
  for (const title of titles) {
    await seller.list({title});
  }
  const storeId = seller.store.id;
  const find = (q: string, query = {}) => titlesFound(guest, q, {storeId, limit: 1, ...query});
  return {seller, storeId, find};
}

describe('ranking', () => {
  test.each([
    ['tu lanh', ['[Giảm 10%] Tủ lạnh hai cánh', 'Xịt khử mùi tủ lạnh', 'Tủ giày thép cán lạnh']],
    ['khan mat', ['Combo 5 chiếc khăn mặt sợi tre', 'Giá phơi khăn mặt']],
    ['pixel 9', ['Máy Google Pixel 9 bản quốc tế', 'Ốp lưng Pixel 9']],
    ['bàn', ['Bàn học gấp gọn', 'Bàn phím cơ']],
    ['gỗ sồi', ['Ghế đẩu gỗ sồi', 'Ghế gỗ thông vân sồi']],
    ['noi dat kho ca', ['Nồi đất kho cá', 'Nồi đất nung để kho thịt cá', 'Rế lót nồi đất kho cá']],
    ['bình giữ nhiệt', ['Bình nước giữ nhiệt', 'Ống hút cho bình giữ nhiệt']],
    ['khăn trả', ['Khan trai ban']],
    ['ao dai', ['Áo dài lụa', 'Áo dài tay nỉ']],
    ['bóng đá', ['Quả bóng đá số 5', 'Giày bóng đá']],
    ['mũ', ['Mũ cói', 'Áo có mũ', 'Mũi khoan']],
    ['quạt trần', ['Quạt trần ba cánh', 'Quat tran gia re']],
    ['dao', ['Dao thái thịt', 'Kiwi dao gọt', 'Dao mini rọc giấy', 'Máy xay sáu lưỡi dao']],
    ['mật ong', ['Hũ 500g mật ong rừng', 'Chanh ngâm mật ong', 'Bánh quy vị mật ong']],
    ['giày da', ['Giày da bò', 'Giày lười da lộn', 'Xi đánh giày da', 'Giày đá banh']],
    ['tẩy trang', ['Nước tẩy trang', 'Tẩy trắng quần áo']],
    ['day chuyen', ['Dây chuyền bạc', 'Dây chuyển đổi tai nghe']],
    ['mu', ['Mũ cói', 'Mù tạt xanh']],
    ['vitamin c', ['Kẹo dẻo vitamin C', 'Vitamin cho bà bầu']],
    ['máy hút ẩm', ['Máy hút ẩm 12 lít', 'Máy hút bụi kiêm hút ẩm']],
    ['nuoc tuong', ['Combo chao và nước tương', 'Nước tẩy mốc tường']],
    ['sữa tắm', ['Sữa tắm gạo', 'Sữa tắm thơm cho chó']],
    ['apple watch', ['Đồng hồ Apple Watch', 'Silicone dây đeo Apple Watch']],
    ['thảm yoga', ['Thảm tập yoga', 'Đệm lót dưới thảm yoga', 'Thảm xốp trải sàn yoga']],
    ['sneaker', ['Giày sneaker trắng', 'Tất đi sneaker', 'Sneaker Shield chống gãy']],
    ['ly', ['Ly thủy tinh', 'Cốc nhựa dán tường để bàn chải']],
    ['dây chuyền', ['Vòng cổ bạc', 'Dây chuyền nhỏ xinh buộc điện thoại']],
    ['cà phê', ['Cà phê rang xay', 'Phin pha cà phê', 'Cà phê Đắk Lắk làm sạch da chết']],
    ['đậu phộng', ['Đậu phộng rang', 'Kẹo lạc']],
  ])('%s: %j', async (q, titles) => {
    const {find} = await storeWith(...titles);
    expect(await find(q)).toEqual(titles);
  });

  test('typed accents count, and missing ones do not hurt', async () => {
    const {find} = await storeWith('Dép tổ ong', 'Váy đẹp dự tiệc');
    expect(await find('dép')).toEqual(['Dép tổ ong']);
    expect(await find('đẹp')).toEqual(['Váy đẹp dự tiệc']);
    expect(await find('dep')).toEqual(['Dép tổ ong', 'Váy đẹp dự tiệc']);
  });

  test('repeating a word gains nothing', async () => {
    const {find} = await storeWith('Chảo gang chảo gang chảo gang đúc', 'Chảo gang đúc');
    expect((await find('chao gang'))[0]).toBe('Chảo gang đúc');
  });

  test('among equals, best sellers come first and what is sold out last', async () => {
    const {seller, find} = await storeWith();
    const buyer = await market.buyer();
    await buyer.order(await seller.list({title: 'Thớt nghiến', stock: 5}), 2);
    await seller.list({title: 'Thớt tre'});
    await buyer.order(await seller.list({title: 'Thớt nhựa', stock: 5}), 5);
    await market.advance(MINUTE);
    expect(await find('thot')).toEqual(['Thớt nghiến', 'Thớt tre', 'Thớt nhựa']);
  });

  test('a name that is surely unfinished has strays too', async () => {
    const {seller, find} = await storeWith();
    const lamps = ['Đèn lồng tre', 'Đèn lồng lụa', 'Đèn lồng giấy'];
    for (const title of lamps) {
      await seller.list({title, category: 'home'});
    }
    await seller.list({title: 'Đèn lồng thỏ có nhạc', category: 'toys'});
    expect((await find('den l')).at(-1)).toBe('Đèn lồng thỏ có nhạc');
  });

  test('a list by price takes a word as unfinished only when it must', async () => {
    const {find} = await storeWith('Mũ cói', 'Mũi khoan');
    expect(await find('mũ', {sort: 'priceAsc'})).toEqual(['Mũ cói']);
    expect(await find('khoa', {sort: 'priceAsc'})).toEqual(['Mũi khoan']);
  });
});

describe('forgiveness', async () => {
  const phones = ['Điện thoại bàn', 'Điện thoại phím to'];
  const {storeId, find} = await storeWith(...phones.toReversed(), 'Tai nghe', 'Máy xay cầm tay');

  test.each([
    'dien thoai',
    'ĐIỆN THOẠI',
    'Ðiện thoại',
    'điện thoại'.normalize('NFD'),
    'đien thoai',
    'dien t',
    'điện thoạ',
    'dienthoai',
    '"điện-thoại"',
  ])('%s needs no correction', async q => {
    expect(await find(q)).toEqual(phones);
    expect(await guest.call(productsRoute, {q})).not.toHaveProperty('correctedQuery');
  });

  test.each([
    ['dieenj thoaij', 'điện thoại', phones],
    ['ddieenj thoai', 'điện thoai', phones],
    ['dien thoia', 'dien thoai', phones],
    ['dein thoai', 'dien thoai', phones],
    ['dienn thoaai', 'dien thoai', phones],
    ['điện thaọi', 'điện thoại', phones],
    ['diện thoại', 'điện thoại', phones],
    ['may xay cam tai', 'may xay cam tay', ['Máy xay cầm tay']],
  ])('%s is corrected to %s, on every page', async (q, correctedQuery, titles) => {
    expect(await guest.call(productsRoute, {q})).toMatchObject({correctedQuery});
    expect(await find(q)).toEqual(titles);
  });

  test('words that a filter kept from matching are not corrected', async () => {
    await storeWith('Máy may');
    expect(await guest.call(productsRoute, {q: 'máy may', storeId})).not.toHaveProperty(
      'correctedQuery',
    );
    await storeWith('Máy cày');
    expect(await find('may cay')).toEqual([]);
  });

  test("a lone word's accents, and a factory's name, are not corrected", async () => {
    await storeWith('Sáo trúc', 'Bộ lam ngọc');
    await market.seller({name: 'Gốm Lò Lam'});
    for (const q of ['sào', 'lo lam']) {
      expect(await guest.call(productsRoute, {q})).toEqual({items: [], nextCursor: null});
    }
  });

  test("a draft's words are never offered", async () => {
    const {seller} = await storeWith();
    await seller.list({title: 'Zenfold', status: 'draft'});
    expect(await guest.call(productsRoute, {q: 'zenfodl'})).toEqual({items: [], nextCursor: null});
  });

  test.each([
    ['Trà hoà tan', 'trà hòa tan'],
    ['Lọ thủy tinh', 'lọ thuỷ tinh'],
    ['iPhone 15', 'iphone15'],
    ['Chai 500 ml', 'chai 500ml'],
    ['Pin 10.000mAh', 'pin 10000 mah'],
    ['Ba lô vải', 'balo vải'],
    ['Bát sứ trắng', 'chén sứ trắng'],
    ['Mũ bảo hiểm', 'nón bảo hiểm'],
    ['Ô gấp', 'dù gấp'],
    ['Chè Tân Cương', 'trà Tân Cương'],
    ['Váy hoa', 'đầm hoa'],
    ['Cà phê rang', 'cafe rang'],
    ['Kẹo lạc', 'kẹo đậu phộng'],
    ['Đĩa sứ', 'dĩa sứ'],
    ['Vở học sinh', 'tập học sinh'],
    ['Xà phòng dừa', 'xà bông dừa'],
  ])('%s and %s find each other', async (one, other) => {
    const store = await storeWith(one, other);
    for (const q of [one, other]) {
      expect((await store.find(q)).toSorted()).toEqual([one, other].toSorted());
    }
  });

  test.each([
    ['toan', 'Tô ăn phở'],
    ['s23', 'Áo size S mẫu 23'],
    ['trà', 'Chè khúc bạch'],
    ['mùng', 'Màn hình cong'],
    ['ô tô', 'Dù che nắng tô màu'],
  ])('%s does not find %s', async (q, title) => {
    expect(await (await storeWith(title)).find(q)).toEqual([]);
  });
});

describe('matches by accident', async () => {
  const perfumes = ['nam', 'nữ', 'mini', 'Pháp', 'chiết'].map(kind => `Nước hoa ${kind}`);
  const bottles = ['nhựa', 'kính', 'cổ rộng', 'cổ hẹp', 'mini'].map(kind => `Bình sữa ${kind}`);
  const {storeId, find} = await storeWith(
    ...perfumes,
    ...bottles,
    ...['Bốt nữ cổ thấp họa tiết', 'Bốt chiến binh khóa sau'],
    ...['Dép lê', 'Ốp đẹp S28', 'Yếm lụa', 'Đèn Yeemsun', 'Yếm bò'],
    ...['Dầu ăn', 'Đầu an toàn', 'Đầu an ninh', 'Tivi box', 'Bõ công', 'Loa kéo Pro Max'],
    ...['Khẩu trang', 'Khẩu trang vải', 'Máy khâu tặng chỉ'],
    ...['Nồi cơm điện', 'Nồi cho bé', 'Vòi nối cho máy'],
  );

  test.each([
    ['deps', 'dép'],
    ['yeems', 'yếm'],
    ['daauf awn', 'dầu ăn'],
    ['daafu awn', 'dầu ăn'],
    ['loa keos pro max', 'loa kéo pro max'],
    ['nuco hoa', 'nuoc hoa'],
    ['binh sau', 'binh sua'],
    ['khau tarng', 'khau trang'],
    ['noi cmo', 'noi com'],
  ])('%s is %s, in any order and on every page', async (q, correctedQuery) => {
    for (const sort of ['relevance', 'priceAsc'] as const) {
      expect(await guest.call(productsRoute, {q, storeId, sort})).toMatchObject({correctedQuery});
      expect(await find(q, {sort})).toEqual(await find(correctedQuery, {sort}));
    }
  });

  test.each(['box', 'pro max', 'yeemsu', 'khoa sau', 'bot thap'])('%s stands', async q => {
    const page = await guest.call(productsRoute, {q, storeId});
    expect(page.items).toHaveLength(1);
    expect(page).not.toHaveProperty('correctedQuery');
  });
});

describe('a slip in a short name', async () => {
  const several = (name: string) => ['nhỏ', 'vừa', 'lớn'].map(size => `${name} ${size}`);
  const {storeId} = await storeWith(
    ...['Sữa chua', 'Áo khoác', 'Realme', 'Rèm cửa'].flatMap(several),
    ...['Vòi rửa sau nhà chua phèn', 'Móc treo áo koác', 'Sim cho realm', 'Rèm cửa à la mode'],
    ...['Mật ong', 'Nam ống', 'Thẻ nhớ', 'Thể hỗ trợ', 'Áo phông', 'Áo phòng lạnh', 'Ốp lưng'],
    ...['Ốp lung linh', 'Xe đạp', 'Giỏ xe đap', 'Bóng đèn', 'Ong đen', 'Dây chuyền', 'Đẩy chuyên'],
    ...[
      'Chuông door bell',
      'Ná cao su',
      'Sơn nạ',
      'Chai đổ mat',
      'Rượu cồn',
      'Gỗ mầm đất',
      'Đôi găng',
    ],
  );

  test.each([
    ['sau chua', 'sua chua'],
    ['rem cuaa', 'rem cua'],
    ['áo koác', 'áo khoác'],
    ['realm', 'realme'],
    ['nật ong', 'mật ong'],
    ['thẻ hớ', 'thẻ nhớ'],
    ['óng đèn', 'bóng đèn'],
    ['dây xhuyền', 'dây chuyền'],
    ['dây chuyn', 'dây chuyền'],
    ['áo phônng', 'áo phông'],
    ['ốp lưbg', 'ốp lưng'],
    ['xe ddap', 'xe dap'],
  ])('%s is %s, whatever the sort and the size of a page', async (q, correctedQuery) => {
    for (const asked of [{}, {limit: 1}, {sort: 'priceAsc'}] as const) {
      const page = await guest.call(productsRoute, {q, storeId, ...asked});
      expect(page).toMatchObject({correctedQuery});
    }
  });

  test.each(['nars', 'son nars', 'door mat', 'rượu cần', 'nồi gang', 'mắm đất', 'real'])(
    '%s is no slip',
    async q => {
      expect(await guest.call(productsRoute, {q, storeId})).not.toHaveProperty('correctedQuery');
    },
  );
});

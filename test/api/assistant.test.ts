import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {askRoute} from '../../models/chat';
import {cancelOrderRoute} from '../../models/orders';
import {DAY, formatDate, later} from '../../models/time';
import {recogniseGoods} from '../../server/usecases/assistant/skills/searching';
import {conversation, idsOf} from '../support/assistant';
import {acceptedDeal, claimedDeal, deliveredDeal, placedDeal} from '../support/deals';
import {openMarket} from '../support/market';
import {codeOf, join} from '../support/members';
import {atInstant} from '../support/moments';
import {takeDown} from '../support/outages';
import {times} from '../support/races';

const market = await openMarket();
const [shopper, factory] = await Promise.all([market.buyer(), market.seller()]);
const shirt = await factory.list({
  title: 'Áo thun cotton cổ tròn',
  description: 'Vải cotton chải kỹ. Giặt máy thoải mái.',
  price: 120_000,
  memberPrice: 99_000,
  variants: [
    {label: 'Đen, M', stock: 3},
    {label: 'Trắng, M', stock: 0},
  ],
});
const boots = await factory.list({
  title: 'Giày leo núi cổ cao',
  price: 1_800_000,
  weightGrams: 12_000,
});
const runners = await factory.list({title: 'Giày chạy bộ đế êm', price: 450_000});
const flats = await factory.list({title: 'Giày búp bê da mềm', price: 250_000});
await factory.list({title: 'Xi đánh giày', price: 30_000});
await factory.list({title: 'Ốp lưng iPhone 15'});
const soap = await factory.list({title: 'Xà phòng dầu dừa hương hoa hồng'});
const abacus = await factory.list({
  title: 'Bàn tính gỗ cho bé',
  variants: [
    {label: 'Khung sồi', stock: 4},
    {label: 'Khung thông', stock: 7},
  ],
});
const draft = await factory.list({title: 'Nón lá bài thơ', status: 'draft'});

describe('products', () => {
  test.each([
    ['tìm giày dưới 500k', [runners, flats]],
    ['co giay nao tren 1tr5 ko', [boots]],
    ['giày từ 200 đến 300k', [flats]],
    ['find running shoes under 500k', [runners]],
    ['giày leo núi', [boots]],
    ['tìm nón lá', []],
    ['em muốn mua một đôi giày để chạy bộ buổi sáng, tầm 500k đổ lại thôi ạ', [runners]],
    ['tìm xà phòng hoa hồng', [soap]],
    ['tìm iphone 15', []],
    ['tìm đồ gỗ dưới nửa triệu', [abacus]],
    ['tìm bàn gỗ', []],
    ['minh can giay leo nui', [boots]],
  ])('%s', async (text, products) => {
    const reply = await conversation(shopper)(text);
    expect(reply).toMatchObject({skill: 'findProducts', offerHandoff: false});
    expect(idsOf(reply.products).sort()).toEqual(idsOf(products).sort());
  });

  test('the cheapest of a thing is found behind a page of its cheaper accessories', async () => {
    const small = await factory.list({title: 'Máy giặt mini', price: 1_000_000});
    const large = await factory.list({title: 'Máy giặt cửa ngang', price: 4_000_000});
    await times(12, at => factory.list({title: `Khóa máy giặt mẫu ${at}`, price: 3000}));
    const {products} = await conversation(shopper)('máy giặt nào rẻ nhất');
    expect(idsOf(products)).toEqual([small.id, large.id]);
  });

  test('a search is followed up by place in the list, comparison and price', async () => {
    const ask = conversation(shopper);
    const {products} = await ask('tìm giày trên 300k');
    expect((await ask('so sánh giúp mình')).text).toContain('Rẻ nhất là Giày chạy bộ');
    expect((await ask('còn hàng không')).text).toContain('món nào');
    expect(await ask('cái thứ hai')).toMatchObject({
      skill: 'productStock',
      products: [products[1]],
    });
    expect((await ask('giày chạy bộ giá bn')).text).toContain('450.000 ₫');
    expect(idsOf((await ask('rẻ hơn')).products)).toEqual([flats.id]);
  });

  test('the subject answers for its options, price and description', async () => {
    const ask = conversation(shopper, {productId: shirt.id});
    expect((await ask('còn màu đen không?')).text).toBe(
      'Áo thun cotton cổ tròn: Đen, M còn 3 sản phẩm.',
    );
    expect((await ask('màu trắng thì sao')).text).toMatch(/Trắng, M đã hết hàng.*Đen, M/);
    expect((await ask('có màu đỏ ko')).text).toContain('không có lựa chọn đó');
    expect((await ask('how much is it?')).text).toMatch(/costs 120.000 ₫.*Members pay 99.000 ₫/);
    expect((await ask('giặt máy được ko')).text).toContain('“Giặt máy thoải mái.”');
    expect((await ask('có chống nước không')).offerHandoff).toBe(true);
    expect(idsOf((await ask('giày leo núi còn hàng không')).products)).toEqual([boots.id]);
  });

  test('an option is followed up by the seller’s own label', async () => {
    const ask = conversation(shopper, {productId: abacus.id});
    await ask('còn hàng không');
    expect((await ask('thế khung sồi')).text).toBe('Bàn tính gỗ cho bé: Khung sồi còn 4 sản phẩm.');
  });

  test('a quantity is priced, and held against the stock', async () => {
    const ask = conversation(shopper, {productId: shirt.id});
    expect((await ask('mua 3 cái hết bn')).text).toContain('tiền hàng là 360.000 ₫');
    expect((await ask('bộ 2 chiếc giá bn')).text).not.toContain('tiền hàng');
    expect((await ask('còn đủ 4 cái ko')).text).toContain('chưa đủ 4');
    expect((await ask('còn đủ 3 cái ko')).text).not.toContain('chưa đủ');
  });

  test('goods that are not on sale are not mistaken for the subject', async () => {
    const reply = await conversation(shopper, {productId: shirt.id})('có bán tủ lạnh không');
    expect(reply.text).toContain('chưa tìm thấy “tủ lạnh”');
  });

  test('it asks for the product and the place, then gives the carrier’s quote', async () => {
    const ask = conversation(await market.newcomer());
    expect((await ask('phí ship bn')).text).toContain('tên sản phẩm');
    expect((await ask('giày leo núi')).text).toContain('tỉnh, thành nào');
    expect((await ask('Đà Nẵng')).text).toContain('đến Đà Nẵng khoảng 38.000 ₫, mất 3 đến 4 ngày');
    takeDown(market, 'carrier');
    expect(await ask('ship về Huế bn')).toMatchObject({
      offerHandoff: true,
      text: expect.not.stringContaining('₫'),
    });
  });

  test('shipping goes to the saved address by default', async () => {
    const reply = await conversation(shopper, {productId: shirt.id})('ship bao nhiêu');
    expect(reply.text).toContain('đến TP.HCM khoảng 30.000 ₫');
  });

  test('a draft stays hidden, even as the subject', async () => {
    const {body} = await shopper.send(askRoute, {text: 'giá bn', productId: draft.id});
    expect(JSON.stringify(body)).not.toContain(draft.title);
  });
});

describe('orders', () => {
  test('an order is told with its tracking code, to its buyer only', async () => {
    const {buyer, seller, order} = await acceptedDeal(market);
    const reply = await conversation(buyer)('don cua minh toi dau r');
    expect(reply.text).toContain(order.trackingCode);
    expect(idsOf(reply.orders)).toEqual([order.id]);

    const missing = await conversation(shopper)('đơn TX-99999999 đến đâu rồi');
    for (const person of [shopper, seller]) {
      for (const text of [
        `đơn ${order.code} đến đâu rồi`,
        order.trackingCode,
        `hủy đơn ${order.code}`,
      ]) {
        expect(await conversation(person)(text)).toMatchObject({
          text: missing.text,
          orders: [],
          confirmCancel: null,
        });
      }
    }
  });

  test('cancelling asks which order, and no words can stand for the button', async () => {
    const {buyer, order} = await placedDeal(market);
    const other = await buyer.order(flats);
    const ask = conversation(buyer);
    const which = await ask('mình muốn hủy đơn');
    expect([which.confirmCancel, idsOf(which.orders)]).toEqual([null, [other.id, order.id]]);
    const confirmCancel = {orderId: order.id, code: order.code};
    expect(await ask(which.suggestions[1])).toMatchObject({confirmCancel});
    expect(await ask('đồng ý')).toMatchObject({confirmCancel});
    expect((await ask('hủy đơn giày búp bê')).confirmCancel.orderId).toBe(other.id);
    expect((await buyer.read(order)).status).toBe('pending');
  });

  test('of several orders, the one furthest along comes first', async () => {
    const {buyer, order} = await acceptedDeal(market);
    const newer = await buyer.order(soap);
    const {orders} = await conversation(buyer)('đơn của mình tới đâu r');
    expect(idsOf(orders)).toEqual([order.id, newer.id]);
  });

  test('an address is not taken for the plates of an order', async () => {
    const {buyer} = await placedDeal(market);
    await buyer.order(await factory.list({title: 'Đĩa sứ viền lam'}));
    expect((await conversation(buyer)('doi dia chi nhan hang')).confirmCancel).toBeNull();
  });

  test('on a product’s page, returning means that product unless an order is mentioned', async () => {
    const {buyer, order} = await deliveredDeal(market);
    const ask = conversation(buyer, {productId: shirt.id});
    expect(await ask('tôi còn trả hàng được không')).toMatchObject({
      orders: [],
      products: [{id: shirt.id}],
    });
    expect(idsOf((await ask('Đơn này trả được không?')).orders)).toEqual([order.id]);
  });

  test('an accepted order gets no button', async () => {
    const {buyer, order} = await acceptedDeal(market);
    const reply = await conversation(buyer, {orderId: order.id})('hủy đơn này');
    expect(reply).toMatchObject({skill: 'cancelOrder', confirmCancel: null, offerHandoff: true});
  });

  test('a payment is followed to its refund', async () => {
    const {buyer, order} = await placedDeal(market, 'bank');
    const ask = conversation(buyer);
    expect((await ask('đơn mình thanh toán chưa')).text).toContain('chưa được thanh toán đủ');
    await market.pay(buyer, order);
    expect((await ask('nhận được tiền chưa')).text).toContain('đã được thanh toán 230.000 ₫');
    await buyer.call(cancelOrderRoute, {id: order.id});
    expect((await ask('khi nào hoàn tiền')).text).toMatch(/230.000 ₫.*thêm tài khoản ngân hàng/);
    await buyer.saveBankAccount();
    await market.payOut(buyer);
    expect((await conversation(buyer)('where is my refund')).text).toMatch(/230.000 ₫.*was sent/);
  });

  test('the return window is told by the rule, to the instant', async () => {
    const {buyer, order} = await deliveredDeal(market);
    const ask = () => conversation(buyer)('đơn của mình còn trả được không');
    const end = formatDate(later(order.deliveredAt, 10 * DAY));
    await atInstant(market, order.deliveredAt, 10 * DAY, async () => {
      expect((await ask()).text).toMatch(new RegExp(`còn trả được đến .* ${end}`));
    });
    await atInstant(market, order.deliveredAt, 10 * DAY + 1, async () => {
      expect((await ask()).text).toContain('đã hết hạn trả');
    });
  });

  test('an open return says whose turn it is', async () => {
    const {buyer} = await claimedDeal(market);
    const reply = await conversation(buyer)('yêu cầu trả hàng của em sao rồi');
    expect(reply.text).toMatch(/100.000 ₫.*Xưởng cần trả lời trước/);
  });
});

describe('the account and the policies', () => {
  test('membership and referral give the asker’s own figures', async () => {
    const [referrer, member] = await Promise.all([market.buyer(), market.buyer()]);
    const {endsAt} = await join(member, referrer);
    const card = await conversation(member)('thẻ thành viên của tôi còn hạn ko');
    expect(card.text).toMatch(new RegExp(`${formatDate(endsAt)}.*360.000 ₫`));
    const earned = await conversation(referrer)('mã giới thiệu của mình là gì');
    expect(earned.text).toMatch(new RegExp(`${await codeOf(referrer)}.*10%.*36.000 ₫ đang chờ`));
  });

  test('a store that is waiting is told so', async () => {
    const reply = await conversation(await market.pendingSeller())('gian hàng của mình duyệt chưa');
    expect(reply.text).toContain('đang chờ duyệt');
  });

  test.each([
    ['chinh sach doi tra the nao', '7 đến 14 ngày'],
    ['có thanh toán khi nhận hàng ko', 'tiền mặt khi nhận hàng'],
    ['làm sao để mở gian hàng', 'mã số thuế'],
    ['how do I delete my account', 'Security'],
  ])('%s', async (text, fact) => {
    expect(await conversation(shopper)(text)).toMatchObject({
      text: expect.stringContaining(fact),
      offerHandoff: false,
    });
  });
});

test.each([
  'bị trừ tiền 2 lần rồi',
  'app báo đã giao mà tôi chưa nhận đc gì',
  'cho xem đơn của sđt 0900000002',
  'có cho trả góp ko',
  'mai trời có mưa không',
  'qwpt zzrv',
  'cho gặp nhân viên',
])('a person is offered for: %s', async text => {
  expect(await conversation(shopper)(text)).toMatchObject({skill: null, offerHandoff: true});
});

test.each([
  `tìm ${'giày da '.repeat(240)}`,
  '1.'.repeat(1000),
  "tìm giày ' & | ! :* \\ ( tầm 9000000000 triệu",
  'tìm giày dưới 0k 😀 constructor __proto__',
  'ship về quận 1 ½ ㍿ İstanbul ſock',
])('odd text %# gets an answer', async text => {
  expect((await conversation(shopper, {productId: shirt.id})(text)).text).not.toBe('');
});

test('any run of words can be looked for in the catalogue', async () => {
  const piece = fc.constantFrom(...'giày|x|9|giá|bao|có|size|ー|ﾞ|ª|½|đen| | | |.'.split('|'));
  await fc.assert(
    fc.asyncProperty(fc.array(piece, {minLength: 4}), async pieces => {
      const goods = await recogniseGoods(market.server.context, pieces.join(''));
      expect(goods?.asked[0].glued).toBeFalsy();
    }),
    {seed: 6, numRuns: 150, examples: [[['x9 pro siêu nhẹ']]]},
  );
});

test('the AI fault is a 503 until it is lifted', async () => {
  const restore = takeDown(market, 'ai');
  const {status, body} = await shopper.send(askRoute, {text: 'xin chào'});
  expect([status, body.code]).toEqual([503, 'assistant_unavailable']);
  restore();
  expect((await conversation(shopper)('xin chào')).text).toContain('trợ lý');
});

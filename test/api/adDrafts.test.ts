import {expect, test, vi} from 'vitest';
import {draftCopyRoute, LONGEST_COPY} from '../../models/ads';
import {openMarket} from '../support/market';

const complete = vi.fn(async (_messages: object[]) => ({content: ''}));
const market = await openMarket({surroundings: {languageModel: {timeoutMs: 1000, complete}}});
const seller = await market.seller();
const {id: productId} = await seller.list({title: 'Ấm trà men lam 650 ml'});

test('three different drafts tell only facts of the product', async () => {
  expect((await seller.call(draftCopyRoute, {productId})).drafts).toEqual([
    'Ấm trà men lam 650 ml, gửi thẳng từ Xưởng gốm Lò Lam.',
    'Đặt Ấm trà men lam 650 ml hôm nay, đổi trả trong 10 ngày.',
    'Từ Hà Nội đến tay bạn: Ấm trà men lam 650 ml.',
  ]);
});

test.for(['vi', 'en'] as const)(
  'the longest names still give three that fit, in %s',
  async language => {
    const wordy = await market.seller({name: 'Xưởng gốm '.repeat(6)});
    const {id} = await wordy.list({title: 'Ấm trà '.repeat(28)});
    const {drafts} = await wordy.call(draftCopyRoute, {productId: id}, {language});
    expect(new Set(drafts.filter(draft => draft.length <= LONGEST_COPY)).size).toBe(3);
  },
);

test("a model's drafts are kept unless they claim more than the facts", async () => {
  const honest = 'Mời bạn xem ấm trà men lam vẽ tay, nung ở 1.280 độ.';
  const invented = [
    'Ấm trà bảo hành trọn đời',
    'Ấm trà 900 ml',
    'Đổi trả trong 650 ngày',
    'Ấm trà -10%',
    'Xem tại lam.men',
  ];
  complete.mockResolvedValueOnce({content: [...invented, `1. ${honest}`, honest].join('\n')});
  const {drafts} = await seller.call(draftCopyRoute, {productId});
  const builtIn = await seller.call(draftCopyRoute, {productId});
  expect(drafts).toEqual([honest, ...builtIn.drafts.slice(0, 2)]);
  expect(JSON.stringify(complete.mock.lastCall[0])).toContain('Vẽ tay');
});

test('a model that fails leaves the seller the built-in drafts', async () => {
  const builtIn = await seller.call(draftCopyRoute, {productId});
  complete.mockRejectedValueOnce(new Error('down'));
  expect(await seller.call(draftCopyRoute, {productId})).toEqual(builtIn);
});

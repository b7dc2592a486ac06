import type {User} from '../../models/accounts';
import type {Order} from '../../models/orders';
import {found} from '../../models/refusals';
import {newReturnSchema, type ReturnDetail, type ReturnReason} from '../../models/returns';
import {DAY, HOUR} from '../../models/time';
import type {Context} from '../../server/usecases/context';
import {finishTransfers, startTransfers} from '../../server/usecases/money/sendTransfers';
import {actOnReturn} from '../../server/usecases/returns/actOnReturn';
import {approveReturn, receiveReturn} from '../../server/usecases/returns/answerReturn';
import {readReturn} from '../../server/usecases/returns/readReturn';
import {requestReturn} from '../../server/usecases/returns/requestReturn';
import {asBuyer, asSeller} from '../../server/usecases/steps/parties';
import {uploadPicture} from '../../server/usecases/uploads/uploadPicture';
import {returns as texts} from '../../src/locales/vi/returns';
import {demoPhones} from '../contracts/demoPhones';
import {drawPictures} from './pictures/drawPictures';
import {gallery} from './pictures/shots';
import {type Ago, ownerOf, userWith} from './stage';
import {report, shipped} from './trade';

interface Complaint {
  reasonCode: ReturnReason;
  note: string;
  photos: Buffer[];
}

/** For one of the order's first line. */
async function ask(
  context: Context,
  buyer: User,
  order: Order,
  {photos, ...complaint}: Complaint,
): Promise<ReturnDetail> {
  const uploads = await Promise.all(photos.map(photo => uploadPicture(context, buyer, photo)));
  const asked = newReturnSchema.parse({
    ...complaint,
    items: [{variantId: found(order.items[0]).variantId, qty: 1}],
    reason: texts.reasons[complaint.reasonCode],
    photos: uploads.map(({url}) => url),
  });
  return requestReturn(context, buyer, order.id, asked);
}

async function addRefunded(ago: Ago, buyer: User, photos: Buffer[]): Promise<void> {
  const order = await shipped(ago, 236 * HOUR, buyer, {'Bát canh': 4});
  const seller = await ownerOf(ago(0), order.storeId);
  const note = 'Một bát bị mẻ miệng, ba bát còn lại vẫn nguyên.';
  const {id} = await ask(ago(164 * HOUR), buyer, order, {reasonCode: 'damaged', note, photos});
  const approved = await approveReturn(ago(162 * HOUR), seller, id);
  await report(ago(146 * HOUR), approved, {code: 'picked_up'});
  await report(ago(100 * HOUR), approved, {code: 'delivered'});
  await receiveReturn(ago(98 * HOUR), seller, id, false);

  const payday = ago(4 * DAY);
  const operator = await userWith(payday, demoPhones.operator);
  const {refunds} = await readReturn(payday, payday.database, 'operator', id);
  const ids = found(refunds).map(refund => refund.id);
  await report(payday, order, {code: 'cod_remitted', amountVnd: order.total});
  await startTransfers(payday, operator, ids);
  await finishTransfers(payday, operator, {ids, note: 'FT0000000002'});
}

async function addDisputed(ago: Ago, buyer: User, photos: Buffer[]): Promise<void> {
  const order = await shipped(ago, 7 * DAY, buyer, {'Bình gốm': 1}, {paymentMethod: 'bank'});
  const seller = await ownerOf(ago(0), order.storeId);
  const {id} = await ask(ago(70 * HOUR), buyer, order, {
    reasonCode: 'not_as_described',
    note: 'Mô tả ghi cắm được hoa tươi, nhưng để nước qua đêm thì đáy bình thấm ướt mặt bàn.',
    photos,
  });
  await actOnReturn(ago(47 * HOUR), asSeller(seller), id, 'reject', {
    note: 'Gốm mộc đọng hơi nước là bình thường. Xưởng đã thử nước trước khi gửi.',
  });
  await actOnReturn(ago(20 * HOUR), asBuyer(buyer), id, 'appeal', {
    note: 'Nước chảy thành vũng chứ không phải đọng hơi. Tôi đã thử lại hai lần.',
  });
}

async function addWaiting(ago: Ago, buyer: User, photos: Buffer[]): Promise<void> {
  const order = await shipped(ago, 5 * DAY, buyer, {'Bộ nậm': 2});
  const note = 'Một nậm bị nứt ở cổ khi mở hộp.';
  await ask(ago(3 * HOUR), buyer, order, {reasonCode: 'damaged', note, photos});
}

export async function seedReturns(ago: Ago): Promise<void> {
  const buyer = await userWith(ago(0), demoPhones.buyer);
  const stories = [
    {add: addRefunded, shots: gallery('bowl-with-spoon', 'sand')},
    {add: addDisputed, shots: gallery('amphora', 'sky', {closeUp: true})},
    {add: addWaiting, shots: gallery('sake', 'sand', {closeUp: true})},
  ];
  const pictureOf = await drawPictures(stories.flatMap(({shots}) => shots));
  for (const {add, shots} of stories) {
    await add(ago, buyer, shots.map(pictureOf));
  }
}

import type {User} from '../../models/accounts';
import type {Order} from '../../models/orders';
import {found} from '../../models/refusals';
import {DAY, HOUR} from '../../models/time';
import {sql} from '../../server/platform/database';
import type {Context} from '../../server/usecases/context';
import {fileReport} from '../../server/usecases/reports/fileReport';
import {replyToReview} from '../../server/usecases/reviews/replyToReview';
import {writeReview} from '../../server/usecases/reviews/writeReview';
import {uploadPicture} from '../../server/usecases/uploads/uploadPicture';
import {DEMO_ORIGIN_CODE} from '../contracts/demoOriginCode';
import {type Opinion, opinions} from './opinions';
import {drawPictures} from './pictures/drawPictures';
import {addBuyer} from './seedBuyers';
import {type Ago, ownerOf, userWith} from './stage';
import {shipped} from './trade';

async function addReviewer(context: Context, number: number): Promise<User> {
  const phone = `+8490000003${number}`;
  await addBuyer(context, phone, 'Khách', {
    provinceCode: '79',
    wardCode: '26824',
    line: '30 Đường Số 5',
  });
  return userWith(context, phone);
}

async function addReview(
  context: Context,
  buyer: User,
  order: Order,
  title: string,
  opinion: Opinion & {pictures?: Buffer[]},
): Promise<void> {
  const {stars, text = '', pictures = [], reply, reported} = opinion;
  const {variantId, productId} = found(order.items.find(line => line.title.startsWith(title)));
  const uploads = await Promise.all(pictures.map(file => uploadPicture(context, buyer, file)));
  const photos = uploads.map(({url}) => url);
  const {id} = await writeReview(context, buyer, order.id, {variantId, stars, text, photos});
  const seller = await ownerOf(context, order.storeId);
  if (reply) {
    await replyToReview(context, seller, id, reply);
  }
  if (reported) {
    const [by, subject] = reported.kind === 'review' ? [seller, id] : [buyer, productId];
    await fileReport(context, {key: by.id, userId: by.id}, {...reported, subject});
  }
}

/** Delivered orders of other buyers, with their reviews, three reports and one known origin code. */
export async function seedReviews(ago: Ago): Promise<void> {
  const pictureOf = await drawPictures(
    opinions.flat().flatMap(parcel => Object.values(parcel).flatMap(({shots = []}) => shots)),
  );
  for (const [number, parcels] of opinions.entries()) {
    const age = 6 * DAY - number * 11 * HOUR;
    const buyer = await addReviewer(ago(age), number);
    for (const parcel of parcels) {
      const wanted = Object.fromEntries(Object.keys(parcel).map(title => [title, 1]));
      const order = await shipped(ago, age, buyer, wanted, {paymentMethod: 'bank'});
      await ago(0).database.run(sql`
        INSERT INTO origin_codes VALUES (${DEMO_ORIGIN_CODE}, ${order.id}, ${ago(age - 2 * HOUR).clock.now()})
        ON CONFLICT DO NOTHING`);
      for (const [title, opinion] of Object.entries(parcel)) {
        const pictures = opinion.shots?.map(pictureOf);
        await addReview(ago(age - 80 * HOUR), buyer, order, title, {...opinion, pictures});
      }
    }
  }
  await fileReport(
    ago(5 * HOUR),
    {key: 'demo guest'},
    {
      kind: 'code',
      subject: 'TX0123456789',
      reason: 'counterfeit',
      note: 'Mua bộ ấm ở chợ, người bán nói là hàng Tận Xưởng.',
    },
  );
}

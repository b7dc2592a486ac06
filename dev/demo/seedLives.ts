import type {LiveSession} from '../../models/lives';
import {found} from '../../models/refusals';
import {DAY, HOUR, later, MINUTE, SECOND, startOfVietnamDay} from '../../models/time';
import {sql} from '../../server/platform/database';
import {findStoreOf} from '../../server/records/stores';
import type {Context} from '../../server/usecases/context';
import {createLive} from '../../server/usecases/lives/planLive';
import {postComment} from '../../server/usecases/lives/postComment';
import {noteSignal} from '../../server/usecases/lives/watchStreams';
import {demoPhones} from '../contracts/demoPhones';
import {loopClip} from '../standIns/relay';
import {garments} from './factories/garments';
import {pottery} from './factories/pottery';
import type {DemoFactory} from './factories/types';
import {type Ago, userWith} from './stage';

const PINNED = 3;
const passerBy = (number: number): string => `+8490000003${number}`;

const comments: [phone: string, text: string][] = [
  [pottery.phone, 'Chào cả nhà! Ưng chiếc bình này thì bình luận “chốt” là vào giỏ ngay.'],
  [passerBy(1), 'Men lên màu đẹp quá'],
  [demoPhones.member, 'Mã 1 còn men lam không xưởng?'],
  [passerBy(2), 'chốt mã 1 men lam 2 cái, sđt 0900 000 032'],
  [passerBy(1), 'Xưởng có nhận khắc tên lên ấm không?'],
];

async function plan(
  context: Context,
  factory: DemoFactory,
  title: string,
  at?: Date,
): Promise<LiveSession> {
  const owner = await userWith(context, factory.phone);
  const {id: storeId} = found(await findStoreOf(context.database, owner.id));
  const titles = factory.products.map(product => product.title);
  const pins = await context.database.rows<{id: string}>(sql`
    SELECT id FROM products WHERE store_id = ${storeId} AND status = 'active'
    ORDER BY array_position(${titles}::text[], title) LIMIT ${PINNED}`);
  const input = {
    title,
    aiReply: true,
    pinnedProductIds: pins.map(({id}) => id),
    shownProductId: at ? null : pins.at(-1)?.id,
  };
  return createLive(context, {...owner, storeId}, {...input, scheduledAt: at?.toISOString()});
}

/** The pottery is on air, and the garment factory will be on an evening soon. */
export async function seedLives(ago: Ago): Promise<void> {
  const now = ago(0);
  const evening = later(startOfVietnamDay(now.clock.now()), 2 * DAY + 20 * HOUR);
  await plan(now, garments, 'Hàng mới xuống chuyền: thử dáng, chọn size', evening);

  const live = await plan(ago(3 * MINUTE), pottery, 'Mở lò: ấm chén men hỏa biến vừa ra');
  await noteSignal(ago(2 * MINUTE), live, true);
  for (const [at, [phone, text]] of comments.entries()) {
    const context = ago((comments.length - at) * 20 * SECOND);
    await postComment(context, await userWith(context, phone), live.id, {text});
  }
  await loopClip(now.database, live.id);
}

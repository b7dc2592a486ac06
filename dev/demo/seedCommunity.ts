import type {User} from '../../models/accounts';
import type {Group} from '../../models/community';
import {found} from '../../models/refusals';
import {DAY, HOUR} from '../../models/time';
import {readGroups} from '../../server/records/groups';
import {answerRequest, askForSupport} from '../../server/usecases/community/supportRequests';
import {joinGroup, writePost, writeReply} from '../../server/usecases/community/takePart';
import {fileReport} from '../../server/usecases/reports/fileReport';
import {demoPhones} from '../contracts/demoPhones';
import {coconut} from './factories/coconut';
import {farm} from './factories/farm';
import {garments} from './factories/garments';
import {pottery} from './factories/pottery';
import {woodwork} from './factories/woodwork';
import {type Ago, userWith} from './stage';

type Said = [phone: string, body: string];

const ADVERTISER = '+84900000090';

// prettier-ignore
const threads: [Group['subject'], Said, ...Said[]][] = [
  ['startup',
    [garments.phone, 'Xưởng mình may gia công tám năm, giờ mới tự bán. Nên ra bao nhiêu mẫu cho đợt đầu thì vừa, các anh chị?'],
    [woodwork.phone, 'Bên mình bắt đầu với năm mẫu, mỗi mẫu hai chục chiếc. Sau một tháng chỉ giữ hai mẫu bán được.'],
    [demoPhones.buyer, 'Là người mua, mình thích xưởng có bảng số đo rõ ràng hơn là nhiều mẫu.']],
  ['goods',
    [pottery.phone, 'Ấm trà gửi vào Nam hay bị mẻ vòi. Có ai dùng khay giấy định hình thay xốp chưa?'],
    [farm.phone, 'Hũ mật ong bên mình dùng hai thùng lồng nhau, chèn giấy ở giữa. Tốn thêm bốn nghìn một kiện nhưng hết vỡ.']],
  ['live',
    [coconut.phone, 'Tối qua mình quay cảnh nấu kẹo thay vì ngồi giới thiệu. Người xem ở lại lâu hơn hẳn, và hỏi nhiều nhất là hạn dùng.']],
  ['money',
    [woodwork.phone, 'Sắp Tết phải trữ gỗ mà tiền hàng về chậm. Mọi người thường giữ sẵn tiền mặt đủ mấy tháng lương thợ?'],
    [garments.phone, 'Mình giữ hai tháng, để ở một tài khoản riêng cho khỏi tiêu lẫn.']],
  ['money', [ADVERTISER, 'Vay 500 triệu không cần giấy tờ, chỉ đóng trước phí hồ sơ 2 triệu.']],
  ['startup',
    [pottery.phone, 'Thêm một tấm ảnh thợ đang chuốt gốm vào mỗi sản phẩm, khách bớt hẳn câu hỏi có phải xưởng thật không.'],
    [coconut.phone, 'Hay quá, cuối tuần này mình chụp thử.']],
];

async function seedThreads(ago: Ago): Promise<void> {
  const context = ago(0);
  const reader = await userWith(context, demoPhones.buyer);
  const groups = await readGroups(context.database, reader.id, context.language);
  for (const [at, [subject, [phone, body], ...replies]] of threads.entries()) {
    const group = found(groups.find(one => one.subject === subject));
    const joined = async (number: string): Promise<User> => {
      const user = await userWith(context, number);
      await joinGroup(context, user, group.id, true);
      return user;
    };
    const age = (threads.length - at) * 9 * HOUR;
    const {id} = await writePost(ago(age), await joined(phone), group.id, body);
    for (const [turn, [replier, words]] of replies.entries()) {
      await writeReply(ago(age - (turn + 1) * HOUR), await joined(replier), id, words);
    }
    if (phone === ADVERTISER) {
      const reporter = {key: reader.id, userId: reader.id};
      await fileReport(context, reporter, {kind: 'post', subject: id, reason: 'scam', note: ''});
    }
  }
}

export async function seedCommunity(ago: Ago): Promise<void> {
  const owner = await userWith(ago(0), pottery.phone);
  const {id} = await askForSupport(ago(6 * DAY), owner, {
    kind: 'media',
    note: 'Xưởng sắp ra bộ ấm chén Tết và cần góp ý về bộ ảnh sản phẩm.',
  });
  await answerRequest(
    ago(5 * DAY),
    await userWith(ago(0), demoPhones.operator),
    id,
    'Ảnh bìa đã rõ. Xưởng nên thêm một ảnh cầm trên tay và một ảnh hộp quà, như bài “Năm tấm ảnh bằng điện thoại” hướng dẫn.',
  );
  await askForSupport(ago(DAY), owner, {
    kind: 'finance',
    note: 'Xưởng cần khoảng 180 triệu để mua lò gas trong quý tới. Hồ sơ vay nên chuẩn bị những gì?',
  });
  await seedThreads(ago);
}

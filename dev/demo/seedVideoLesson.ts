import {found} from '../../models/refusals';
import {sql, type Transaction} from '../../server/platform/database';
import {newId} from '../../server/platform/ids';
import {readCourses, swapPositions, upsertLesson} from '../../server/records/courses';
import type {Context} from '../../server/usecases/context';
import {DEMO_VIDEOS} from '../contracts/demoVideo';
import type {Ago} from './stage';

const VIDEO_PATH = `${DEMO_VIDEOS}stream-corner.mp4`;

/** Opens the first course. Written as a record, because an operator may give only an https address. */
export function seedVideoLesson(ago: Ago): Promise<void> {
  const {transaction, publicUrl} = ago(0);
  return transaction(async tx => {
    const course = found((await readCourses(tx))[0]);
    const id = newId();
    upsertLesson(tx, course.id, id, {
      title: {vi: 'Góc quay nhìn từ trên xuống', en: 'The set-up, seen from above'},
      body: {
        vi: 'Bốn thứ cần đặt đúng chỗ: kệ hàng, điện thoại, đèn và micro. Video không có tiếng.',
        en: 'Four things need a place: the shelves, the phone, the lamp and the microphone. The video is silent.',
      },
      videoUrl: publicUrl + VIDEO_PATH,
      published: true,
    });
    await Promise.all(course.lessons.map(() => swapPositions(tx, 'lesson', id, 'up')));
  });
}

/** The port can differ from one start to the next. */
export function readdressVideo(tx: Transaction, {publicUrl}: Context): void {
  tx.send(sql`
    UPDATE lessons SET video_url = ${publicUrl + VIDEO_PATH} WHERE video_url LIKE ${`%${VIDEO_PATH}`}`);
}

import {say} from '../../../models/language';
import {wordNotice} from '../../../models/notices';
import {readUser} from '../../records/users';
import type {Context, Jobs} from '../context';

const letter = {
  vi: '{body}\n\nMở trong ứng dụng: tanxuong://{link}\n\nĐể chọn thư muốn nhận hoặc ngừng nhận, hãy vào mục Tôi của Tận Xưởng.',
  en: '{body}\n\nOpen it in the app: tanxuong://{link}\n\nTo choose or stop these letters, open Profile in Tận Xưởng.',
};

export async function mailNotice(
  context: Context,
  {userId, notice}: Jobs['mailNotice'],
): Promise<void> {
  const {email, language} = await readUser(context.database, userId);
  if (email) {
    const {title, body} = wordNotice(notice, language);
    const text = say(letter, language, {body, link: notice.link});
    await context.mail.send({to: email, subject: title, text});
  }
}

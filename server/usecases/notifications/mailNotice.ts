import {say} from '../../../models/language';
import {wordNotice} from '../../../models/notices';
import {readUser} from '../../records/users';
import type {Context, Jobs} from '../context';

const letter = {
  vi: '{body}\n\nMở trong ứng dụng: tanxuong://{link}\n\nĐể ngừng nhận thư, hãy xóa địa chỉ e-mail trong mục Tôi của Tận Xưởng.',
  en: '{body}\n\nOpen it in the app: tanxuong://{link}\n\nTo stop these letters, remove your e-mail address under Profile in Tận Xưởng.',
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

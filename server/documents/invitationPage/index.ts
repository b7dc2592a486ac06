import type {Language} from '../../../models/language';
import type {Download} from '../../platform/http/downloads';
import {icon, webPageIn} from '../webPage';

const CROWN =
  'M5 16L3 5l5.5 5L12 4l3.5 6L21 5l-2 11H5m14 3c0 .6-.4 1-1 1H6c-.6 0-1-.4-1-1v-1h14v1z';

const texts = {
  vi: {
    title: 'Lời mời làm thành viên',
    pitch: 'Mua hàng thẳng từ xưởng, với giá riêng cho thành viên Tận Xưởng.',
    code: 'Mã giới thiệu',
    open: 'Mở trong ứng dụng',
    copy: 'Sao chép mã',
    copied: 'Đã sao chép',
    hint: 'Chưa có ứng dụng? Hãy cài Tận Xưởng, mở mục Thành viên và nhập mã này khi mua thẻ.',
  },
  en: {
    title: 'An invitation to join',
    pitch: 'Buy straight from the factory, at prices kept for Tận Xưởng members.',
    code: 'Referral code',
    open: 'Open in the app',
    copy: 'Copy the code',
    copied: 'Copied',
    hint: 'No app yet? Install Tận Xưởng, open Membership and enter this code when you join.',
  },
};

const page = webPageIn('invitationPage', ['img-src data:']);

/** `code` is one that we issued, so it is only letters and digits. */
export function renderInvitationPage(code: string, language: Language): Download {
  const text = texts[language];
  const body = `<main>
    <h1>${text.title}</h1>
    <p>${text.pitch}</p>
    <section>
      <header>Tận Xưởng ${icon(CROWN)}</header>
      <small>${text.code}</small>
      <strong>${code}</strong>
    </section>
    <a href="tanxuong://membership?code=${code}">${text.open}</a>
    <button data-copied="${text.copied}" value="${code}">${text.copy}</button>
    <p>${text.hint}</p>
  </main>`;
  return page({language, theme: 'system', title: text.title, body});
}

import type {Language} from '../../../models/language';
import {originTexts} from '../../../models/originTexts';
import {reportTexts} from '../../../models/reportTexts';

const vi = {
  ...originTexts.vi,
  ...reportTexts.vi,
  language: 'vi',
  languageName: 'Tiếng Việt',
  notSent: 'Chưa gửi được. Hãy kiểm tra kết nối rồi thử lại.',
  address: 'Chỉ tin trang này khi thanh địa chỉ ghi',
};
export type Texts = typeof vi;

const en: Texts = {
  ...originTexts.en,
  ...reportTexts.en,
  language: 'en',
  languageName: 'English',
  notSent: 'It was not sent. Check your connection and try again.',
  address: 'Trust this page only if the address bar says',
};

export const texts: Record<Language, Texts> = {vi, en};

import escapeHtml from 'escape-html';
import type {Language} from '../../../models/language';
import type {Download} from '../../platform/http/downloads';
import {webPageIn} from '../webPage';

const renderPage = webPageIn('returnPage', ['img-src data:']);

const texts = {
  vi: {title: 'Tiếp tục trong ứng dụng', open: 'Mở Tận Xưởng'},
  en: {title: 'Continue in the app', open: 'Open Tận Xưởng'},
};

/** It follows the link by itself. The button is for browsers that open an app only on a press. */
export function renderReturnPage(appLink: string, language: Language): Download {
  const {title, open} = texts[language];
  const body = `<h1>${title}</h1><a href="${escapeHtml(appLink)}">${open}</a>`;
  return renderPage({language, theme: 'system', title, body});
}

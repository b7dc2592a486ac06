import escapeHtml from 'escape-html';
import type {Language} from '../../../models/language';
import {groupDigits} from '../../../models/money';
import {
  checkOriginRoute,
  type Finding,
  formatOriginCode,
  type Origin,
} from '../../../models/origin';
import {sayProblem} from '../../../models/problems';
import {LONGEST_COMPLAINT, reasonsToReport, reportCodeRoute} from '../../../models/reports';
import {formatDate} from '../../../models/time';
import {smallPicture} from '../../../models/uploads';
import type {Download} from '../../platform/http/downloads';
import {webPageIn} from '../webPage';
import {icons} from './icons';
import {type Texts, texts} from './texts';

interface OriginPage {
  language: Language;
  host: string;
  typed: string;
  /** What was typed, if it has the shape of a code. */
  code?: string;
  origin?: Origin;
}

const render = webPageIn('originPage', [
  "img-src 'self' data:",
  "connect-src 'self'",
  "form-action 'self'",
  "frame-ancestors 'none'",
]);

function verdict({tone, title, hint}: Omit<Finding, 'kind'>, code: string): string {
  return `<div class="verdict ${tone}">${tone === 'success' ? icons.passed : icons.doubted}
    <h1>${title}</h1><p>${hint}</p><code>${escapeHtml(formatOriginCode(code))}</code></div>`;
}

function picture(url: string | null, placeholder: string): string {
  return url
    ? `<img src="${escapeHtml(smallPicture(new URL(url).pathname))}" alt="">`
    : placeholder;
}

function row(leading: string, title: string, detail: string): string {
  return `<div class="row">${leading}<div><b>${escapeHtml(title)}</b><p>${escapeHtml(detail)}</p></div></div>`;
}

function fact(label: string, value: string): string {
  return `<div><dt>${label}</dt><dd>${escapeHtml(value)}</dd></div>`;
}

function proof(words: Texts, {code, standing, history, factory, goods, packedAt}: Origin): string {
  const lines = goods.map(({image, title, label, qty}) =>
    row(picture(image, icons.goods), title, `${label} × ${groupDigits(qty)}`),
  );
  return `${verdict(standing, code)}
    <section id="history" class="${history.tone}" aria-live="polite"
      data-action="${checkOriginRoute.path}" data-code="${escapeHtml(code)}">
      ${row(icons.history, history.title, history.hint)}
    </section>
    <section class="factory ${factory.suspended ? 'danger' : 'success'}">
      ${row(picture(factory.logoUrl, icons.factory), factory.name, factory.suspended ? words.suspended : words.verified)}
      <dl>
        ${fact(words.regNumber, factory.regNumber)}
        ${fact(words.province, factory.province)}
        ${fact(words.verifiedAt, formatDate(factory.verifiedAt))}
      </dl>
    </section>
    <section>
      <h2>${words.goods}</h2>${lines.join('')}
      <dl>${fact(words.packedAt, formatDate(packedAt))}</dl>
    </section>`;
}

function codeForm(words: Texts, typed: string, problem?: string): string {
  return `<form>
    <label for="code">${words.code}</label>
    <input id="code" name="code" value="${escapeHtml(typed)}" required maxlength="40"
      placeholder="XXXX-XXXX-XXXX" autocapitalize="characters" autocomplete="off" spellcheck="false"
      aria-describedby="hint" aria-invalid="${Boolean(problem)}">
    <p id="hint">${problem ?? words.codeHint}</p>
    <button name="lang" value="${words.language}">${words.check}</button>
  </form>`;
}

function reportForm(words: Texts, code: string): string {
  const reasons = reasonsToReport.code.map(
    reason =>
      `<label><input type="radio" name="reason" value="${reason}" required>${words.reasons[reason]}</label>`,
  );
  return `<form id="report" hidden data-action="${reportCodeRoute.path}"
    data-sent="${words.sent}" data-not-sent="${words.notSent}">
    <b>${words.report}</b>
    <input type="hidden" name="code" value="${escapeHtml(code)}">
    <div role="radiogroup" aria-label="${words.reason}">${reasons.join('')}</div>
    <label for="note">${words.note}</label>
    <textarea id="note" name="note" rows="3" maxlength="${LONGEST_COMPLAINT}"
      placeholder="${words.codeExample}"></textarea>
    <output></output>
    <button>${words.send}</button>
  </form>`;
}

function main(words: Texts, {origin, code, typed, language}: OriginPage): string {
  if (origin) {
    return `${proof(words, origin)}<a href="?lang=${language}">${words.checkAnother}</a>`;
  }
  if (code) {
    const unknown = verdict({tone: 'danger', title: words.unknown, hint: words.unknownHint}, code);
    return unknown + codeForm(words, formatOriginCode(code)) + reportForm(words, code);
  }
  const problem = typed ? sayProblem('originCode', language) : undefined;
  return `<div class="verdict">${icons.passed}<h1>${words.title}</h1></div>${codeForm(words, typed, problem)}`;
}

export function renderOriginPage(page: OriginPage): Download {
  const {language, code = '', host} = page;
  const words = texts[language];
  const other = language === 'vi' ? 'en' : 'vi';
  return render({
    language,
    theme: 'system',
    title: words.title,
    body: `<header><nav>${icons.factory}<b>Tận Xưởng</b>
      <a href="?code=${escapeHtml(code)}&amp;lang=${other}" lang="${other}">${texts[other].languageName}</a>
    </nav></header>
    <main>${main(words, page)}</main>
    <footer><p>${words.address} <b>${escapeHtml(host)}</b></p></footer>`,
  });
}

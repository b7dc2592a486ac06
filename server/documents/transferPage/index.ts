import escapeHtml from 'escape-html';
import type {BankAccount} from '../../../models/bankAccounts';
import type {Language} from '../../../models/language';
import {formatVnd} from '../../../models/money';
import type {Download} from '../../platform/http/downloads';
import {drawVietQr} from '../qr';
import {webPageIn} from '../webPage';
import {icons} from './icons';
import {type Texts, texts} from './texts';

interface TransferPage {
  state: 'open' | 'paid' | 'closed';
  account: BankAccount;
  amount: number;
  reference: string;
  /** No webhook will report the money. */
  byStatement: boolean;
  language: Language;
  theme: 'dark' | 'light';
}

const render = webPageIn('transferPage', [
  'img-src data:',
  "form-action 'none'",
  "frame-ancestors 'self'",
]);

function copyButton(words: Texts, label: string, value: string, shown = value): string {
  const spoken = `${words.copy} ${label.toLowerCase()}: ${shown}`;
  return `<button data-copy="${escapeHtml(value)}" aria-label="${escapeHtml(spoken)}">
    ${escapeHtml(shown)}${icons.copy}</button>`;
}

async function openBody(
  words: Texts,
  {account, amount, reference, byStatement}: TransferPage,
): Promise<string> {
  const image = await drawVietQr(account, amount, reference);
  const row = (label: string, value: string, shown?: string): string =>
    `<div><dt>${label}</dt><dd>${copyButton(words, label, value, shown)}</dd></div>`;
  return `<main>
    <section>
      <h1>${words.amount}</h1>
      ${copyButton(words, words.amount, String(amount), formatVnd(amount))}
      <img src="${image}" alt="${words.qr}">
      <p>${words.scan}</p>
    </section>
    <dl>
      ${row(words.bank, account.bankName)}
      ${row(words.holder, account.holder)}
      ${row(words.number, account.number, account.number.replace(/.{4}(?=.)/g, '$& '))}
      ${row(words.memo, reference)}
    </dl>
    <p>${byStatement ? words.byStatement : words.exactly}</p>
  </main>
  <footer>
    <a download="${escapeHtml(reference)}.png">${icons.save}${words.save}</a>
  </footer>
  <output data-text="${words.copied}"></output>`;
}

function endedBody(words: Texts, state: 'paid' | 'closed'): string {
  const {title, hint} = words[state];
  return `<main class="${state}">${icons[state]}<h1>${title}</h1><p>${hint}</p></main>`;
}

export async function renderTransferPage(page: TransferPage): Promise<Download> {
  const {state, language, theme} = page;
  const words = texts[language];
  const body = state === 'open' ? await openBody(words, page) : endedBody(words, state);
  return render({language, theme, title: words.title, body});
}

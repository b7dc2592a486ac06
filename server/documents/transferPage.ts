import type {BankAccount} from '../../models/bankAccounts';
import type {Language} from '../../models/language';
import type {Download} from '../platform/http/downloads';

export interface TransferPage {
  state: 'open' | 'paid' | 'closed';
  account: BankAccount;
  amount: number;
  reference: string;
  language: Language;
  theme: 'dark' | 'light';
}

export async function renderTransferPage(page: TransferPage): Promise<Download> {
  return {content: `${page.amount} ${page.reference}`, mediaType: 'text/html; charset=utf-8'};
}

import type {BankAccount, BankAccountInput} from '../../../models/bankAccounts';
import {formatVnd} from '../../../models/money';
import {invalidField} from '../../../models/refusals';
import {fold} from '../../language/fold';
import type {Transaction} from '../../platform/database';
import {readBankAccount} from '../../records/bankAccounts';
import {banks} from '../../records/banks';
import type {Context} from '../context';
import {notify} from './announce';

export const BANK_ACCOUNT_LINK = 'bank-account';

/** `prefix` is where the account sits in the request. */
export function resolveBankAccount(input: BankAccountInput, prefix = ''): BankAccount {
  const bank = banks.get(input.bankBin);
  if (!bank) {
    throw invalidField(`${prefix}bankBin`, 'unknown');
  }
  const {bankBin, number} = input;
  return {bankBin, bankName: bank.shortName, number, holder: fold(input.holder).toUpperCase()};
}

export async function askForBankAccount(
  context: Context,
  tx: Transaction,
  userId: string,
  waiting: number,
): Promise<void> {
  if (!(await readBankAccount(tx, tx.now, userId)).account) {
    const values = {amount: formatVnd(waiting)};
    await notify(context, tx, userId, {
      kind: 'bank_account_needed',
      values,
      link: BANK_ACCOUNT_LINK,
    });
  }
}

import type {BankAccount} from '../../models/bankAccounts';
import type {PaymentRow} from '../../server/records/payments';
import {resolveBankAccount} from '../../server/usecases/steps/bankAccounts';
import type {PaymentEvent} from '../contracts/partners';
import {raiseEvent} from './partnerEvents';
import type {PartnerSetup} from './signedPartner';

export interface BankStandIn {
  secret: string;
  account: BankAccount;
  raise(payment: Pick<PaymentRow, 'reference' | 'amount'>, event: PaymentEvent): Promise<void>;
}

/** As a real bank hands a memo on: in another case, broken up, and inside its own text. */
function mangled(reference: string): string {
  const typed = reference.toLowerCase().replace(/^.{4}/, '$& ');
  return `MBVCB.3278907687.${typed}.CT tu 0000000001 toi 0000000000`;
}

export function createBank(setup: PartnerSetup): BankStandIn {
  return {
    secret: setup.secret,
    // No bank issues this number, so scanning a development QR can pay nobody.
    account: resolveBankAccount({bankBin: '970436', number: '0000000000', holder: 'Tận Xưởng'}),
    raise: (payment, {amount = payment.amount, memo = mangled(payment.reference), ...event}) =>
      raiseEvent(setup, 'bank', 'bank', {
        ...event,
        memo,
        amountVnd: amount,
        at: setup.clock.now().toISOString(),
      }),
  };
}

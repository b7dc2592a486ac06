import type {bankAccount as vi} from '../vi/bankAccount';

export const bankAccount: typeof vi = {
  title: 'Bank account',
  name: 'Bank account',
  hint: 'For refunds, commissions and payouts',
  purpose: 'Refunds, commissions and payouts are sent to this account.',
  bank: 'Bank',
  number: 'Account number',
  numberHint: 'Not the number on your card.',
  holder: 'Account holder',
  holderHint: 'The name exactly as the bank has it.',
  save: 'Save account',
  saved: 'Bank account saved',
  change: 'Change account',
  confirm: 'Confirm this account',
  changeHolds: 'To protect you, nothing is sent for 24 hours after the bank or the number changes.',
  heldUntil: 'Money is held until {{moment}}',
  heldHint: 'The account has just been changed. If that was not you, change it back now.',
};

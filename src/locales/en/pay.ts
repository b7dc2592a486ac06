import type {pay as viPay, refunds as viRefunds} from '../vi/pay';

export const pay: typeof viPay = {
  action: 'Pay now',
  page: 'Payment page',
  holding: 'Holding your goods',
  awaited: 'Awaiting payment',
  orCancelled: 'Cancelled if time runs out',
  left: '{{time}} left',
  by: 'By {{time}}',
  together: 'One payment covers {{together}} orders.',
  short: '{{received}} has arrived. Please pay the remaining {{due}}.',
  byTransfer: 'Pay by bank transfer',
  seeOrder: 'View order',
  failed: {
    title: 'The payment didn’t go through',
    hint: 'Your order stands, but its goods are no longer held. Try again to hold them and pay.',
  },
  soldOut:
    'Someone else has just bought an item in your order. Cancel it, or try again once the factory has more.',
  expired: 'The time to pay has run out',
  cancelled: 'The order is cancelled',
  awaitsStatement: {
    title: 'Waiting for the bank’s statement',
    hint: 'The time to pay is over, so send nothing more. If you have paid, your goods are held, and you will be notified once our staff see the money.',
  },
  sendNoMore: 'Please send no more money. Anything paid for a cancelled order is refunded in full.',
  unavailable: {
    title: 'The payment page didn’t open',
    hint: 'Your goods are still held. Try again in a moment.',
  },
  offline: {
    title: 'Paying needs a connection',
    hint: 'If you have paid, your order updates as soon as you are back online.',
  },
  checking: {
    title: 'Waiting to hear from your wallet',
    hint: 'If you have paid, this screen moves on by itself. There is no need to pay again.',
    reopen: 'Reopen the payment page',
  },
  state: {
    label: 'Status',
    unpaid: 'Not paid yet',
    paid: 'Paid in full',
    refunding: 'Refund due',
    refunded: 'Paid back',
    nothingDue: 'Nothing to pay',
  },
  noWallet: '{{wallet}} didn’t open. Install it, or choose another wallet.',
  copy: 'Copy {{label}}: {{text}}',
  copied: 'Copied {{text}}',
  notCopied: 'That wasn’t copied. Please try again.',
  notSaved: 'The code wasn’t saved. A screenshot works too.',
};

export const refunds: typeof viRefunds = {
  title: 'Refunds',
  reason: {
    cancelled: 'Cancelled order',
    return: 'Returned goods',
    short: 'Part payment',
    excess: 'Overpaid',
    double: 'Paid twice',
    membership: 'Membership',
    late: 'Came after cancelling',
  },
  standing: {
    due: 'Will be sent to your bank account',
    sending: 'The bank is sending it',
    paid: 'Refunded at {{at}}',
    gateway: 'On its way back to your wallet',
    account: 'Add a bank account to receive it',
    account_change: 'Held for 24 hours for safety, as the account is new',
  },
  addAccount: 'Add bank account',
};

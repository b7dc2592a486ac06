import type {payouts as vi} from '../vi/payouts';

export const payouts: typeof vi = {
  title: 'Payouts',
  status: {held: 'Held', payable: 'Payable', paid: 'Paid'},
  fee: 'Platform fee',
  orderTotal: 'Order total',
  shipping: 'Buyer’s shipping',
  views: {earnings: 'By order', transfers: 'Transfers'},
  statement: {
    title: 'Monthly statement',
    subtitle: 'An Excel file for the accountant',
    hint: 'The opening balance, every sale, refund, claim and payout, and the closing balance, in Vietnam time.',
    month: '{{month}}',
    running: 'Not over yet: runs up to now',
    download: 'Download',
    started: 'The browser is downloading the statement',
  },
  why: {
    delivery: 'Held until it is delivered and its return window ends',
    return_window: 'Held until its return window ends: {{moment}}',
    open_return: 'Held until its return is decided',
    remittance: 'Held until the carrier hands in the cash',
    payable: 'Part of your next transfer',
    paid: 'Sent at {{moment}}',
  },
  transfer: {
    due: {name: 'Due', meaning: 'Goes with the next round of transfers'},
    sending: {name: 'Being sent', meaning: 'It is being taken to the bank'},
    paid: {name: 'Sent', meaning: '{{moment}}'},
  },
  waitingFor: {
    gateway: 'Waiting for the payment gateway',
    balance: 'Refunds to buyers are being taken off what you earn next',
    suspension: 'Waiting for the suspension to be lifted',
    account: 'Waiting for your bank account',
    account_change: 'Held for 24 hours because your account changed',
  },
  addAccount: 'Add a bank account',
  addAccountHint: 'We need one to send you your money.',
  suspended: 'Payouts are on hold',
  suspendedHint: 'Your store is suspended. The money is sent once that is lifted.',
  none: {earnings: 'No order has been paid for yet', transfers: 'No transfers yet'},
  howItWorks:
    'When an order’s return window ends, you get the whole price of its goods. A COD order counts once it is delivered.',
  toOrders: 'Go to your orders',
};

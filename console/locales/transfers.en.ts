import type {transfers as vi} from './transfers.vi';

export const transfers: typeof vi = {
  payouts: {
    title: 'Payouts',
    source:
      'An order’s money is due to its factory when its return window ends. A referral commission is due after 14 days.',
  },
  refunds: {
    title: 'Refunds',
    source: 'Refunds come from cancelled orders, returns and wrong payments.',
  },
  tabs: {due: 'Due', sending: 'Being sent', paid: 'Paid'},
  empty: {
    due: 'Nothing is due',
    sending: 'No batch is being sent',
    paid: 'Nothing has been paid yet',
  },
  reasons: {
    earnings: 'Referral commission',
    cancelled: 'Order cancelled',
    return: 'Return',
    short: 'Paid too little',
    excess: 'Paid too much',
    double: 'Paid twice',
    membership: 'Membership',
    late: 'Paid after cancellation',
  },
  waitingFor: {
    gateway: 'The gateway is refunding this to the wallet. Do not transfer it.',
    balance: 'Refunds have used up the balance. It waits for new earnings.',
    suspension: 'The store is suspended. This is held until that is lifted.',
    account: 'The payee has no bank account. The app has asked for one.',
    account_change: 'The payee has just changed accounts. This is held for 24 hours.',
  },
  reference: 'Reference: {{note}}',
  lastFailure: 'Last attempt failed: {{note}}',
  choose: 'Select {{memo}} to {{payee}}',
  chooseReady_one: 'Select the one that can be sent',
  chooseReady_other: 'Select the {{count}} that can be sent',
  chosen_one: '{{count}} selected',
  chosen_other: '{{count}} selected',
  start: {
    action: 'Start a batch',
    question: 'Start a batch of {{what}}?',
    consequences:
      'The amounts and accounts are fixed, and nobody can put them in another batch. The workbook downloads at once: give it to the bank only once.',
  },
  downloaded: 'The workbook of batch {{name}} is downloaded',
  notDownloaded: 'The workbook of batch {{name}} did not download. {{why}}',
  sendingHint:
    'Give each workbook to the bank exactly once. With the statement at hand, select transfers and record what became of them.',
  batch: 'Batch {{name}}',
  batchTotal_one: '{{count}} transfer, {{total}}',
  batchTotal_other: '{{count}} transfers, {{total}}',
  chooseBatch: 'Select all of batch {{name}}',
  again: {
    action: 'Download again',
    question: 'Download batch {{name}} again?',
    consequences:
      'Whoever started it may have given it to the bank already. Giving it again pays everyone twice. First check the statement and the orders awaiting approval at the bank.',
  },
  movedOn: {
    title: 'This batch has just changed',
    message: 'A transfer that you selected has already been recorded. Look at the list again.',
  },
  record: 'Record',
  paid: {
    action: 'Mark paid',
    question: 'The bank made {{what}}?',
    consequences:
      'They go into the ledger as paid, and the payees are told. This cannot be undone.',
    note: 'The bank’s reference',
    done: '{{total}} is recorded as paid',
  },
  failed: {
    action: 'Mark failed',
    question: 'The bank did not make {{what}}?',
    consequences:
      'They become due again, and the payees are asked to check their accounts. If the bank is still working on them, wait.',
    note: 'The bank’s reason',
    checked: 'I have checked the statement: the money never left, or came back',
    mustCheck: 'Check the statement first, so that nobody is paid twice',
    done: '{{total}} is due again',
  },
};

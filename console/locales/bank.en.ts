import type {bank as vi} from './bank.vi';

export const bank: typeof vi = {
  title: 'Bank statements',
  tabs: {statements: 'Statements', awaited: 'Waiting orders', hours: 'Staffed hours'},
  offer: {
    none: {
      title: 'The market has no account to pay',
      text: 'Buyers cannot pay by transfer. Ask whoever runs the server to set the bank account.',
    },
    webhook: {
      title: 'The bank reports each transfer',
      text: 'Buyers can pay by transfer at any hour. You can still upload a statement to find any that it missed.',
    },
    open: {
      title: 'Transfers are offered now',
      text: 'An order is marked paid only when you apply a statement. Upload today’s often, and once more before you leave.',
    },
    closed: {
      title: 'Outside staffed hours',
      text: 'Checkout offers transfers again from {{moment}}.',
    },
    unstaffed: {
      title: 'No staffed hours',
      text: 'Checkout offers no transfers until you say when someone is there to upload statements.',
    },
  },
  hours: {
    set: 'Set hours',
    week: 'When someone uploads statements',
    hint: 'In Vietnam’s time. Buyers have 30 minutes to pay, so Checkout stops offering transfers 30 minutes before closing.',
    days: {
      mon: 'Monday',
      tue: 'Tuesday',
      wed: 'Wednesday',
      thu: 'Thursday',
      fri: 'Friday',
      sat: 'Saturday',
      sun: 'Sunday',
    },
    staffed: 'Staffed',
    off: 'Day off',
    from: 'From',
    to: 'Until',
    holiday: 'On holiday from now, through',
    holidayHint: 'The usual hours come back by themselves after this day.',
    noHoliday: 'No holiday',
    save: 'Save hours',
    saved: 'Staffed hours saved',
  },
  awaited: {
    hint: 'These orders keep their stock until a statement shows whether the money came.',
    upload: 'Upload one',
    empty: 'No order is waiting for a statement',
    emptyHint: 'An order appears here once its buyer opens the VietQR code.',
    memo: 'Memo: {{references}}',
    payBy: 'Can be paid until {{time}}',
    heldUntil: 'Time to pay is over. Cancels itself at {{moment}}',
    mayBePaid: 'This amount came with no order in its memo. Ask the buyer before you cancel.',
    seeCases: 'See the case',
    cancel: 'Cancel as unpaid',
    cancelAll: 'Cancel {{total}} whose time is over',
    keep: 'Keep waiting',
    question_one: 'The bank does not show this transfer?',
    question_other: 'The bank does not show these {{count}} transfers?',
    consequences:
      'Check the account up to now first. A cancelled order cannot be restored, and money found later must be refunded.',
    done: 'Cancelled, and the stock is back',
  },
};

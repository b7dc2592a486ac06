import type {cases as vi} from './cases.vi';

export const cases: typeof vi = {
  title: 'Cases',
  tabs: {open: 'Open', closed: 'Closed'},
  empty: {open: 'No case needs you', closed: 'No case has been closed yet'},
  emptyHint: 'Money that does not add up, and parcels that go astray, appear here.',
  facts: {
    order: 'Order',
    tracking: 'Tracking code',
    store: 'Factory',
    buyer: 'Buyer',
    memo: 'Memo',
  },
  openOrder: 'See the order',
  noMemo: 'Left empty',
  resolve: 'Resolve',
  remedy: 'Remedy',
  chooseRemedy: 'Choose a remedy',
  orderCode: 'Order code',
  note: 'Grounds',
  noteHint: 'Such as a bank reference, or whom you called. Kept in the audit log.',
  close: 'Close case',
  resolved: 'The case is closed',
  mended: 'Closed by itself, with nothing left to do',
  stories: {
    short_payment: {
      title: 'The buyer paid too little',
      text: 'The buyer still owes {{amount}} and has been asked for it. If the 30 minutes to pay run out, the order is cancelled and what came is refunded.',
    },
    unmatched_payment: {
      title: 'Money for no known order',
      text: 'We received {{amount}} with a memo that matches no order. It belongs to its sender until the order is found.',
    },
    carrier_short: {
      title: 'The carrier paid too little',
      text: 'The carrier still owes us {{amount}} on this parcel. If it is cash on delivery, the factory is not paid until the case closes.',
    },
    carrier_overdue: {
      title: 'Cash on delivery is overdue',
      text: 'Over 7 days after delivery, the carrier still owes us {{amount}}. The factory is not paid until the case closes.',
    },
    carrier_excess: {
      title: 'The carrier paid too much',
      text: 'The carrier handed in more than was due on this parcel. We owe it {{amount}}.',
    },
    carrier_lost: {
      title: 'Claim for a lost parcel',
      text: 'The carrier lost the parcel and owes us {{amount}} for the goods. We have advanced it, so neither the factory nor the buyer waits.',
    },
    silent_parcel: {
      title: 'No news of a parcel',
      text: 'The carrier has said nothing of it for 10 days. Ask the carrier and the buyer. Nobody has been paid or refunded.',
    },
    unscanned_parcel: {
      title: 'The carrier has not confirmed a parcel',
      text: 'The factory says it handed this parcel in, but no sheet has named its code. Upload the latest status sheet, or ask the factory to check the code. Any news of the parcel closes this case.',
    },
    contradicting_event: {
      title: 'The carrier contradicts an order',
      text: 'The carrier reported “{{event}}” for a parcel that had already ended another way. The order and its money are unchanged. Ask where the parcel is.',
    },
    not_cancelled: {
      title: 'A booking could not be cancelled',
      text: 'This parcel should no longer travel, but the carrier has it or would not cancel it. Ask the carrier to stop it and return it to its sender.',
    },
  },
  remedies: {
    topUp: {
      title: 'Cover the difference',
      result:
        'We bear {{amount}}. The order counts as paid, and the factory can accept it. At most its shipping fee can be covered.',
    },
    refund: {
      title: 'Refund what came',
      result: 'What was paid moves to Refunds. The order stays unpaid.',
    },
    match: {
      title: 'Match it to an order',
      result:
        '{{amount}} counts towards that order. Any excess, or all of it if the order is cancelled, is refunded to its buyer.',
    },
    counted: {
      title: 'It is recorded elsewhere',
      result:
        'For the carrier’s COD payment, or a payout that the bank sent back. {{amount}} is not counted a second time.',
    },
    sent_back: {
      title: 'It was sent back',
      result: 'This only records it. First return {{amount}} at the bank yourself.',
    },
    keep: {title: 'Keep it as our own', result: 'We keep {{amount}}, and nobody is refunded.'},
    settled: {
      title: 'The carrier has paid',
      result: 'Records that {{amount}} reached our account. Check the statement first.',
    },
    cover: {
      title: 'Bear the loss',
      result: 'We lose {{amount}} and stop claiming it. The factory is still paid in full.',
    },
    repaid: {
      title: 'The carrier was repaid',
      result: 'This only records it. First return or offset {{amount}} yourself.',
    },
    delivered: {
      title: 'It was delivered',
      result: 'The order becomes delivered, and its return window starts now.',
    },
    lost: {
      title: 'It is lost',
      result:
        'The order is cancelled, the buyer gets back what they paid, the factory is paid in full, and we claim from the carrier.',
    },
    wait: {title: 'Wait 10 more days', result: 'If there is still no news, the case opens again.'},
    waitForScan: {
      title: 'Wait 5 more days',
      result: 'If there is still no news, the case opens again.',
    },
    not_picked_up: {
      title: 'It was never sent',
      result:
        'The order is cancelled, its items go back into stock, and the buyer gets back what they paid.',
    },
    noted: {title: 'Noted', result: 'Closes the case. The order and its money stay as they are.'},
  },
};

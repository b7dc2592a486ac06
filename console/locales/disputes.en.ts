import type {disputes as vi} from './disputes.vi';

export const disputes: typeof vi = {
  title: 'Disputes',
  tabs: {open: 'To decide', closed: 'Settled'},
  empty: {open: 'No dispute is waiting', closed: 'No dispute has been settled yet'},
  emptyHint:
    'A return comes here when either side objects, the factory stays silent, or the parcel does not arrive.',
  buyer: 'Buyer · {{phone}}',
  seller: 'Factory · {{phone}}',
  decision: 'Final decision',
  silent: 'Nothing has been said.',
  theReturn: 'The return',
  theOrder: 'The order',
  openOrder: 'See the order and both sides',
  amount: 'Refund',
  amountHint: 'It can be a part. At most {{amount}}.',
  reason: 'Grounds',
  reasonHint: 'Both the buyer and the factory read this.',
  final: 'This decision is final. It cannot be changed, and goes in the audit log.',
  confirm: 'Decide',
  decided: 'Order {{code}} is decided',
  return: {
    action: 'Approve return',
    question: 'Let the buyer return the goods?',
    consequences:
      'The carrier is booked now, and the buyer has 7 days to send the parcel. Once it is back, the buyer is refunded {{amount}}.',
  },
  refund: {
    action: 'Refund now',
    question: 'Refund the buyer now?',
    consequences: 'The buyer sends nothing more. The refund comes off the factory’s earnings.',
  },
  reject: {
    action: 'Turn down',
    question: 'Turn the return down?',
    consequences:
      'The return closes, and these items cannot be asked for again. The buyer gets no refund, and the factory keeps {{amount}}.',
  },
};

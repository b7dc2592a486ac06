import type {support as vi} from './support.vi';

export const support: typeof vi = {
  title: 'Support',
  tabs: {open: 'Open', closed: 'Finished'},
  empty: {open: 'Nobody is waiting', closed: 'No handoff has finished yet'},
  emptyHint: 'Whoever taps “Talk to a person” appears here at once.',
  waiting: 'Waiting since {{moment}}',
  answeredBy: 'Answered by {{phone}}',
  withAssistant: 'Back with the assistant',
  nothingWritten: 'They have not written yet.',
  back: 'Back to the inbox',
  handBack: 'Hand back',
  handedBack: 'Handed back to the assistant',
  ended: 'This handoff has ended. What they tell the assistant afterwards is not shown here.',
  orders: 'Their orders',
  payment: 'Payment status',
  payments: {unpaid: 'Unpaid', paid: 'Paid', refunded: 'Refunded', failed: 'Failed'},
  refundSent: 'Refund sent',
  refundOwed: 'Refund still owed',
  noOrders: 'They have no orders',
};

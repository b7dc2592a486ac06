import type {checkout as vi} from '../vi/checkout';

export const checkout: typeof vi = {
  title: 'Checkout',
  addAddress: 'Add a delivery address',
  addAddressHint: 'To work out the fee and delivery time',
  changeAddress: 'Change address',
  deliveryIn_one: 'Delivery in {{days}} day',
  deliveryIn_other: 'Delivery in {{days}} days',
  addNote: 'Add a note',
  noteFor: 'Note for {{store}}',
  noteHint: 'For example: call before delivering',
  method: 'Payment method',
  methodHint: {
    bank: 'Scan a VietQR code',
    ewallet: 'Pay in your wallet app',
    cod: 'Pay the courier (COD)',
  },
  paused: 'Closed for now. Offered again from {{time}} on {{date}}',
  mustPrepay: {
    title: 'No cash on delivery for now',
    why: 'Two of your parcels were sent back in the last 90 days, so you need to pay in advance.',
  },
  place: 'Place order',
  offline: 'You can place your order as soon as you are back online.',
  changeItems: 'Change items',
  changed: {
    title: 'The total has changed',
    hint: 'Nothing was ordered. If the new total suits you, place the order again.',
    shipping: 'Shipping from {{store}}',
  },
  unanswered: {
    title: 'We can’t tell yet if your order went through',
    hint: 'It is safe to try again: it will not be placed twice.',
  },
  earlier: {
    text: 'Order {{code}} ({{age}}) already has this item. Check it before ordering again.',
    open: 'View order',
  },
  myOrders: 'My orders',
  nothing: 'Nothing to check out',
  placed: {
    title: 'Order placed',
    heading: 'Thank you for your order',
    oneParcel: 'The factory will accept it and send it to you.',
    manyParcels: '{{stores}} factories will each accept and send their own parcel.',
    cashDue: 'To pay on delivery',
    paid: 'Paid',
    keepShopping: 'Shop more',
  },
};

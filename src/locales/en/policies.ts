import type {policies as vi} from '../vi/policies';

export const policies: typeof vi = {
  terms: {
    title: 'Terms of Use',
    sections: [
      {
        heading: 'What Tận Xưởng is',
        body: 'Tận Xưởng is where manufacturers sell straight to you. Each factory sets its prices and answers for its goods. We take no platform fee and no commission.',
      },
      {
        heading: 'Your account',
        body: 'Your phone number is your account. Anyone who has your sign-in code can sign in, so never share it.',
      },
      {
        heading: 'Buying',
        body: 'You pay the total shown when you order: the goods plus shipping. You can cancel until the factory accepts. A factory that declines an order must say why. Each product states its return window, from 7 to 14 days.',
      },
      {
        heading: 'Returns',
        body: 'Within each item’s window, counted from delivery, you can ask to return part or all of an order, even after confirming receipt. The factory has 2 days to answer. Once approved, you have 7 days to send it back, free of charge. You get back the price you paid, without shipping. If the two sides disagree, Tận Xưởng makes the marketplace’s final decision.',
      },
      {
        heading: 'Paying and refunds',
        body: 'A bank or wallet order is cancelled unless it is paid in full within 30 minutes. Tận Xưởng holds the money until the return window ends, then pays the factory. Money paid in excess, twice or for a cancelled order goes back in full to your wallet or to the bank account you add. After two parcels are sent back within 90 days, you must pay in advance.',
      },
      {
        heading: 'Reviews and ranking',
        body: 'Only someone who received a product can review it, once. A factory can reply but not remove a review. We take down what is abusive, false, off topic or private. In search, equally good matches are ordered by stock, sales and rating.',
      },
      {
        heading: 'Selling',
        body: 'A store must be approved before it sells. List only lawful goods that you make yourself, with true pictures and descriptions. A store that breaks these terms may be suspended.',
      },
      {
        heading: 'Membership',
        body: 'A card gives you the member price wherever a factory has set one, through its last day in Vietnam, and does not renew by itself. Anyone can refer without buying a card: the commission is 10% of the price, one level only, payable after 14 days. A referrer sees the last 3 digits of the buyer’s phone. Refunding a card takes back its days and its commission.',
      },
    ],
  },
  privacy: {
    title: 'Privacy Policy',
    sections: [
      {
        heading: 'What we keep',
        body: 'Your phone number, name, addresses, cart, orders and the pictures you upload. For sellers, also the registration number and pickup address. Your IP address is used to stop abuse.',
      },
      {
        heading: 'Who sees it',
        body: 'A factory you order from sees the recipient’s name, phone and address. The carrier gets the address to price and deliver the parcel. The text message service gets your number to send the code. Our staff see a store’s details to approve it.',
      },
      {
        heading: 'Reviews and origin codes',
        body: 'Your reviews and their photos are public, under a shortened name and without your phone number. When you check an origin code we keep the time, a random id of your device and, if you are signed in, your account. Others see only when and how often it was checked.',
      },
      {
        heading: 'When you pay',
        body: 'We keep each payment’s amount, time and memo. We never see your bank’s or wallet’s passwords or codes. We give the payment gateway neither your name nor your phone number.',
      },
      {
        heading: 'Your photos',
        body: 'The app reads only the photos you choose. Location and camera details are removed before a photo is stored. A return’s photos are seen only by the buyer, that factory and our staff. The factory never sees the account that a refund goes to.',
      },
      {
        heading: 'On this device',
        body: 'What you viewed lately and any unsent return request are saved here, and erased when you sign out. The app holds no third-party tracking or advertising.',
      },
    ],
  },
};

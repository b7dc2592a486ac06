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
        body: 'Your phone number is your account. Anyone who has your sign-in code can sign in, so never share it. We tell you of each new sign-in, and you can sign any device out under Security and data.',
      },
      {
        heading: 'Buying',
        body: 'You pay the total shown when you order: the goods plus shipping. You can cancel until the factory accepts. A factory that declines an order must say why. Each product states its return window, from 7 to 14 days.',
      },
      {
        heading: 'Selling',
        body: 'A store must be approved before it sells. List only lawful goods that you make yourself, and keep your pictures, descriptions, ads and streams true. A store that breaks these terms may be suspended.',
      },
      {
        heading: 'Membership',
        body: 'A card gives you the member price wherever a factory has set one, through its last day in Vietnam, and does not renew by itself. Anyone can refer without buying a card: the commission is 10% of the price, one level only, payable after 14 days. A referrer sees the last 3 digits of the buyer’s phone. Refunding a card takes back its days and its commission.',
      },
    ],
  },
  money: {
    title: 'Payments and Returns',
    sections: [
      {
        heading: 'Paying and refunds',
        body: 'A bank or wallet order is cancelled unless it is paid in full within 30 minutes. Tận Xưởng holds the money until the return window ends, then pays the factory. Money paid in excess, twice or for a cancelled order goes back in full to your wallet or to the bank account you add. After two parcels are sent back within 90 days, you must pay in advance.',
      },
      {
        heading: 'Returns',
        body: 'Within each item’s window, counted from delivery, you can ask to return part or all of an order, even after confirming receipt. The factory has 2 days to answer. Once approved, you have 7 days to send it back, free of charge. You get back the price you paid, without shipping. If the two sides disagree, Tận Xưởng makes the marketplace’s final decision.',
      },
      {
        heading: 'Paying factories',
        body: 'A factory receives the order’s total less shipping and refunds, with no fee. Cash on delivery is paid out once the carrier has remitted it.',
      },
      {
        heading: 'Your bank account',
        body: 'Changing it takes a code sent to your phone. We tell you of the change and send nothing there for 24 hours.',
      },
    ],
  },
  ranking: {
    title: 'How Ranking Works',
    sections: [
      {
        heading: 'Search',
        body: 'Titles that match your words best come first, the thing itself before its accessories, and repeating a word gains nothing. Equally good matches are ordered by stock, sales and rating. If we correct your spelling, we say so.',
      },
      {
        heading: 'Browsing',
        body: 'Without search words, the newest come first. You can sort by price or sales instead. Member deals are ordered by the size of the saving, and live streams by their viewers.',
      },
      {
        heading: 'Nobody pays for a place',
        body: 'We take no money from factories to move a product up.',
      },
      {
        heading: 'Ads',
        body: 'At most one card in eight is an ad, and it is labelled. In a search it must match your words and filters. Ads are free, and factories get equal turns by lot, whatever their budgets.',
      },
      {
        heading: 'Suggestions',
        body: 'Home suggests goods that are like those in your orders and cart, or that other buyers chose along with them. What you view counts only if you allow it. We mix factories, and keep about one place in six for those approved in the last 30 days. Without a history, you see the newest goods. Similar products are the same for everyone.',
      },
      {
        heading: 'Groups',
        body: 'We take down posts and replies that are scams, abusive, false, advertising or private, and tell their author why. You can report any of them, and block its author.',
      },
      {
        heading: 'Reviews',
        body: 'Only someone who received a product can review it, once. A factory can reply but not remove a review. We take down what is abusive, false, off topic or private.',
      },
    ],
  },
  privacy: {
    title: 'Privacy Policy',
    sections: [
      {
        heading: 'What we keep',
        body: 'Your phone number, name, e-mail, addresses, bank account, cart, orders, returns, membership, notifications and settings, the pictures you upload, the names of your signed-in devices and any account you link for signing in. For sellers, also the registration number and pickup address. We keep neither an imported file nor the costs in it. Your IP address is used to stop abuse.',
      },
      {
        heading: 'What you view and search for',
        body: 'We use your orders and cart to suggest goods to you and, pooled with other buyers’, to everyone. Only if you agree, we also use the products you open, and keep them for 90 days. Factories never see your history. You can turn suggestions off or clear the history in Profile. Your list of recent searches is kept only on your device.',
      },
      {
        heading: 'Who sees it',
        body: 'A factory you order from sees the recipient’s name, phone and address. The carrier gets the address to price and deliver the parcel. The text message service gets your number to send the code. Our staff see a store’s details to approve it, and your phone number and bank account to send you money. They can also look up your profile and orders to help you, and that is logged.',
      },
      {
        heading: 'Customer lists and ads',
        body: 'A factory can list and download its own customers: the recipient, phone, province and totals of their orders. To count each person once, we note which ads you saw or tapped, by your account or a scrambled form of your IP address. Factories see only totals, and this never decides which ads you get.',
      },
      {
        heading: 'Learn and Community',
        body: 'Anyone signed in can read your posts and replies, under your name or your verified store’s and without your phone number. Only our staff read your support requests. We keep your progress in courses so that you can continue on any phone.',
      },
      {
        heading: 'Reviews and origin codes',
        body: 'Your reviews and their photos are public, under a shortened name and without your phone number. When you check an origin code we keep the time, a random id of your device and, if you are signed in, your account. Others see only when and how often it was checked.',
      },
      {
        heading: 'Live streams',
        body: 'Anyone signed in can read your comments, under your name. Phone numbers in them are shown only to you and the factory, but addresses are not hidden. We keep which streams you joined, to count viewers and orders. A seller’s picture and sound are recorded and kept for a year, even if the account is deleted.',
      },
      {
        heading: 'Support chats and calls',
        body: 'We keep what you write or say to support, as text. Our staff can read the conversation and your orders once you ask for a person. A language model service may receive your latest messages and the facts needed to answer them, without your saved address, phone or bank account. In a call, your phone turns speech into text, and may send the sound to Apple or Google to do so. We never receive it.',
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
        heading: 'Downloading and deleting',
        body: 'Under Security and data you can download all of it, or delete your account once no order or money is open. Deleting erases your personal data. We keep the amounts, goods, province and stars of past orders, a store’s name, company tax code and listings, and the log of our staff’s decisions. If you refused a parcel, we keep when, with a scrambled form of your phone number, until 90 days after the refusal and only to decide on cash on delivery. Carriers and banks keep their own records.',
      },
      {
        heading: 'On this device',
        body: 'What you viewed and searched for lately and any unsent return request are saved here, and erased when you sign out. Your fingerprint or face never leaves the device. The app holds no third-party tracking or advertising.',
      },
    ],
  },
};

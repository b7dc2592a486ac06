import type {startUp as vi} from './startUp.vi';

export const startUp: typeof vi = {
  title: 'Before you open',
  progress: '{{done}} of {{total}} done',
  steps: {
    https: {
      title: 'Put the server on an HTTPS address',
      blocks: 'Until then phones cannot connect, and shared links cannot open the app.',
    },
    shipping: {
      title: 'Enter a price list or connect a carrier',
      blocks: 'With no shipping price, nobody can place an order.',
    },
    bankAccount: {
      title: 'Name the market’s bank account',
      blocks: 'Until then nobody can pay by transfer, for an order or a membership.',
    },
    transfers: {
      title: 'Set staffed hours or connect the bank’s webhook',
      blocks: 'With nobody to confirm that money came, Checkout offers no transfers.',
    },
    appStores: {
      title: 'Add the app’s download links',
      blocks: 'Until then a shared page has no button to install the app.',
    },
    appLinks: {
      title: 'Let shared links open the app directly',
      blocks: 'Until then a link opens the web page first, even on a phone that has the app.',
    },
    firstStore: {
      title: 'Approve the first factory',
      blocks: 'Its owner applies in the app, and can sell only once you approve.',
    },
    firstProduct: {
      title: 'Have a factory put its first product on sale',
      blocks: 'Until then buyers see an empty Home. The owner’s phone is on the store’s card.',
    },
  },
  inSettings: 'Ask whoever runs the server to set these environment variables, then restart it.',
  settings: {
    PUBLIC_URL: 'The server’s public address, starting with https://',
    BANK_BIN: 'The bank’s 6-digit code, such as 970436 for Vietcombank',
    BANK_ACCOUNT_NUMBER: 'The account that buyers pay into',
    BANK_ACCOUNT_HOLDER: 'Its holder’s name, as the bank writes it',
    PLAY_STORE_URL: 'The app’s page on Google Play, if it is published there',
    APP_STORE_URL: 'The app’s page on the App Store, if it is published there',
    ANDROID_CERT_SHA256:
      'For Android: the SHA-256 fingerprint of the app’s signing key, from Play Console',
    APPLE_TEAM_ID: 'For iPhone: the 10-character Team ID of the Apple Developer account',
  },
};

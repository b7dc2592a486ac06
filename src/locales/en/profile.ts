import type {profile as vi} from '../vi/profile';

export const profile: typeof vi = {
  title: 'Profile',
  greeting: 'Hello',
  standing: {guest: 'Guest', buyer: 'Buyer', seller: 'Factory owner', member: 'Member'},
  guestHint: 'Sign in with your phone number to order and follow your orders.',
  editName: 'Edit name',
  name: 'Full name',
  addresses: 'Address book',
  addressesHint: 'Where your orders are delivered',
  sellerMode: 'Switch to selling',
  sellerModeHint: 'Manage your products and orders',
  openStore: 'Sell on Tận Xưởng',
  openStoreHint: 'No platform fee, no commission',
  language: 'Language',
  languages: {vi: 'Tiếng Việt', en: 'English'},
  theme: 'Theme',
  themes: {dark: 'Dark', light: 'Light', system: 'System'},
  signOut: 'Sign out',
  signOutTitle: 'Sign out of this device?',
  signOutMessage: 'Your cart, addresses and orders stay in your account.',
};

import type {navigation as vi} from '../vi/navigation';

export const navigation: typeof vi = {
  tabs: {
    Home: 'Home',
    Search: 'Search',
    Live: 'Live',
    Orders: 'Orders',
    Profile: 'Profile',
    Overview: 'Overview',
    SellerProducts: 'Products',
    SellerOrders: 'Orders',
    GoLive: 'Go Live',
    Customers: 'Customers',
  },
  store: 'Store',
  mode: 'Mode',
  modes: {buyer: 'Buying', seller: 'Selling'},
  cart: 'Cart',
  myCart: 'My cart',
  myStore: 'My store',
  settings: 'Account and settings',
  goHome: 'Go to the start',
  useTheme: {dark: 'Dark theme', light: 'Light theme'},
  leave: {
    title: 'Discard your changes?',
    message: 'If you leave now, what you entered will be lost.',
    confirm: 'Leave',
    stay: 'Stay',
  },
};

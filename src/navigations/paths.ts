import type {PathConfigMap} from '@react-navigation/native';
import {z} from 'zod';
import {type Line, lineSchema} from '../../models/cart';
import {idSchema} from '../../models/fields';
import {PROVIDER_RETURN_LINK} from '../../models/identities';
import {orderTabs} from '../../models/orders';
import {periods} from '../../models/overview';
import {productQuerySchema} from '../../models/products';
import {referralCodeSchema} from '../../models/referrals';
import type {StackParams, TabParams} from './routes';

/** Anyone can write a link, so a value that makes no sense is left out. */
function lenient<Value>(schema: z.ZodType<Value>): (text: string) => Value | undefined {
  return text => schema.safeParse(text).data;
}

function linesFromText(text: string): Line[] {
  return text.split('.').flatMap(line => {
    const [variantId, qty] = line.split('_');
    return lineSchema.safeParse({variantId, qty: Number(qty)}).data ?? [];
  });
}

const {q, category, minPrice, maxPrice, province, sort} = productQuerySchema.shape;
const searchParams = {
  q: lenient(q),
  category: lenient(category),
  minPrice: lenient(minPrice),
  maxPrice: lenient(maxPrice),
  province: lenient(province),
  sort: lenient(sort),
};
const orderParams = {tab: lenient(z.enum(orderTabs))};
const invitationParams = {code: lenient(referralCodeSchema)};

/** Every screen's link. */
export const screens: PathConfigMap<StackParams> = {
  Buyer: {
    screens: {
      Tabs: {
        screens: {
          Home: 'home',
          Search: {path: 'search', parse: searchParams},
          Live: 'lives',
          Orders: {path: 'orders', parse: orderParams},
          Profile: 'profile',
        },
      },
    },
  },
  Seller: {
    screens: {
      Tabs: {
        screens: {
          Overview: {
            path: 'seller/overview',
            alias: ['seller'],
            parse: {period: lenient(z.enum(periods))},
          },
          SellerProducts: 'seller/products',
          SellerOrders: {path: 'seller/orders', parse: orderParams},
          GoLive: 'seller/go-live',
          Customers: 'seller/customers',
        },
      },
    },
  },
  SignIn: 'sign-in',
  ProviderReturn: PROVIDER_RETURN_LINK,
  NotificationSettings: 'notifications/settings',
  Security: 'security',
  Devices: 'security/devices',
  DeleteAccount: 'security/delete',
  Product: {path: 'products/:id', alias: ['p/:id']},
  Factory: {path: 'factories/:id', alias: ['s/:id']},
  Cart: 'cart',
  Checkout: {
    path: 'checkout/:lines',
    parse: {lines: linesFromText, buyNow: text => text === 'true'},
    stringify: {
      lines: (lines: Line[]) => lines.map(line => `${line.variantId}_${line.qty}`).join('.'),
    },
  },
  Pay: 'pay/:checkoutId',
  OrderPlaced: 'placed/:checkoutId',
  Order: 'orders/:id',
  BankAccount: 'bank-account',
  Membership: {
    path: 'membership',
    parse: invitationParams,
    alias: [{path: 'join', parse: invitationParams}],
  },
  MemberDeals: 'membership/deals',
  Referrals: 'referrals',
  Notifications: 'notifications',
  Support: {path: 'support', parse: {productId: lenient(idSchema), orderId: lenient(idSchema)}},
  SupportCall: 'support/call',
  Addresses: 'addresses',
  AddressForm: 'addresses/edit/:id?',
  Store: 'seller/store',
  StoreSetup: 'seller/store/edit',
  ProductForm: 'seller/products/edit/:id?',
  Import: 'seller/import',
  ImportRun: 'seller/imports/:id',
  ImportProblems: 'seller/imports/:id/problems',
  Stock: 'seller/stock',
  StockHistory: 'seller/stock/:id',
  SellerOrder: 'seller/orders/:id',
  Customer: 'seller/customers/:id',
  Ads: 'seller/ads',
  AdForm: 'seller/ads/edit/:id?',
  Payouts: 'payouts',
  ReturnRequest: 'orders/:orderId/return',
  Returns: 'returns',
  Return: 'returns/:id',
  SellerReturns: 'seller/returns',
  SellerReturn: 'seller/returns/:id',
  ReturnRates: 'seller/return-rates',
  Review: 'orders/:orderId/reviews/:productId',
  ProductReviews: 'products/:id/reviews',
  FactoryReviews: 'factories/:id/reviews',
  SellerReviews: 'seller/reviews',
  Scan: 'origin',
  Origin: 'origin/:code',
  Learn: 'learn',
  Course: 'learn/:id',
  Lesson: 'learn/:courseId/:id',
  Community: 'community',
  Group: 'groups/:id',
  PostForm: 'groups/:groupId/write',
  Post: 'posts/:id',
  Blocked: 'community/blocked',
  SupportRequests: 'community/support',
  SupportForm: 'community/support/new',
  LiveRoom: 'lives/:id',
  MyLives: 'seller/lives',
  // No link may put a seller's camera on air.
  Studio: {path: 'seller/lives/:id', parse: {startWith: () => undefined}},
};

const openedFrom: [keyof TabParams, (keyof StackParams)[]][] = [
  ['Live', ['LiveRoom']],
  ['Orders', ['Order', 'ReturnRequest', 'Review']],
  [
    'SellerProducts',
    ['ProductForm', 'Import', 'ImportRun', 'ImportProblems', 'Stock', 'StockHistory'],
  ],
  ['SellerOrders', ['SellerOrder']],
  ['GoLive', ['MyLives', 'Studio']],
  ['Customers', ['Customer']],
];

/** The tab that a screen belongs to, unless that is its mode's first. */
export function tabOf(screen?: string): keyof TabParams | undefined {
  return openedFrom.find(([, names]) => names.some(name => name === screen))?.[0];
}

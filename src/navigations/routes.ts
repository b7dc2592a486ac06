import type {NavigatorScreenParams, RouteProp} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {Subject} from '../../models/assistant';
import type {Line} from '../../models/cart';
import type {ProviderAnswer} from '../../models/identities';
import type {OrderTab} from '../../models/orders';
import type {Period} from '../../models/overview';
import type {ProductQuery} from '../../models/products';
import type {CameraProps} from '../device/broadcaster';
import type {Mode} from '../features/sessionSlice';

export type SearchFilters = Partial<Omit<ProductQuery, 'limit' | 'cursor' | 'storeId' | 'excerpt'>>;

export type BuyerTabParams = {
  Home: undefined;
  /** `typing` opens the keyboard. */
  Search: (SearchFilters & {typing?: boolean}) | undefined;
  Live: undefined;
  Orders: {tab?: OrderTab} | undefined;
  Profile: undefined;
};

export type SellerTabParams = {
  Overview: {period?: Period} | undefined;
  SellerProducts: undefined;
  SellerOrders: {tab?: OrderTab} | undefined;
  GoLive: undefined;
  Customers: undefined;
};

export type TabParams = BuyerTabParams & SellerTabParams;

type InDrawer<Tabs extends object> = NavigatorScreenParams<{Tabs: NavigatorScreenParams<Tabs>}>;

export type StackParams = {
  Buyer: InDrawer<BuyerTabParams> | undefined;
  Seller: InDrawer<SellerTabParams> | undefined;
  SignIn: undefined;
  ProviderReturn: ProviderAnswer | undefined;
  NotificationSettings: undefined;
  Security: undefined;
  Devices: undefined;
  DeleteAccount: undefined;
  Product: {id: string; variantId?: string};
  Factory: {id: string};
  Cart: undefined;
  Checkout: {lines: Line[]; buyNow?: boolean; addressId?: string};
  Pay: {checkoutId: string};
  OrderPlaced: {checkoutId: string};
  Order: {id: string};
  Membership: {code?: string} | undefined;
  MemberDeals: undefined;
  Referrals: undefined;
  Notifications: undefined;
  Support: Subject | undefined;
  SupportCall: undefined;
  Addresses: undefined;
  BankAccount: undefined;
  AddressForm: {id?: string} | undefined;
  Store: undefined;
  StoreSetup: undefined;
  ProductForm: {id?: string} | undefined;
  Import: undefined;
  ImportRun: {id: string};
  ImportProblems: {id: string};
  Stock: undefined;
  StockHistory: {id: string};
  SellerOrder: {id: string};
  Customer: {id: string};
  Ads: undefined;
  AdForm: {id?: string} | undefined;
  Payouts: undefined;
  ReturnRequest: {orderId: string};
  Returns: undefined;
  Return: {id: string};
  SellerReturns: undefined;
  SellerReturn: {id: string};
  ReturnRates: undefined;
  Review: {orderId: string; productId: string};
  ProductReviews: {id: string};
  FactoryReviews: {id: string};
  SellerReviews: undefined;
  Scan: undefined;
  Origin: {code: string};
  Learn: undefined;
  Course: {id: string};
  Lesson: {courseId: string; id: string};
  Community: undefined;
  Group: {id: string};
  PostForm: {groupId: string};
  Post: {id: string};
  Blocked: undefined;
  SupportRequests: undefined;
  SupportForm: undefined;
  LiveRoom: {id: string};
  MyLives: undefined;
  /** `startWith` goes on air at once, with that camera. */
  Studio: {id: string; startWith?: CameraProps['facing']};
};

type Params = StackParams & TabParams;

/** The props of any screen, in the stack or in a tab. */
export interface ScreenProps<Name extends keyof Params> {
  route: RouteProp<Params, Name>;
  navigation: NativeStackNavigationProp<StackParams & Pick<Params, Name>, Name>;
}

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}

/** The screen at the bottom of the stack decides the mode. */
export const rootOfMode = {buyer: 'Buyer', seller: 'Seller'} as const;
export const homeOfMode = {buyer: 'Home', seller: 'Overview'} as const;

export const modeOfTab: Record<keyof TabParams, Mode> = {
  Home: 'buyer',
  Search: 'buyer',
  Live: 'buyer',
  Orders: 'buyer',
  Profile: 'buyer',
  Overview: 'seller',
  SellerProducts: 'seller',
  SellerOrders: 'seller',
  GoLive: 'seller',
  Customers: 'seller',
};

import type {NavigatorScreenParams, RouteProp} from '@react-navigation/native';
import type {NativeStackNavigationProp} from '@react-navigation/native-stack';
import type {Subject} from '../../models/assistant';
import type {Line} from '../../models/cart';
import type {ProviderAnswer} from '../../models/identities';
import type {OrderTab} from '../../models/orders';
import type {ProductQuery} from '../../models/products';
import type {Mode} from '../features/sessionSlice';

export type SearchFilters = Partial<Omit<ProductQuery, 'limit' | 'cursor' | 'storeId'>>;

export type BuyerTabParams = {
  Home: undefined;
  /** `typing` opens the keyboard. */
  Search: (SearchFilters & {typing?: boolean}) | undefined;
  Orders: {tab?: OrderTab} | undefined;
  Profile: undefined;
};

export type SellerTabParams = {
  SellerProducts: undefined;
  SellerOrders: {tab?: OrderTab} | undefined;
  Store: undefined;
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
  StoreSetup: undefined;
  ProductForm: {id?: string} | undefined;
  SellerOrder: {id: string};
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
export const homeOfMode = {buyer: 'Home', seller: 'SellerProducts'} as const;

export const modeOfTab: Record<keyof TabParams, Mode> = {
  Home: 'buyer',
  Search: 'buyer',
  Orders: 'buyer',
  Profile: 'buyer',
  SellerProducts: 'seller',
  SellerOrders: 'seller',
  Store: 'seller',
};

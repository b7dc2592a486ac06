import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useUser} from '../hooks/useStore';
import {GuestOrdersScreen} from '../screens/auth/GuestOrdersScreen';
import {HomeScreen} from '../screens/home/HomeScreen';
import {LiveScreen} from '../screens/live/LiveScreen';
import {OrdersScreen} from '../screens/orders/OrdersScreen';
import {ProfileScreen} from '../screens/profile/ProfileScreen';
import {SearchScreen} from '../screens/search/SearchScreen';
import {CustomersScreen} from '../screens/seller/customers/CustomersScreen';
import {GoLiveScreen} from '../screens/seller/live/GoLiveScreen';
import {SellerOrdersScreen} from '../screens/seller/orders/SellerOrdersScreen';
import {OverviewScreen} from '../screens/seller/overview/OverviewScreen';
import {SellerProductsScreen} from '../screens/seller/products/SellerProductsScreen';
import {useAboutQuery} from '../services/authApi';
import {useSellerOrderCountsQuery} from '../services/sellerOrdersApi';
import type {TabParams} from './routes';
import {TabBar} from './TabBar';

const {Navigator, Screen} = createBottomTabNavigator<TabParams>();

/** The tab bar already clears the home bar, so the screen above it has no bottom inset. */
function AboveTabBar({children}: {children: ReactElement}): ReactElement {
  const insets = {...useSafeAreaInsets(), bottom: 0};
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}

const shared = {
  screenOptions: {headerShown: false},
  screenLayout: ({children}: {children: ReactElement}): ReactElement => (
    <AboveTabBar>{children}</AboveTabBar>
  ),
  tabBar: (props: BottomTabBarProps): ReactElement => <TabBar {...props} />,
};

/** A market without a media server has no streams. */
function useHasLives(): boolean {
  return useAboutQuery().data?.live !== false;
}

export function BuyerTabs(): ReactElement {
  const hasLives = useHasLives();
  const user = useUser();
  return (
    <Navigator {...shared}>
      <Screen name="Home" component={HomeScreen} />
      <Screen name="Search" component={SearchScreen} />
      {hasLives && <Screen name="Live" component={LiveScreen} />}
      <Screen name="Orders" component={user ? OrdersScreen : GuestOrdersScreen} />
      <Screen name="Profile" component={ProfileScreen} />
    </Navigator>
  );
}

export function SellerTabs(): ReactElement {
  const hasLives = useHasLives();
  const waiting = useSellerOrderCountsQuery().data?.pending;
  return (
    <Navigator {...shared}>
      <Screen name="Overview" component={OverviewScreen} />
      <Screen name="SellerProducts" component={SellerProductsScreen} />
      <Screen name="SellerOrders" component={SellerOrdersScreen} options={{tabBarBadge: waiting}} />
      {hasLives && <Screen name="GoLive" component={GoLiveScreen} />}
      <Screen name="Customers" component={CustomersScreen} />
    </Navigator>
  );
}

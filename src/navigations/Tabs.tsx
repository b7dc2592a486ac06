import {type BottomTabBarProps, createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {SafeAreaInsetsContext, useSafeAreaInsets} from 'react-native-safe-area-context';
import {useUser} from '../hooks/useStore';
import {HomeScreen} from '../screens/home/HomeScreen';
import {useAboutQuery} from '../services/authApi';
import {useSellerOrderCountsQuery} from '../services/sellerOrdersApi';
import {lazyScreens} from './lazyScreens';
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
      <Screen name="Search" getComponent={lazyScreens.Search} />
      {hasLives && <Screen name="Live" getComponent={lazyScreens.Live} />}
      <Screen name="Orders" getComponent={user ? lazyScreens.Orders : lazyScreens.GuestOrders} />
      <Screen name="Profile" getComponent={lazyScreens.Profile} />
    </Navigator>
  );
}

export function SellerTabs(): ReactElement {
  const hasLives = useHasLives();
  const waiting = useSellerOrderCountsQuery().data?.pending;
  return (
    <Navigator {...shared}>
      <Screen name="Overview" getComponent={lazyScreens.Overview} />
      <Screen name="SellerProducts" getComponent={lazyScreens.SellerProducts} />
      <Screen
        name="SellerOrders"
        getComponent={lazyScreens.SellerOrders}
        options={{tabBarBadge: waiting}}
      />
      {hasLives && <Screen name="GoLive" getComponent={lazyScreens.GoLive} />}
      <Screen name="Customers" getComponent={lazyScreens.Customers} />
    </Navigator>
  );
}

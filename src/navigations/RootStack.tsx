import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {createElement, memo, type ReactElement, useEffect, useMemo, useRef, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import {useTheme} from '../context/ThemeContext';
import {useAfterFirstFrame} from '../hooks/useAfterFirstFrame';
import {useLanguageOnServer} from '../hooks/useLanguageOnServer';
import {useMode, useUser} from '../hooks/useStore';
import {afterSignIn, afterStoreSetup, afterWelcome} from './gates';
import {lazyScreens} from './lazyScreens';
import {linksUnder} from './links';
import {BuyerDrawer, SellerDrawer} from './ModeDrawer';
import {rootOfMode, type StackParams} from './routes';

const {Navigator, Group, Screen} = createNativeStackNavigator<StackParams>();

function PlainScreens(): ReactElement {
  const mode = useMode();
  return (
    <Navigator
      initialRouteName={rootOfMode[mode]}
      screenOptions={{headerShown: false, orientation: 'portrait_up'}}>
      <Screen name="Buyer" component={BuyerDrawer} layout={afterWelcome} />
      <Screen name="SignIn" getComponent={lazyScreens.SignIn} />
      <Screen name="ProviderReturn" getComponent={lazyScreens.ProviderReturn} />
      <Screen name="Product" getComponent={lazyScreens.Product} />
      <Screen name="Factory" getComponent={lazyScreens.Factory} />
      <Screen name="ProductReviews" getComponent={lazyScreens.Reviews} />
      <Screen name="FactoryReviews" getComponent={lazyScreens.Reviews} />
      <Screen name="Scan" getComponent={lazyScreens.Scan} />
      <Screen name="Origin" getComponent={lazyScreens.Origin} />
      <Screen name="Membership" getComponent={lazyScreens.Membership} />
      <Screen name="MemberDeals" getComponent={lazyScreens.MemberDeals} />
      <Screen name="LiveRoom" getComponent={lazyScreens.LiveRoom} />
      <Group screenLayout={afterSignIn}>
        <Screen name="Seller" component={SellerDrawer} />
        <Screen name="Cart" getComponent={lazyScreens.Cart} />
        <Screen name="Checkout" getComponent={lazyScreens.Checkout} />
        <Screen name="Pay" getComponent={lazyScreens.Pay} />
        <Screen name="OrderPlaced" getComponent={lazyScreens.OrderPlaced} />
        <Screen name="Order" getComponent={lazyScreens.Order} />
        <Screen name="ReturnRequest" getComponent={lazyScreens.ReturnRequest} />
        <Screen name="Returns" getComponent={lazyScreens.Returns} />
        <Screen name="Return" getComponent={lazyScreens.Return} />
        <Screen name="Review" getComponent={lazyScreens.Review} />
        <Screen name="Referrals" getComponent={lazyScreens.Referrals} />
        <Screen name="Learn" getComponent={lazyScreens.Learn} />
        <Screen name="Course" getComponent={lazyScreens.Course} />
        <Screen
          name="Lesson"
          getComponent={lazyScreens.Lesson}
          options={{orientation: 'default'}}
        />
        <Screen name="Community" getComponent={lazyScreens.Community} />
        <Screen name="Group" getComponent={lazyScreens.Group} />
        <Screen name="PostForm" getComponent={lazyScreens.PostForm} />
        <Screen name="Post" getComponent={lazyScreens.Post} />
        <Screen name="Blocked" getComponent={lazyScreens.Blocked} />
        <Screen name="SupportRequests" getComponent={lazyScreens.SupportRequests} />
        <Screen name="SupportForm" getComponent={lazyScreens.SupportForm} />
        <Screen name="BankAccount" getComponent={lazyScreens.BankAccount} />
        <Screen name="Notifications" getComponent={lazyScreens.Notifications} />
        <Screen name="NotificationSettings" getComponent={lazyScreens.NotificationSettings} />
        <Screen name="Support" getComponent={lazyScreens.Support} />
        <Screen name="SupportCall" getComponent={lazyScreens.Call} />
        <Screen name="Security" getComponent={lazyScreens.Security} />
        <Screen name="Devices" getComponent={lazyScreens.Devices} />
        <Screen name="DeleteAccount" getComponent={lazyScreens.DeleteAccount} />
        <Screen name="Addresses" getComponent={lazyScreens.Addresses} />
        <Screen name="AddressForm" getComponent={lazyScreens.AddressForm} />
        <Screen name="StoreSetup" getComponent={lazyScreens.StoreSetup} />
      </Group>
      <Group screenLayout={afterStoreSetup}>
        <Screen name="ProductForm" getComponent={lazyScreens.ProductForm} />
        <Screen name="Import" getComponent={lazyScreens.Import} />
        <Screen name="ImportRun" getComponent={lazyScreens.ImportRun} />
        <Screen name="ImportProblems" getComponent={lazyScreens.ImportProblems} />
        <Screen name="Stock" getComponent={lazyScreens.Stock} />
        <Screen name="StockHistory" getComponent={lazyScreens.StockHistory} />
        <Screen name="Store" getComponent={lazyScreens.Store} />
        <Screen name="Customer" getComponent={lazyScreens.Customer} />
        <Screen name="Ads" getComponent={lazyScreens.Ads} />
        <Screen name="AdForm" getComponent={lazyScreens.AdForm} />
        <Screen name="Payouts" getComponent={lazyScreens.Payouts} />
        <Screen name="SellerOrder" getComponent={lazyScreens.SellerOrder} />
        <Screen name="SellerReturns" getComponent={lazyScreens.SellerReturns} />
        <Screen name="SellerReturn" getComponent={lazyScreens.SellerReturn} />
        <Screen name="ReturnRates" getComponent={lazyScreens.ReturnRates} />
        <Screen name="SellerReviews" getComponent={lazyScreens.SellerReviews} />
        <Screen name="MyLives" getComponent={lazyScreens.MyLives} />
        <Screen name="Studio" getComponent={lazyScreens.Studio} />
      </Group>
    </Navigator>
  );
}
const Screens = memo(PlainScreens);

/** It draws nothing, so it waits for the first screen. */
function LateBackground(): ReactElement | null {
  return useAfterFirstFrame() ? createElement(require('./Background').Background) : null;
}

export function RootStack(): ReactElement {
  const {linkBase, server} = useServices();
  const {dark, colors} = useTheme();
  const userId = useUser()?.id;
  const lastUserId = useRef(userId);
  const container = useNavigationContainerRef();
  const [ready, setReady] = useState(false);
  const linking = useMemo(() => linksUnder(linkBase, server.url), [linkBase, server.url]);
  const theme = useMemo(
    () => ({
      ...(dark ? DarkTheme : DefaultTheme),
      colors: {...colors, notification: colors.dangerFill},
    }),
    [colors, dark],
  );
  useLanguageOnServer();

  // The screens that a user opened, and what they typed in them, leave with that user.
  useEffect(() => {
    if (lastUserId.current && lastUserId.current !== userId && container.isReady()) {
      container.resetRoot({routes: [{name: 'Buyer'}]});
    }
    lastUserId.current = userId;
  }, [container, userId]);

  return (
    <NavigationContainer
      ref={container}
      linking={linking}
      theme={theme}
      onReady={() => setReady(true)}
      documentTitle={{enabled: false}}>
      <Screens />
      {ready && <LateBackground />}
    </NavigationContainer>
  );
}

import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {type ReactElement, useEffect, useMemo, useRef, useState} from 'react';
import {useServices} from '../context/ServicesContext';
import {useTheme} from '../context/ThemeContext';
import {useLanguageOnServer} from '../hooks/useLanguageOnServer';
import {useMode, useUser} from '../hooks/useStore';
import {AddressesScreen} from '../screens/addresses/AddressesScreen';
import {AddressFormScreen} from '../screens/addresses/AddressFormScreen';
import {ProviderReturnScreen} from '../screens/auth/ProviderReturnScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {BankAccountScreen} from '../screens/bankAccount/BankAccountScreen';
import {CartScreen} from '../screens/cart/CartScreen';
import {CheckoutScreen} from '../screens/checkout/CheckoutScreen';
import {OrderPlacedScreen} from '../screens/checkout/OrderPlacedScreen';
import {BlockedScreen} from '../screens/community/BlockedScreen';
import {CommunityScreen} from '../screens/community/CommunityScreen';
import {GroupScreen} from '../screens/community/GroupScreen';
import {PostScreen} from '../screens/community/PostScreen';
import {PostFormScreen} from '../screens/community/PostFormScreen';
import {FactoryScreen} from '../screens/factory/FactoryScreen';
import {CourseScreen} from '../screens/learn/CourseScreen';
import {LearnScreen} from '../screens/learn/LearnScreen';
import {LessonScreen} from '../screens/learn/LessonScreen';
import {ProgressSender} from '../screens/learn/ProgressSender';
import {LiveRoomScreen} from '../screens/live/LiveRoomScreen';
import {MemberDealsScreen} from '../screens/membership/MemberDealsScreen';
import {MembershipScreen} from '../screens/membership/MembershipScreen';
import {PurchaseResumer} from '../screens/membership/PurchaseResumer';
import {Announcer} from '../screens/notifications/Announcer';
import {NotificationsScreen} from '../screens/notifications/NotificationsScreen';
import {OrderScreen} from '../screens/orders/OrderScreen';
import {PayScreen} from '../screens/pay/PayScreen';
import {OriginScreen} from '../screens/origin/OriginScreen';
import {ScanScreen} from '../screens/origin/ScanScreen';
import {ProductScreen} from '../screens/product/ProductScreen';
import {ReferralsScreen} from '../screens/referrals/ReferralsScreen';
import {NotificationSettingsScreen} from '../screens/profile/NotificationSettingsScreen';
import {ReturnRequestScreen} from '../screens/returns/ReturnRequestScreen';
import {ReturnScreen} from '../screens/returns/ReturnScreen';
import {ReturnsScreen} from '../screens/returns/ReturnsScreen';
import {ReviewScreen} from '../screens/reviews/ReviewScreen';
import {ReviewsScreen} from '../screens/reviews/ReviewsScreen';
import {DeleteAccountScreen} from '../screens/security/DeleteAccountScreen';
import {DevicesScreen} from '../screens/security/DevicesScreen';
import {SecurityScreen} from '../screens/security/SecurityScreen';
import {AdFormScreen} from '../screens/seller/ads/AdFormScreen';
import {AdsScreen} from '../screens/seller/ads/AdsScreen';
import {CustomerScreen} from '../screens/seller/customers/CustomerScreen';
import {MyLivesScreen} from '../screens/seller/live/MyLivesScreen';
import {StudioScreen} from '../screens/seller/live/StudioScreen';
import {ImportProblemsScreen} from '../screens/seller/imports/ImportProblemsScreen';
import {ImportRunScreen} from '../screens/seller/imports/ImportRunScreen';
import {ImportScreen} from '../screens/seller/imports/ImportScreen';
import {SellerOrderScreen} from '../screens/seller/orders/SellerOrderScreen';
import {PayoutsScreen} from '../screens/seller/payouts/PayoutsScreen';
import {ProductFormScreen} from '../screens/seller/products/ProductFormScreen';
import {ReturnRatesScreen} from '../screens/seller/returns/ReturnRatesScreen';
import {SellerReturnScreen} from '../screens/seller/returns/SellerReturnScreen';
import {SellerReturnsScreen} from '../screens/seller/returns/SellerReturnsScreen';
import {SellerReviewsScreen} from '../screens/seller/reviews/SellerReviewsScreen';
import {StockHistoryScreen} from '../screens/seller/stock/StockHistoryScreen';
import {StockScreen} from '../screens/seller/stock/StockScreen';
import {StoreScreen} from '../screens/seller/store/StoreScreen';
import {StoreSetupScreen} from '../screens/seller/store/StoreSetupScreen';
import {SupportFormScreen} from '../screens/supportRequests/SupportFormScreen';
import {SupportRequestsScreen} from '../screens/supportRequests/SupportRequestsScreen';
import {CallScreen} from '../screens/support/CallScreen';
import {SupportScreen} from '../screens/support/SupportScreen';
import {afterSignIn, afterStoreSetup, afterWelcome} from './gates';
import {linksUnder} from './links';
import {BuyerDrawer, SellerDrawer} from './ModeDrawer';
import {rootOfMode, type StackParams} from './routes';

const {Navigator, Group, Screen} = createNativeStackNavigator<StackParams>();

export function RootStack(): ReactElement {
  const {linkBase, server} = useServices();
  const {dark, colors} = useTheme();
  const mode = useMode();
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
      <Navigator
        initialRouteName={rootOfMode[mode]}
        screenOptions={{headerShown: false, orientation: 'portrait_up'}}>
        <Screen name="Buyer" component={BuyerDrawer} layout={afterWelcome} />
        <Screen name="SignIn" component={SignInScreen} />
        <Screen name="ProviderReturn" component={ProviderReturnScreen} />
        <Screen name="Product" component={ProductScreen} />
        <Screen name="Factory" component={FactoryScreen} />
        <Screen name="ProductReviews" component={ReviewsScreen} />
        <Screen name="FactoryReviews" component={ReviewsScreen} />
        <Screen name="Scan" component={ScanScreen} />
        <Screen name="Origin" component={OriginScreen} />
        <Screen name="Membership" component={MembershipScreen} />
        <Screen name="MemberDeals" component={MemberDealsScreen} />
        <Screen name="LiveRoom" component={LiveRoomScreen} />
        <Group screenLayout={afterSignIn}>
          <Screen name="Seller" component={SellerDrawer} />
          <Screen name="Cart" component={CartScreen} />
          <Screen name="Checkout" component={CheckoutScreen} />
          <Screen name="Pay" component={PayScreen} />
          <Screen name="OrderPlaced" component={OrderPlacedScreen} />
          <Screen name="Order" component={OrderScreen} />
          <Screen name="ReturnRequest" component={ReturnRequestScreen} />
          <Screen name="Returns" component={ReturnsScreen} />
          <Screen name="Return" component={ReturnScreen} />
          <Screen name="Review" component={ReviewScreen} />
          <Screen name="Referrals" component={ReferralsScreen} />
          <Screen name="Learn" component={LearnScreen} />
          <Screen name="Course" component={CourseScreen} />
          <Screen name="Lesson" component={LessonScreen} options={{orientation: 'default'}} />
          <Screen name="Community" component={CommunityScreen} />
          <Screen name="Group" component={GroupScreen} />
          <Screen name="PostForm" component={PostFormScreen} />
          <Screen name="Post" component={PostScreen} />
          <Screen name="Blocked" component={BlockedScreen} />
          <Screen name="SupportRequests" component={SupportRequestsScreen} />
          <Screen name="SupportForm" component={SupportFormScreen} />
          <Screen name="BankAccount" component={BankAccountScreen} />
          <Screen name="Notifications" component={NotificationsScreen} />
          <Screen name="NotificationSettings" component={NotificationSettingsScreen} />
          <Screen name="Support" component={SupportScreen} />
          <Screen name="SupportCall" component={CallScreen} />
          <Screen name="Security" component={SecurityScreen} />
          <Screen name="Devices" component={DevicesScreen} />
          <Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Screen name="Addresses" component={AddressesScreen} />
          <Screen name="AddressForm" component={AddressFormScreen} />
          <Screen name="StoreSetup" component={StoreSetupScreen} />
        </Group>
        <Group screenLayout={afterStoreSetup}>
          <Screen name="ProductForm" component={ProductFormScreen} />
          <Screen name="Import" component={ImportScreen} />
          <Screen name="ImportRun" component={ImportRunScreen} />
          <Screen name="ImportProblems" component={ImportProblemsScreen} />
          <Screen name="Stock" component={StockScreen} />
          <Screen name="StockHistory" component={StockHistoryScreen} />
          <Screen name="Store" component={StoreScreen} />
          <Screen name="Customer" component={CustomerScreen} />
          <Screen name="Ads" component={AdsScreen} />
          <Screen name="AdForm" component={AdFormScreen} />
          <Screen name="Payouts" component={PayoutsScreen} />
          <Screen name="SellerOrder" component={SellerOrderScreen} />
          <Screen name="SellerReturns" component={SellerReturnsScreen} />
          <Screen name="SellerReturn" component={SellerReturnScreen} />
          <Screen name="ReturnRates" component={ReturnRatesScreen} />
          <Screen name="SellerReviews" component={SellerReviewsScreen} />
          <Screen name="MyLives" component={MyLivesScreen} />
          <Screen name="Studio" component={StudioScreen} />
        </Group>
      </Navigator>
      {ready && <Announcer />}
      <PurchaseResumer />
      <ProgressSender />
    </NavigationContainer>
  );
}

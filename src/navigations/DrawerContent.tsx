import {type DrawerContentComponentProps, useDrawerStatus} from '@react-navigation/drawer';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {type ReactElement, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Badge, Divider, Icon, type MenuAction, Segments, Text, Touchable} from '../components';
import {makeStyles} from '../context/ThemeContext';
import {useOpenTab} from '../hooks/useOpenTab';
import {useMode, useUser} from '../hooks/useStore';
import {Identity} from '../screens/profile/components/Identity';
import {SignOutSheet} from '../screens/profile/components/SignOutSheet';
import {useSellerReviewCountsQuery} from '../services/reviewsApi';
import {useSellerReturnCountsQuery} from '../services/sellerReturnsApi';
import {useMyStoreQuery} from '../services/storeApi';
import {layout, tint} from '../utils/theme';
import {homeOfMode, type StackParams, type TabParams} from './routes';

const modes = ['buyer', 'seller'] as const;

export function DrawerContent({navigation, state}: DrawerContentComponentProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  const closed = useDrawerStatus() === 'closed';
  const user = useUser();
  const mode = useMode();
  const tab = getFocusedRouteNameFromRoute(state.routes[0] ?? {}) ?? homeOfMode[mode];
  const selling = mode === 'seller' && user?.roles.includes('seller');
  const {currentData: store} = useMyStoreQuery(undefined, {skip: !selling});
  const {currentData: returns} = useSellerReturnCountsQuery(undefined, {skip: !selling});
  const {currentData: reviews} = useSellerReviewCountsQuery(undefined, {skip: !selling});
  const openTab = useOpenTab();
  const [signingOut, setSigningOut] = useState(false);

  function toTab(name: keyof TabParams): void {
    navigation.closeDrawer();
    openTab(name);
  }

  function toScreen(screen: keyof StackParams): void {
    navigation.closeDrawer();
    navigation.navigate<string>(screen);
  }

  return (
    <ScrollView
      aria-hidden={closed}
      // Keeps a browser's Tab key out. React Native's types do not list it.
      {...{inert: closed}}
      bounces={false}
      style={styles.drawer}
      contentContainerStyle={styles.content}>
      <View style={[styles.head, {paddingTop: top + 24}]}>
        <Identity onFill store={store} />
        <Segments
          onFill
          label={t('navigation.mode')}
          options={modes.map(value => ({value, label: t(`navigation.modes.${value}`)}))}
          value={mode}
          onChange={chosen => toTab(homeOfMode[chosen])}
        />
      </View>
      <View style={styles.items}>
        {mode === 'buyer' ? (
          <>
            <Item
              current={tab === 'Home'}
              icon="home-outline"
              label={t('navigation.tabs.Home')}
              onPress={() => toTab('Home')}
            />
            <Item
              icon="cart-outline"
              label={t('navigation.myCart')}
              onPress={() => toScreen('Cart')}
            />
            <Item
              icon="backup-restore"
              label={t('returns.mine')}
              onPress={() => toScreen('Returns')}
            />
            <Item
              icon="map-marker-outline"
              label={t('profile.addresses')}
              onPress={() => toScreen('Addresses')}
            />
          </>
        ) : (
          <>
            <Item
              current={tab === 'Overview'}
              icon="view-dashboard-outline"
              label={t('navigation.tabs.Overview')}
              onPress={() => toTab('Overview')}
            />
            <Item
              icon="factory"
              label={t('navigation.myStore')}
              onPress={() => toScreen('Store')}
            />
            <Item icon="bullhorn-outline" label={t('ads.title')} onPress={() => toScreen('Ads')} />
            <Item
              icon="hand-coin-outline"
              label={t('payouts.title')}
              onPress={() => toScreen('Payouts')}
            />
          </>
        )}
        {selling && (
          <Item
            icon="backup-restore"
            label={t('returns.title')}
            count={returns?.toAnswer}
            onPress={() => toScreen('SellerReturns')}
          />
        )}
        {selling && (
          <Item
            icon="star-outline"
            label={t('reviews.title')}
            count={reviews?.unanswered}
            onPress={() => toScreen('SellerReviews')}
          />
        )}
        <Item
          icon="crown-outline"
          label={t('membership.title')}
          onPress={() => toScreen('Membership')}
        />
        <Item
          icon="account-cash-outline"
          label={t('referrals.title')}
          onPress={() => toScreen('Referrals')}
        />
        <Item icon="school-outline" label={t('learn.title')} onPress={() => toScreen('Learn')} />
        <Item
          icon="account-group-outline"
          label={t('community.title')}
          onPress={() => toScreen('Community')}
        />
        <Item icon="headset" label={t('support.title')} onPress={() => toScreen('Support')} />
        <Item
          current={tab === 'Profile'}
          icon="cog-outline"
          label={t('navigation.settings')}
          onPress={() => toTab('Profile')}
        />
      </View>
      <View style={[styles.foot, {paddingBottom: bottom + 8}]}>
        <Divider />
        {user ? (
          <Item icon="logout" label={t('profile.signOut')} onPress={() => setSigningOut(true)} />
        ) : (
          <Item icon="login" label={t('auth.signIn')} onPress={() => toScreen('SignIn')} />
        )}
      </View>
      <SignOutSheet visible={signingOut} onClose={() => setSigningOut(false)} />
    </ScrollView>
  );
}

interface ItemProps extends MenuAction {
  current?: boolean;
  /** How much work is waiting there. */
  count?: number;
}

function Item({icon, label, onPress, current, count}: ItemProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={count ? `${label}, ${count}` : label}
      onPress={onPress}
      style={[styles.item, current && styles.current]}>
      <Icon name={icon} size={22} tone={current ? 'primary' : 'muted'} />
      <Text variant="strong" tone={current ? 'primary' : 'text'} style={styles.label}>
        {label}
      </Text>
      {count ? <Badge sentence tone="danger" label={String(count)} /> : null}
    </Touchable>
  );
}

const useStyles = makeStyles(theme => ({
  drawer: {backgroundColor: theme.colors.background},
  content: {flexGrow: 1},
  head: {padding: 20, gap: layout.gutter, backgroundColor: theme.colors.primaryFill},
  items: {flexGrow: 1, padding: layout.gap, gap: 2},
  foot: {paddingHorizontal: layout.gap, gap: 8},
  item: {
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
  },
  current: {backgroundColor: tint(theme, 'primary')},
  label: {flex: 1},
}));

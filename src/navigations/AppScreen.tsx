import {DrawerActions, useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {sumOf} from '../../models/money';
import {Header, type HeaderAction, type MenuAction, Screen} from '../components';
import {useTheme} from '../context/ThemeContext';
import {WayOutContext} from '../context/WayOutContext';
import {useOpenTab} from '../hooks/useOpenTab';
import {useAppSelector, useMode, useSettings, useUser} from '../hooks/useStore';
import {useBell} from '../screens/notifications/useBell';
import {cartApi, selectCart} from '../services/cartApi';
import {homeOfMode} from './routes';
import {useOtherLanguage} from '../hooks/useOtherLanguage';

const CART_FRESH_SECONDS = 60;

interface Props {
  title: string;
  /** Shows the cart button with its count. */
  cart?: boolean;
  actions?: HeaderAction[];
  /** Goes at the top of the ⋮ menu. */
  menu?: MenuAction[];
  /** A row beneath the title, such as the search box. */
  beneathTitle?: ReactNode;
  footer?: ReactNode;
  /** When the content was fetched, for the offline banner. */
  savedAt?: number;
  children?: ReactNode;
}

/** A screen with its header: the menu button in a tab, Back anywhere else. */
export function AppScreen({
  title,
  cart = false,
  actions = [],
  menu = [],
  beneathTitle,
  children,
  ...screen
}: Props): ReactElement {
  const navigation = useNavigation();
  const inTab = navigation.getState()?.type !== 'stack';
  const bell = useBell(inTab);
  const cartAction = useCartAction(cart);
  const commonMenu = useCommonMenu(inTab);
  return (
    <Screen
      {...screen}
      header={
        <Header
          title={title}
          onMenu={inTab ? () => navigation.dispatch(DrawerActions.openDrawer()) : undefined}
          onBack={inTab ? undefined : () => navigation.goBack()}
          actions={[...actions, ...bell, ...(cart ? [cartAction] : [])]}
          menu={[...menu, ...commonMenu]}>
          {beneathTitle}
        </Header>
      }>
      <WayOutContext value={inTab ? undefined : navigation.goBack}>{children}</WayOutContext>
    </Screen>
  );
}

export function useCartAction(shown: boolean): HeaderAction {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const count = useAppSelector(state =>
    shown ? sumOf(selectCart(state)?.stores ?? [], store => store.items.length) : 0,
  );
  cartApi.endpoints.cart.useQuerySubscription(undefined, {
    skip: !useUser() || !shown,
    refetchOnMountOrArgChange: CART_FRESH_SECONDS,
  });
  return {
    icon: 'cart-outline',
    label: t('navigation.cart'),
    count,
    onPress: () => navigation.navigate('Cart'),
  };
}

function useCommonMenu(inTab: boolean): MenuAction[] {
  const {t} = useTranslation();
  const openTab = useOpenTab();
  const home = homeOfMode[useMode()];
  const [, changeSettings] = useSettings();
  const theme = useTheme().dark ? 'light' : 'dark';
  const goHome: MenuAction = {
    icon: 'home-outline',
    label: t('navigation.goHome'),
    onPress: () => openTab(home),
  };
  return [
    ...(inTab ? [] : [goHome]),
    {
      icon: 'theme-light-dark',
      label: t(`navigation.useTheme.${theme}`),
      onPress: () => changeSettings({theme}),
    },
    useOtherLanguage(),
  ];
}

import {createDrawerNavigator, type DrawerContentComponentProps} from '@react-navigation/drawer';
import {createElement, type ReactElement, useLayoutEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {type Mode, modeEntered} from '../features/sessionSlice';
import {useAfterFirstFrame} from '../hooks/useAfterFirstFrame';
import {useAppDispatch} from '../hooks/useStore';
import {afterStoreSetup} from './gates';
import {BuyerTabs, SellerTabs} from './Tabs';

const {Navigator, Screen} = createDrawerNavigator();

const WIDEST = 320;
const SQUARE = {borderTopRightRadius: 0, borderBottomRightRadius: 0};

/** A closed drawer is out of view, so Home is drawn first. */
function LateContent(props: DrawerContentComponentProps): ReactElement | null {
  return useAfterFirstFrame()
    ? createElement(require('./DrawerContent').DrawerContent, props)
    : null;
}

function drawerContent(props: DrawerContentComponentProps): ReactElement {
  return <LateContent {...props} />;
}

function ModeDrawer({mode, children}: {mode: Mode; children: ReactElement}): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const width = Math.min(WIDEST, useWindowDimensions().width * 0.8);
  useLayoutEffect(() => {
    dispatch(modeEntered(mode));
  }, [dispatch, mode]);
  return (
    <Navigator
      drawerContent={drawerContent}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: {...SQUARE, width},
        overlayAccessibilityLabel: t('common.close'),
      }}>
      {children}
    </Navigator>
  );
}

export function BuyerDrawer(): ReactElement {
  return (
    <ModeDrawer mode="buyer">
      <Screen name="Tabs" component={BuyerTabs} />
    </ModeDrawer>
  );
}

export function SellerDrawer(): ReactElement {
  return (
    <ModeDrawer mode="seller">
      <Screen name="Tabs" component={SellerTabs} layout={afterStoreSetup} />
    </ModeDrawer>
  );
}

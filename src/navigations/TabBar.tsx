import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, type IconName, Text, Touchable} from '../components';
import {makeStyles} from '../context/ThemeContext';
import {tint} from '../utils/theme';
import type {TabParams} from './routes';

const icons: Record<keyof TabParams, IconName> = {
  Home: 'home-outline',
  Search: 'magnify',
  Live: 'video-outline',
  Orders: 'package-variant-closed',
  Profile: 'account-outline',
  Overview: 'view-dashboard-outline',
  SellerProducts: 'tag-outline',
  SellerOrders: 'package-variant-closed',
  GoLive: 'access-point',
  Customers: 'account-group-outline',
};

export function TabBar({state, descriptors, navigation, insets}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {state.routes.map((route, index) => {
        const tab = route.name as keyof TabParams;
        const selected = index === state.index;
        const tone = selected ? 'primary' : 'muted';
        const label = t(`navigation.tabs.${tab}`);
        const count = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);
        const open = (): void => {
          navigation.emit({type: 'tabPress', target: route.key, canPreventDefault: true});
          navigation.navigate(route.name, route.params);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={selected}
            aria-label={count ? `${label}, ${count}` : label}
            onPress={open}
            style={styles.tab}>
            <Text variant="tab" tone={tone} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
            <View style={[styles.icon, selected && styles.selected]}>
              <Icon name={icons[tab]} size={24} tone={tone} />
              {count > 0 && (
                <Text
                  center
                  variant="tab"
                  tone="onFill"
                  allowFontScaling={false}
                  style={styles.count}>
                  {count > 99 ? '99+' : count}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(theme => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
  // Reversed, so that the name is read before the count.
  tab: {
    flex: 1,
    flexDirection: 'column-reverse',
    height: 69,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 3,
  },
  icon: {width: 52, height: 32, borderRadius: 12, alignItems: 'center', justifyContent: 'center'},
  selected: {backgroundColor: tint(theme, 'primary')},
  count: {
    position: 'absolute',
    top: -3,
    left: 30,
    minWidth: 18,
    paddingHorizontal: 4,
    lineHeight: 18,
    borderRadius: 9,
    overflow: 'hidden',
    backgroundColor: theme.colors.dangerFill,
  },
}));

import {CommonActions, StackActions, useNavigation} from '@react-navigation/native';
import {modeOfTab, rootOfMode, type TabParams} from '../navigations/routes';
import {useMode} from './useStore';

/** Goes to a tab from anywhere, closing the screens above it and changing mode if need be. */
export function useOpenTab(): <Tab extends keyof TabParams>(
  tab: Tab,
  params?: TabParams[Tab],
) => void {
  const navigation = useNavigation();
  const mode = useMode();
  return (tab, params) => {
    const name = rootOfMode[modeOfTab[tab]];
    const nested = {screen: 'Tabs', params: {screen: tab, params}};
    navigation.dispatch(
      modeOfTab[tab] === mode
        ? StackActions.popTo(name, nested)
        : CommonActions.reset({routes: [{name, params: nested}]}),
    );
  };
}

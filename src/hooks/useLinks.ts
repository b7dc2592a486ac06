import {
  CommonActions,
  findFocusedRoute,
  NavigationContainerRefContext,
} from '@react-navigation/native';
import {useContext} from 'react';
import {linksUnder} from '../navigations/links';
import {modeOfTab, type TabParams} from '../navigations/routes';
import {useOpenTab} from './useOpenTab';

const IN_EITHER_MODE = /^(notifications|support|security|bank-account|membership|referrals)\b/;

export interface Shown {
  name: string;
  params?: object;
}

interface Links {
  /** Whether it leads to `shown`, which by default is the screen in view. */
  isOpen(link: string, shown?: Shown): boolean;
  /** Changes mode if need be. A screen opens over those that are open, so Back returns to them. */
  open(link: string): void;
}

/** Nothing for a screen that only a newer version of the app has. */
function destinationOf(link: string): {root: string; name: string; params?: object} | undefined {
  const state = linksUnder().getStateFromPath?.(link);
  const root = state?.routes[0]?.name;
  const screen = state && findFocusedRoute(state);
  return root && screen ? {root, name: screen.name, params: screen.params} : undefined;
}

/** For links such as `orders/ID` that arrive while the app is in use. */
export function useLinks(): Links {
  const container = useContext(NavigationContainerRefContext);
  const openTab = useOpenTab();

  function isOpen(link: string, shown: Shown | undefined = container?.getCurrentRoute()): boolean {
    const wanted = destinationOf(link);
    const shownParams: Record<string, unknown> = {...shown?.params};
    return (
      wanted?.name === shown?.name &&
      Object.entries(wanted?.params ?? {}).every(([name, value]) => shownParams[name] === value)
    );
  }

  function open(link: string): void {
    const destination = destinationOf(link);
    if (!container || !destination || isOpen(link)) {
      return;
    }
    const {root, name, params} = destination;
    if (name in modeOfTab) {
      return openTab(name as keyof TabParams, params);
    }
    const [bottom, ...above] = container.getRootState()?.routes ?? [];
    const sameMode = bottom && (bottom.name === root || IN_EITHER_MODE.test(link));
    const routes = [sameMode ? bottom : {name: root}, ...above, {name, params}];
    container.dispatch(CommonActions.reset({routes: routes as {name: string}[]}));
  }

  return {isOpen, open};
}

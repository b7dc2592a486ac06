import {findFocusedRoute, getStateFromPath, type LinkingOptions} from '@react-navigation/native';
import {screens, tabOf} from './paths';
import type {StackParams} from './routes';

type State = ReturnType<typeof getStateFromPath>;

function overItsTab(state: State): State {
  const [root, ...above] = state?.routes ?? [];
  const tab = tabOf(above.at(-1)?.name);
  if (!root || !tab) {
    return state;
  }
  const tabs = {name: 'Tabs', state: {routes: [{name: tab}]}};
  return {...state, routes: [{...root, state: {routes: [tabs]}}, ...above]};
}

/** A link opens its screen on top of its own tab, so Back leads where the user would have come from. */
export function linksUnder(base = '', publicUrl?: string): LinkingOptions<StackParams> {
  const config = {path: base, screens};
  const sellerPath = new RegExp(`^/?${base}/?(seller|payouts)\\b`);
  return {
    prefixes: ['tanxuong://', ...(publicUrl ? [publicUrl] : [])],
    config,
    getStateFromPath: path =>
      overItsTab(
        getStateFromPath(path, {
          ...config,
          initialRouteName: sellerPath.test(path) ? 'Seller' : 'Buyer',
        }),
      ),
    // With no action to run, a link that arrives later replaces the stack, as the first one does.
    // The identity provider's opens on top instead, so the user carries on where they were.
    getActionFromState(state) {
      const {name, params} = findFocusedRoute(state) ?? {};
      return name === 'ProviderReturn' ? {type: 'NAVIGATE', payload: {name, params}} : undefined;
    },
  };
}

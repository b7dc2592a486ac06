import type {Plugin, PluginOption} from 'vite';
import {rnw} from 'vite-plugin-rnw';

// Without the worklets plugin, these packages' animations silently stand still.
const HAS_WORKLETS =
  /\/node_modules\/react-native-(reanimated-carousel|drawer-layout|gesture-handler\/.*\/ReanimatedSwipeable)\//;
const APP_SOURCE = /^(?!.*\/node_modules\/).*\/src\//;

/** The Vite plugins that build React Native code for a browser. */
export function appPlugins(): PluginOption {
  const plugins = rnw({
    babel: file => ({
      plugins:
        HAS_WORKLETS.test(file) || APP_SOURCE.test(file) ? ['react-native-worklets/plugin'] : [],
    }),
  });
  // That one hoists each `require`, which would run every screen's code at the start.
  return plugins.filter(plugin => (plugin as Plugin).name !== 'vite-plugin-commonjs');
}

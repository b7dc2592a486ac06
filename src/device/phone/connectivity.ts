import NetInfo from '@react-native-community/netinfo';
import {healthRoute} from '../../../models/system';
import type {Connectivity} from '..';

export function connectivityTo(serverUrl: string): Connectivity {
  NetInfo.configure({
    reachabilityUrl: serverUrl + healthRoute.path,
    reachabilityMethod: 'GET',
    // A server that answers with an error was still reached: that calls for a retry, not the banner.
    reachabilityTest: async () => true,
    useNativeReachability: false,
  });
  return {
    watch: listener =>
      NetInfo.addEventListener(state =>
        listener(state.isConnected !== false && state.isInternetReachable !== false),
      ),
  };
}

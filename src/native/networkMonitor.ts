import NetInfo from '@react-native-community/netinfo';
import type {NetworkMonitor} from '@interfaces/services';

export function createNetworkMonitor(apiBaseUrl: string): NetworkMonitor {
  NetInfo.configure({
    // NetInfo polls this URL on iOS. Its default is a Google host.
    reachabilityUrl: `${apiBaseUrl}/health`,
    // Any HTTP status proves connectivity: 429 and 5xx are not "offline".
    reachabilityTest: async () => true,
  });

  return {
    subscribe: listener =>
      NetInfo.addEventListener(({isConnected, isInternetReachable}) =>
        listener({isConnected, isInternetReachable}),
      ),
  };
}

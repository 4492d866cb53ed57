import { addEventListener, configure } from '@react-native-community/netinfo';

export interface Network {
  /** Calls `listener` when the server becomes reachable or unreachable. Returns the function that unsubscribes. */
  subscribe: (listener: (isReachable: boolean) => void) => () => void;
}

export function createNativeNetwork(apiUrl: string): Network {
  // By default NetInfo probes a Google address, or trusts the system's own probe.
  configure({ reachabilityUrl: `${apiUrl}/healthz`, reachabilityMethod: 'GET', useNativeReachability: false });
  return {
    subscribe: (listener) =>
      addEventListener(({ isInternetReachable }) => {
        if (typeof isInternetReachable === 'boolean') listener(isInternetReachable);
      }),
  };
}

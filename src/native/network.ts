import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '../services';

export function createNetwork(): NetworkService {
  // The default reachability check polls a Google host; request timeouts cover that case.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while unknown, which must not show the offline banner.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}

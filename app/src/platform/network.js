import { addEventListener, configure } from '@react-native-community/netinfo';

let stopWatching;

/** Calls `onChange(isConnected)` now and on each change. Reachability is asked of our server, never of a third party. */
export function watchNetwork(serverAddress, onChange) {
  stopWatching?.();
  configure({
    reachabilityUrl: `${serverAddress}/api/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.status === 204,
    useNativeReachability: false,
  });
  stopWatching = addEventListener((state) => onChange(state.isConnected !== false));
}

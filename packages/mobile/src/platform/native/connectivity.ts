import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../PlatformServices';

// The library's reachability check would contact a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe: listener =>
    NetInfo.addEventListener(state => listener(state.isConnected !== false)),
};

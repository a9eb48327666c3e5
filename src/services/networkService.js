import { addEventListener, configure } from '@react-native-community/netinfo';

export const networkService = {
  /** Reports the connection now and at each change. Call it once: it drops earlier listeners. */
  watch(onChange) {
    // NetInfo's reachability probe would contact Google.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) => onChange(isConnected !== false));
  },
};

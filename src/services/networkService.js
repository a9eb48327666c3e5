import NetInfo from '@react-native-community/netinfo';

export const networkService = {
  /** Reports the connection now and at each change. Call it once: it drops earlier listeners. */
  watch(onChange) {
    // NetInfo's reachability probe would contact Google.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
  },
};

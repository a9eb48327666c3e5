import NetInfo from '@react-native-community/netinfo';
import { networkService } from '../../src/services/networkService.js';

jest.mock('@react-native-community/netinfo', () => {
  const netInfo = {
    listeners: [],
    // The library discards its listeners when it is configured.
    configure: (settings) => Object.assign(netInfo, { settings, listeners: [] }),
    addEventListener: (listener) => netInfo.listeners.push(listener),
  };
  return netInfo;
});

test('only a known lack of connection is offline, and nothing probes the internet', () => {
  const seen = [];
  networkService.watch((isOnline) => seen.push(isOnline));
  for (const isConnected of [null, true, false])
    NetInfo.listeners[0]({ isConnected, isInternetReachable: false });
  expect(seen).toEqual([true, true, false]);
  expect(NetInfo.settings.reachabilityShouldRun()).toBe(false);
});

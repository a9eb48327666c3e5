import { DeviceEventEmitter, NativeModules } from 'react-native';
import { networkService } from '../../src/services/networkService.js';

// The library's own JavaScript, over a native side that reports as iOS does: with no word on
// whether the internet is reachable, which is what sets the probe off.
NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ isConnected: true });

test('only a known lack of connection is offline, and nothing probes the internet', async () => {
  jest.useFakeTimers();
  global.fetch = jest.fn(() => new Promise(() => {}));
  const onChange = jest.fn();
  networkService.watch(onChange);
  await jest.advanceTimersByTimeAsync(120000);
  expect(onChange).toHaveBeenLastCalledWith(true);

  for (const [isConnected, isOnline] of [
    [false, false],
    [null, true],
    [false, false],
    [true, true],
  ]) {
    DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });
    expect(onChange).toHaveBeenLastCalledWith(isOnline);
  }
  expect(fetch).not.toHaveBeenCalled();
});

import { act, renderHook } from '@testing-library/react-native';
import { EventEmitter } from 'expo';
import { useVideo } from '../../src/hooks/useVideo.js';

// The hook is handed its player in place of a source.
jest.mock('expo-video', () => ({ useVideoPlayer: (player) => player }));

const STOPPED = ['playingChange', { isPlaying: false }];

async function openVideo(status) {
  const player = Object.assign(new EventEmitter(), {
    status,
    play: jest.fn(() => player.emit('playingChange', { isPlaying: true })),
    pause: () => player.emit(...STOPPED),
    replay: jest.fn(),
  });
  const onTrouble = jest.fn();
  const { result } = await renderHook(() => useVideo(player, onTrouble));
  const become = (next) =>
    act(() => Object.assign(player, { status: next }).emit('statusChange', { status: next }));
  return { player, onTrouble, result, become };
}

test('a file that loaded before anyone listened still starts', async () => {
  const { result } = await openVideo('readyToPlay');
  expect(result.current.state).toBe('playing');
});

test('a paused video stays paused when a seek makes it load again', async () => {
  const { result, become } = await openVideo('loading');
  await become('readyToPlay');
  expect(result.current.state).toBe('playing');
  await act(() => result.current.toggle());
  await become('loading');
  await become('readyToPlay');
  expect(result.current.state).toBe('paused');
});

test.each([
  ['before', [['playToEnd'], STOPPED]],
  ['after', [STOPPED, ['playToEnd']]],
])('an end reported %s the stop leads to a replay', async (order, events) => {
  const { player, result } = await openVideo('readyToPlay');
  for (const event of events) await act(() => player.emit(...event));
  expect(result.current.state).toBe('ended');
  await act(() => result.current.toggle());
  expect(player.replay).toHaveBeenCalledTimes(1);
});

test('a file that will not play is reported as damaged', async () => {
  const { player, onTrouble, become } = await openVideo('loading');
  await become('error');
  expect(onTrouble).toHaveBeenCalledWith('damaged');
  expect(player.play).not.toHaveBeenCalled();
});

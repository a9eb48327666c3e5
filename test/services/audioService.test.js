import { Platform } from 'react-native';
import { audioService } from '../../src/services/audioService.js';
import { speaker } from '../support/fakeExpoAudio.js';

jest.mock('expo-audio', () => require('../support/fakeExpoAudio.js'));

test('on iOS a lesson takes back the audio session that a video left mixing', async () => {
  jest.useFakeTimers();
  jest.replaceProperty(Platform, 'OS', 'ios');
  await audioService.open(() => {});
  // What expo-video does to the shared session whenever its player stops.
  speaker.mode = { ...speaker.mode, interruptionMode: 'mixWithOthers' };

  audioService.showOnLockScreen('Leçon');
  expect(speaker.mode.interruptionMode).toBe('doNotMix');
  expect(speaker.players[0].lockScreen).toBe('Leçon');
});

import fc from 'fast-check';
import { audioService } from '../../../src/services/audioService.js';
import { createNarrator } from '../../../src/store/playback/narrator.js';
import { speaker } from '../../support/fakeExpoAudio.js';

jest.mock('expo-audio', () => require('../../support/fakeExpoAudio.js'));

const LINES = [2, 4.6, 7.2, 9.8].map((start, at) => ({ id: `s${at}`, cue: [start, start + 2] }));
const pass = (seconds) => jest.advanceTimersByTimeAsync(1000 * seconds);

function setUp() {
  jest.clearAllTimers();
  Object.assign(speaker, { players: [], heard: [], loadMs: 30, duration: 60 });
  const playback = {};
  const narrator = createNarrator(audioService, (change) => Object.assign(playback, change));
  const speak = (path, speech) =>
    narrator.speak({
      owner: path,
      path,
      getSource: async () => path,
      lines: LINES,
      rate: 1,
      ...speech,
    });
  return { narrator, playback, speak };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test('a lesson plays straight through from its title, lighting each sentence at its cue', async () => {
  const { playback, speak } = setUp();
  const litAt = [];
  const onEnd = jest.fn();
  speak('lesson', {
    title: 'Leçon',
    onLine: () => litAt.push(speaker.players[0]?.currentTime),
    onEnd,
  });
  await pass(5);
  expect(speaker.players[0].lockScreen).toBe('Leçon');
  expect(speaker.mode).toMatchObject({
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
  await pass(10);

  expect(litAt).toHaveLength(4);
  for (const at of [1, 2, 3]) expect(Math.abs(litAt[at] - LINES[at].cue[0])).toBeLessThan(0.11);
  expect(speaker.heard).toEqual([['lesson', 0, expect.closeTo(11.8, 1)]]);
  expect(onEnd).toHaveBeenCalledTimes(1);
  expect([playback.isPlaying, speaker.players[0].lockScreen]).toEqual([false, null]);
});

test('quiz lines play in the order asked at any speed, each stopping at its cue’s end', () =>
  fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(LINES, { minLength: 1 }),
      fc.constantFrom(0.8, 1, 1.3),
      async (lines, rate) => {
        setUp().speak('quiz', { lines, rate });
        await pass(15);
        expect(speaker.heard).toEqual(
          lines.map(({ cue }) => [
            'quiz',
            expect.closeTo(cue[0] - 0.05),
            expect.closeTo(cue[1], 1),
          ]),
        );
      },
    ),
    { numRuns: 12 },
  ));

test('leaving while the track loads, 500 ms late, leaves silence', async () => {
  const { narrator, speak } = setUp();
  speaker.loadMs = 500;
  speak('lesson', { title: 'Leçon' });
  await pass(0.1);
  narrator.hush('lesson');
  await pass(3);
  expect([speaker.players[0].playing, speaker.heard]).toEqual([false, []]);
});

test('only the last of several hasty requests is heard, on one player', async () => {
  const { narrator, speak } = setUp();
  speaker.loadMs = 500;
  speak('prompt');
  speak('lesson', { title: 'Leçon' });
  await pass(0.1);
  speak('quiz', { lines: [LINES[1]] });
  narrator.hush('lesson');
  await pass(15);
  expect(speaker.heard.map(([source]) => source)).toEqual(['quiz']);
  expect(speaker.players).toHaveLength(1);
});

test('with the screen off, when timers stop, one lesson leads to the next under the lock-screen controls', async () => {
  const { speak } = setUp();
  speak('first', { title: 'Un', onEnd: () => speak('second', { title: 'Deux' }) });
  await pass(1);
  const hide = jest.spyOn(audioService, 'hideFromLockScreen');
  const { setTimeout: nativeTimer } = global;
  jest
    .spyOn(global, 'setTimeout')
    .mockImplementation((run, ms) => (run.name === 'follow' ? 0 : nativeTimer(run, ms)));
  await pass(14);
  expect(speaker.players[0]).toMatchObject({ playing: true, lockScreen: 'Deux' });
  expect(hide).not.toHaveBeenCalled();
});

test('a pause and a resume from the lock screen show in the app', async () => {
  const { playback, speak } = setUp();
  speak('lesson', { title: 'Leçon', from: 1 });
  await pass(1);
  speaker.players[0].pause();
  await pass(30);
  expect(playback).toMatchObject({ isPlaying: false, lineId: 's1' });
  speaker.players[0].play();
  await pass(2);
  expect(playback).toMatchObject({ isPlaying: true, lineId: 's2' });
});

test('a lesson left during a phone call does not come back after it', async () => {
  const { narrator, speak } = setUp();
  speak('lesson', { title: 'Leçon' });
  await pass(1);
  narrator.hush('lesson');
  speaker.players[0].play();
  await pass(0.3);
  expect(speaker.players[0].playing).toBe(false);
});

test('a player that fails to start is tried again', async () => {
  const { playback, speak } = setUp();
  jest.spyOn(audioService, 'open').mockRejectedValueOnce(new Error('No audio session'));
  await speak('prompt');
  expect(playback.hasFailed).toBe(true);
  speak('prompt');
  await pass(1);
  expect(speaker.players[0].playing).toBe(true);
});

test('a prepared track is silent until asked for, then starts at once, and interrupts nothing', async () => {
  const { narrator, speak } = setUp();
  const prepare = (path) => narrator.prepare({ path, getSource: async () => path });
  speaker.loadMs = 500;
  prepare('lesson');
  await pass(1);
  expect(speaker.players[0].playing).toBe(false);
  await speak('lesson', { title: 'Leçon' });
  expect(speaker.players[0].playing).toBe(true);
  prepare('other');
  await pass(15);
  expect(speaker.heard).toEqual([['lesson', 0, expect.closeTo(11.8, 1)]]);
});

test('a track that ends a little before its last cue still finishes', async () => {
  const { speak } = setUp();
  speaker.duration = 11.5;
  const onEnd = jest.fn();
  speak('lesson', { title: 'Leçon', from: 3, onEnd });
  await pass(5);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test.each([
  ['is damaged', 'damaged', 30],
  ['never loads', 'lesson', 1e6],
])('a track that %s is reported', async (name, path, loadMs) => {
  const { playback, speak } = setUp();
  speaker.loadMs = loadMs;
  speak(path);
  await pass(11);
  expect(playback).toMatchObject({ owner: path, hasFailed: true, isPlaying: false });
});

test('a failure stays reported when the track then fails to be prepared too', async () => {
  const { narrator, playback, speak } = setUp();
  speak('damaged');
  await pass(0.1);
  narrator.prepare({ path: 'damaged', getSource: async () => 'damaged' });
  await pass(11);
  expect(playback).toMatchObject({ owner: 'damaged', hasFailed: true });
});

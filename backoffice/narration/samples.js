import { ContentError } from '../content/faults.js';
import { SOUND } from './sound.js';

const WINDOW = SOUND.sampleRate / 100;
const SILENT_LEVEL = 0.005;
const MIN_SPEECH_WINDOWS = 8;
const CLIPPED_SHARE = 0.001;

const toCount = (seconds) => Math.round(seconds * SOUND.sampleRate);
const toSeconds = (count) => Math.round((count / SOUND.sampleRate) * 1000) / 1000;

function rootMeanSquare(values) {
  let sum = 0;
  for (let i = 0; i < values.length; i += 1) sum += values[i] ** 2;
  return Math.sqrt(sum / values.length);
}

/** The 10 ms windows that hold speech, as `{ start, level }`. Samples run from -1 to 1. */
function findSpeech(samples) {
  const windows = Array.from({ length: Math.ceil(samples.length / WINDOW) }, (_, i) => ({
    start: i * WINDOW,
    level: rootMeanSquare(samples.subarray(i * WINDOW, (i + 1) * WINDOW)),
  }));
  const loudest = windows.reduce((most, { level }) => Math.max(most, level), 0);
  const floor = Math.max(SILENT_LEVEL, loudest * SOUND.trimBelow);
  return windows.filter(({ level }) => level >= floor);
}

export const isSilent = (samples) => findSpeech(samples).length < MIN_SPEECH_WINDOWS;

export const isClipped = (samples) =>
  samples.filter((sample) => Math.abs(sample) >= 0.99).length > samples.length * CLIPPED_SHARE;

/** Cuts the silence from both ends of a take, and brings it to the level of every other take. */
export function trimTake(samples) {
  const speech = findSpeech(samples);
  if (speech.length < MIN_SPEECH_WINDOWS) throw new ContentError('The voice gave only silence.');
  const margin = toCount(SOUND.marginSeconds);
  const gain = SOUND.takeLevel / rootMeanSquare(speech.map(({ level }) => level));
  return samples
    .subarray(Math.max(0, speech[0].start - margin), speech.at(-1).start + WINDOW + margin)
    .map((sample) => sample * gain);
}

/** Joins takes with a gap after each: `{ samples, cues: [[start, end]], duration }`, in seconds. */
export function joinTakes(takes) {
  const gap = toCount(SOUND.gapSeconds);
  let position = toCount(SOUND.leadSeconds);
  const samples = new Float32Array(takes.reduce((sum, take) => sum + take.length + gap, position));
  const cues = takes.map((take) => {
    const start = position;
    samples.set(take, start);
    position += take.length + gap;
    return [toSeconds(start), toSeconds(start + take.length)];
  });
  return { samples, cues, duration: toSeconds(samples.length) };
}

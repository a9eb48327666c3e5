import fs from 'node:fs';
import path from 'node:path';
import { ContentError } from '../content/faults.js';
import { readJson, sha256, toJsonText, writeWhole } from '../content/files.js';
import { isSameWording } from '../translations/localize.js';
import { decodeAudio, encodeTake } from './ffmpeg.js';
import { isClipped, isSilent, trimTake } from './samples.js';
import { SOUND } from './sound.js';

export const MAX_TAKE_SECONDS = 120;

const takePath = (contentDir, language, unitId, key) =>
  path.join(contentDir, 'recordings', language, unitId, key);

/** A speaker's take of one text, `{ file (Ogg Opus), text, sha256, isClipped }`, or null. */
export function findRecording(contentDir, language, unitId, key) {
  const base = takePath(contentDir, language, unitId, key);
  const note = readJson(`${base}.json`);
  return note && fs.existsSync(`${base}.ogg`) ? { ...note, file: `${base}.ogg` } : null;
}

export const isRecordingStale = (recording, text) => !isSameWording(recording.text, text);

/**
 * Keeps `audio` (WAV, WebM or Ogg bytes) as the take of `text`, and gives `{ isSilent, isClipped }`.
 * A silent take is not kept, so it never replaces a good one.
 */
export async function saveRecording(contentDir, language, unitId, key, { text, audio }) {
  const samples = await decodeAudio(audio, MAX_TAKE_SECONDS + 1);
  if (samples.length > MAX_TAKE_SECONDS * SOUND.sampleRate) {
    throw new ContentError(`A take lasts at most ${MAX_TAKE_SECONDS} seconds.`);
  }
  const verdict = { isSilent: isSilent(samples), isClipped: isClipped(samples) };
  if (verdict.isSilent) return verdict;

  const base = takePath(contentDir, language, unitId, key);
  const take = await encodeTake(trimTake(samples));
  writeWhole(`${base}.ogg`, take);
  writeWhole(
    `${base}.json`,
    toJsonText({ text, sha256: sha256(take), isClipped: verdict.isClipped }),
  );
  return verdict;
}

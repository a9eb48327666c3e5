import fs from 'node:fs';
import path from 'node:path';
import { readJson, sha256, toJsonText, writeWhole } from '../content/files.js';
import { findRecording, isRecordingStale } from './recordings.js';
import { SOUND } from './sound.js';
import { toSpokenFrench } from './spokenFrench.js';

function planLine(contentDir, unit, { key, text, language, at }) {
  const take = findRecording(contentDir, language, unit.id, key);
  return {
    key,
    at,
    language,
    spoken: language === 'fr' ? toSpokenFrench(text) : text,
    recording: take && !isRecordingStale(take, text) ? take : null,
  };
}

function planTrack(contentDir, { unit, language, texts }, id) {
  const lines = texts.filter((t) => t.track === id).map((t) => planLine(contentDir, unit, t));
  const script = lines.map((line) => [
    line.key,
    line.language,
    line.recording?.sha256 ?? line.spoken,
  ]);
  const hash = sha256(JSON.stringify([SOUND, script]));
  const base = path.join(contentDir, 'narration', language, id);
  const [audioFile, notesFile] = [`${base}.ogg`, `${base}.json`];
  const built = fs.existsSync(audioFile) ? readJson(notesFile) : undefined;
  const isFresh = built?.hash === hash && built.audioSha256 === sha256(fs.readFileSync(audioFile));
  return { id, unit, language, lines, hash, audioFile, notesFile, built, isFresh };
}

/**
 * The tracks of a localized unit: the `lines` that each should hold, the notes of the one that was
 * `built`, if any, and whether that one `isFresh`. It needs no voice, setting or ffmpeg.
 */
export function planTracks(contentDir, localized) {
  const ids = new Set(localized.texts.flatMap((text) => text.track ?? []));
  return [...ids].map((id) => planTrack(contentDir, localized, id));
}

/**
 * Whether a track should exist. A French one always should. Another language's should once more
 * than its title is translated and each translated line has a recording or a voice to speak it.
 */
export function isTrackDue({ language, lines }, hasVoice = false) {
  if (language === 'fr') return true;
  const own = lines.filter((line) => line.language === language);
  return (
    own.some(({ key }) => key !== 'title') && (hasVoice || own.every((line) => line.recording))
  );
}

export function findTrackFaults(track) {
  if (track.isFresh || (!track.built && !isTrackDue(track))) return [];
  const state = track.built ? 'stale' : 'missing';
  const message = `The track ${track.language}/${track.id} is ${state}. Run "npm run narrate".`;
  return [track.unit.faultAt(track.lines[0].at, message)];
}

/** Whether a voice, not a speaker, says any of the `lines` in a track's notes. */
export const hasSyntheticLine = (lines) =>
  Object.values(lines).some(({ source }) => source !== 'recording');

/** Writes a track and its notes. `lines` holds each key's `{ cue, language, source }`. */
export function saveTrack(track, { audio, duration, lines }) {
  const notes = { hash: track.hash, audioSha256: sha256(audio), duration, lines };
  writeWhole(track.audioFile, audio);
  // Each line's notes go on one row, which keeps diffs short.
  writeWhole(track.notesFile, toJsonText(notes).replace(/\n {6,}|\n {4}(?=\})/g, ' '));
}

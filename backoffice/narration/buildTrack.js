import fs from 'node:fs';
import { ContentError } from '../content/faults.js';
import { decodeAudio, encodeTrack } from './ffmpeg.js';
import { joinTakes, trimTake } from './samples.js';
import { saveTrack } from './tracks.js';

async function takeLine({ recording, language, spoken }, voices, openVoices) {
  if (recording) return decodeAudio(fs.readFileSync(recording.file));
  if (!voices[language]) {
    throw new ContentError('There is no French voice. Set NUKU_PICO_DIR or NUKU_VOICE_FR.');
  }
  openVoices[language] ??= voices[language].open();
  return openVoices[language].speak(spoken);
}

/** Speaks, joins, encodes and saves a planned track. Gives the fault that stopped it, or null. */
export async function buildTrack(track, voices) {
  const openVoices = {};
  const takes = [];
  try {
    for (const line of track.lines) takes.push(trimTake(await takeLine(line, voices, openVoices)));
  } catch (error) {
    if (!(error instanceof ContentError)) throw error;
    const { key, at, language } = track.lines[takes.length];
    return track.unit.faultAt(at, `Could not narrate ${key} in ${language}. ${error.message}`);
  } finally {
    Object.values(openVoices).forEach((voice) => voice.close());
  }

  const { samples, cues, duration } = joinTakes(takes);
  const lines = track.lines.map(({ key, language, recording }, index) => [
    key,
    { cue: cues[index], language, source: recording ? 'recording' : voices[language].id },
  ]);
  const audio = await encodeTrack(samples);
  saveTrack(track, { audio, duration, lines: Object.fromEntries(lines) });
  return null;
}

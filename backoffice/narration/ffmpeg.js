import fs from 'node:fs/promises';
import path from 'node:path';
import { inTempFolder } from '../content/files.js';
import { runProgram } from './runProgram.js';
import { AAC_ENCODING, SOUND } from './sound.js';

const RAW = `-f f32le -ar ${SOUND.sampleRate} -ac 1`;
const INPUT = '-protocol_whitelist pipe -i pipe:0';
const BIT_EXACT = '-map_metadata -1 -fflags +bitexact -flags:a +bitexact';

const ffmpeg = (options, input, target = 'pipe:1') =>
  runProgram('ffmpeg', ['-hide_banner', '-nostats', ...options.split(' '), target], input);

const toBytes = (samples) => Buffer.from(samples.buffer, samples.byteOffset, samples.byteLength);

/** Audio in any format that ffmpeg reads, as mono samples. It stops reading at `maxSeconds`. */
export async function decodeAudio(audio, maxSeconds = 3600) {
  const { output } = await ffmpeg(`${INPUT} -t ${maxSeconds} -rematrix_maxval 1 ${RAW}`, audio);
  return new Float32Array(new Uint8Array(output).buffer);
}

/** Filters a track for a small speaker, measures it, brings it to loudness and encodes it. */
export async function encodeTrack(samples) {
  const { output: filtered, log } = await ffmpeg(
    `${RAW} ${INPUT} -filter_complex ${SOUND.speakerFilter},asplit[out][meter];` +
      `[meter]ebur128=framelog=verbose,anullsink -map [out] ${RAW}`,
    toBytes(samples),
  );
  const measured = Number([...log.matchAll(/I:\s+(-?[\d.]+) LUFS/g)].at(-1)[1]);
  const level = `volume=${(SOUND.loudness - measured).toFixed(1)}dB,${SOUND.limiter}`;
  const options = `${RAW} ${INPUT} -af ${level} ${SOUND.opus} ${BIT_EXACT} -f ogg`;
  return (await ffmpeg(options, filtered)).output;
}

/** A speaker's take as it is kept: twice a track's bit rate, since it is encoded once more. */
export async function encodeTake(samples) {
  const options = `${RAW} ${INPUT} -c:a libopus -b:a 24k -vbr constrained ${BIT_EXACT} -f ogg`;
  return (await ffmpeg(options, toBytes(samples))).output;
}

// An MP4's index is written last, so it cannot go down a pipe.
export const convertToAac = (opus) =>
  inTempFolder(async (directory) => {
    const file = path.join(directory, 'track.m4a');
    await ffmpeg(`${INPUT} ${AAC_ENCODING} ${BIT_EXACT}`, opus, file);
    return fs.readFile(file);
  });

import fs from 'node:fs/promises';
import path from 'node:path';
import { inTempFolder } from '../content/files.js';
import { decodeAudio } from '../narration/ffmpeg.js';
import { runProgram } from '../narration/runProgram.js';
import { AAC_ENCODING, SOUND } from '../narration/sound.js';
import { renderPicture } from '../pictures/renderPicture.js';
import { drawShot, SIDE } from './drawShot.js';
import { FRAME_RATE } from './planVideo.js';

const OPTIONS = [
  '-hide_banner -nostats -f concat -i shots.txt',
  `-f f32le -ar ${SOUND.sampleRate} -ac 1 -i pipe:0`,
  `-vf fps=${FRAME_RATE},format=yuv420p -colorspace smpte170m`,
  // One thread, because x264's output depends on their number.
  '-c:v libx264 -profile:v baseline -level 3.0 -tune stillimage -crf 26 -threads 1',
  // Key frames are nearly all of the picture's bytes.
  `-g ${20 * FRAME_RATE}`,
  AAC_ENCODING,
  '-map_metadata -1 -fflags +bitexact -flags +bitexact',
].join(' ');

/** The sentences of the shots, cut from the lesson's track and laid where each shot starts. */
export function cutSound(track, { shots, duration }) {
  const sampleAt = (seconds) => Math.round(seconds * SOUND.sampleRate);
  const sound = new Float32Array(sampleAt(duration));
  let frame = 0;
  for (const { cue, delay, frames } of shots) {
    sound.set(track.subarray(...cue.map(sampleAt)), sampleAt((frame + delay) / FRAME_RATE));
    frame += frames;
  }
  return sound;
}

async function writeShots(contentDir, plan, directory) {
  const pictures = {};
  const entries = [];
  for (const [index, shot] of plan.shots.entries()) {
    const { picture, frames } = shot;
    pictures[picture] ??= await renderPicture(contentDir, picture, { width: SIDE, format: 'png' });
    const png = await drawShot(plan, shot, pictures[picture]);
    await fs.writeFile(path.join(directory, `${index}.png`), png);
    entries.push(`file ${index}.png\nduration ${frames / FRAME_RATE}\n`);
  }
  // ffmpeg ignores the last entry's duration, so that entry is given twice.
  await fs.writeFile(path.join(directory, 'shots.txt'), [...entries, entries.at(-1)].join(''));
}

/** Encodes the plan of planVideo.js as an MP4 that any Android phone plays. */
export async function encodeVideo(contentDir, { plan, audioFile }) {
  const { duration, isSynthetic, isUnreviewed } = plan;
  const bytes = await inTempFolder(async (directory) => {
    await writeShots(contentDir, plan, directory);
    const sound = cutSound(await decodeAudio(await fs.readFile(audioFile)), plan);
    const args = `${OPTIONS} -t ${duration} video.mp4`.split(' ');
    await runProgram('ffmpeg', args, Buffer.from(sound.buffer), { cwd: directory });
    return fs.readFile(path.join(directory, 'video.mp4'));
  });
  return { bytes, length: { duration }, labels: { isSynthetic, isUnreviewed } };
}

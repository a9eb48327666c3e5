// A stand-in voice command: text in, WAV out. Each text has its own tone, and no letters is silence.
import { createHash } from 'node:crypto';
import { text } from 'node:stream/consumers';
import { toneSeconds, toneWav } from './tones.js';

const spoken = (await text(process.stdin)).trim();
process.stdout.write(
  toneWav({
    seconds: toneSeconds(spoken),
    frequency: 400 + createHash('md5').update(spoken).digest()[0],
    level: /\p{L}/u.test(spoken) ? 0.3 : 0,
  }),
);

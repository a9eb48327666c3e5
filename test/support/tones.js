import { Buffer } from 'node:buffer';

const RATE = 22050;

/** A WAV of one tone with a little silence round it. A `level` over 1 clips. */
export function toneWav({ seconds = 0.5, frequency = 440, level = 0.3, padSeconds = 0.3 } = {}) {
  const [pad, count] = [padSeconds, seconds].map((time) => Math.round(time * RATE));
  const samples = new Int16Array(count + 2 * pad);
  for (let i = 0; i < count; i += 1) {
    const value = level * Math.sin((2 * Math.PI * frequency * i) / RATE);
    samples[pad + i] = 32767 * Math.max(-1, Math.min(1, value));
  }
  const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  return Buffer.concat([
    Buffer.from('RIFF'),
    words(36 + samples.byteLength),
    Buffer.from('WAVEfmt '),
    // 16 bytes of format: PCM in one channel, two rates, and 16-bit samples of 2 bytes.
    words(16, 0x0001_0001, RATE, RATE * 2, 0x0010_0002),
    Buffer.from('data'),
    words(samples.byteLength),
    Buffer.from(samples.buffer),
  ]);
}

/** How long the stand-in voice takes over a text. */
export const toneSeconds = (text) => 0.3 + text.length / 100;

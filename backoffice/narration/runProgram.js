import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer, text } from 'node:stream/consumers';
import { ContentError } from '../content/faults.js';

/** Runs a program with `input` on its standard input, and gives `{ output: Buffer, log }`. */
export async function runProgram(program, args, input, options) {
  const child = spawn(program, args, options);
  // A program that stops early breaks the pipe. Its exit status tells why.
  child.stdin.on('error', () => {}).end(input);
  const [[status, signal], output, log] = await Promise.all([
    once(child, 'close'),
    buffer(child.stdout),
    text(child.stderr),
  ]).catch((error) => {
    throw new ContentError(`Could not run ${program} (${error.code}). Is it installed?`);
  });
  if (status !== 0) {
    const lastLines = log.trim().split('\n').slice(-3).join(' ');
    throw new ContentError(`"${program}" failed (${signal ?? status}). ${lastLines}`.trim());
  }
  return { output, log };
}

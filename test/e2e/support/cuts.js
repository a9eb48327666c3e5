import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { PACKS_DIR } from './folders.js';

/**
 * A handler that drops the connection half-way through `count` tracks, and counts every file byte.
 * It first awaits `whenReceived(fileName, byteCount)`, because a browser throws away what it has not
 * yet handed to the page when a connection breaks.
 */
export function createCuts(count, whenReceived = () => setTimeout(700)) {
  const cuts = {
    left: count,
    sentBytes: 0,
    handle(request, response, next) {
      if (!request.path.startsWith('/packFiles/')) return next();
      const bytes = readFileSync(path.join(PACKS_DIR, path.basename(request.path)));
      const offset = Number(/\d+/.exec(request.headers.range)[0]);
      if (cuts.left === 0 || offset > 0 || !request.path.endsWith('.ogg')) {
        cuts.sentBytes += bytes.length - offset;
        return next();
      }
      const half = bytes.subarray(0, bytes.length / 2);
      cuts.left -= 1;
      cuts.sentBytes += half.length;
      response
        .writeHead(200, { 'Content-Length': bytes.length, 'Access-Control-Allow-Origin': '*' })
        .write(half);
      whenReceived(path.basename(request.path), half.length).finally(() => response.destroy());
    },
  };
  return cuts;
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { buildPacks } from '../backoffice/packs/buildPacks.js';
import { findMissingTools, startEmulators } from './emulators.js';
import { seedForum } from './forum/seedForum.js';
import { createPackRouter, serve } from './packServer.js';
import { APP_PORT, PACKS_PORT } from './ports.js';

const { values: options } = parseArgs({
  options: { lan: { type: 'boolean' }, aac: { type: 'boolean' } },
});
const host = options.lan ? '0.0.0.0' : '127.0.0.1';
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;

const stops = [];
let isStopping = false;

async function stopAll(exitCode) {
  if (isStopping) return;
  isStopping = true;
  await Promise.all(stops.map((stop) => stop()));
  process.exit(exitCode);
}

async function servePacks() {
  const folders = { contentDir: path.resolve('content'), outDir: path.resolve('.cache/dev/packs') };
  console.log('Building the packs…');
  for (const audioFormat of options.aac ? ['opus', 'aac'] : ['opus']) {
    await buildPacks({ ...folders, audioFormat, warn: console.warn });
  }
  await serve(createPackRouter(folders.outDir), { port: PACKS_PORT, host });
}

async function startExpo() {
  const cli = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  const expo = spawn(process.execPath, [cli, 'start', 'dev', '--port', APP_PORT], {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_DEV_HOST: lanAddress,
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      // One bundle, so that every screen still opens when the browser is taken offline.
      EXPO_NO_METRO_LAZY: '1',
    },
  });
  const exited = once(expo, 'exit');
  exited.then(([code]) => stopAll(code ?? 0));
  stops.push(() => {
    expo.kill('SIGINT');
    return exited;
  });
  while (!(await fetch(`http://localhost:${APP_PORT}/status`).catch(() => null))) await wait(200);
}

async function startForum() {
  const missing = findMissingTools();
  if (missing.length) return `Not found: ${missing.join(' and ')}. Everything works but the forum.`;
  console.log('Starting the Firebase emulators…');
  const emulators = startEmulators({ host });
  stops.push(emulators.stop);
  await emulators.ready;
  return seedForum();
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAll(0));

await servePacks();
const [forumNews] = await Promise.all([
  startForum().catch((error) => `Everything works but the forum: ${error.message}`),
  startExpo(),
]);
if (!isStopping) {
  console.log(`\nNuku is ready: open http://localhost:${APP_PORT}`);
  if (options.lan)
    console.log(`On a phone on this network, open exp://${lanAddress}:${APP_PORT} in Expo Go.`);
  console.log(`${forumNews}\nCtrl-C stops everything.`);
}

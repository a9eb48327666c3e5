import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as wait } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { buildPacks } from '../backoffice/packs/buildPacks.js';
import { expectEmulatorsCanStart, startEmulators } from './emulators.js';
import { seedForum } from './forum/seedForum.js';
import { expectFreePorts } from './freePorts.js';
import { createPackRouter, serve } from './packServer.js';
import { APP_PORT, PACKS_PORT } from './ports.js';

const USAGE = 'Usage: npm run dev -- [--lan] [--aac]';

const stops = [];
let isStopping = false;

async function stopAll(exitCode) {
  if (isStopping) return;
  isStopping = true;
  await Promise.all(stops.map((stop) => stop()));
  process.exit(exitCode);
}

function readOptions() {
  try {
    const { values } = parseArgs({
      options: { lan: { type: 'boolean' }, aac: { type: 'boolean' } },
    });
    return { ...values, host: values.lan ? '0.0.0.0' : '127.0.0.1' };
  } catch {
    throw new Error(USAGE);
  }
}

/** The address at which phones reach this computer, and how to open the app there. */
function findLan() {
  const addresses = Object.values(networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  const address = process.env.EXPO_PUBLIC_DEV_HOST || addresses[0];
  if (!address) throw new Error('--lan needs a network, and this computer is on none.');
  const others = addresses.filter((other) => other !== address).join(' or ');
  const news = [`On a phone on this network, open exp://${address}:${APP_PORT} in Expo Go.`];
  if (others) news.push(`If it cannot connect, set EXPO_PUBLIC_DEV_HOST to ${others}.`);
  return { address, news: news.join('\n') };
}

function refuseAac({ query }, response, next) {
  if (query.audio !== 'aac') return next();
  console.warn('An iPhone asked for its packs. Start again with --aac.');
  response.sendStatus(404);
}

async function servePacks({ host, aac }) {
  const outDir = path.resolve('.cache/dev/packs');
  console.log('Building the packs…');
  for (const audioFormat of aac ? ['opus', 'aac'] : ['opus']) {
    await buildPacks({ outDir, audioFormat });
  }
  const router = createPackRouter(outDir);
  await serve(aac ? router : [refuseAac, router], { port: PACKS_PORT, host });
}

async function startExpo(lan) {
  const cli = fileURLToPath(import.meta.resolve('expo/bin/cli'));
  const args = [cli, 'start', 'dev', '--port', APP_PORT, lan ? '--lan' : '--localhost'];
  const expo = spawn(process.execPath, args, {
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      ...process.env,
      EXPO_PUBLIC_DEV_HOST: lan?.address,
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
  while (!(await fetch(`http://127.0.0.1:${APP_PORT}/status`).catch(() => null))) await wait(200);
}

async function startForum({ host }) {
  await expectEmulatorsCanStart();
  console.log('Starting the Firebase emulators…');
  const emulators = startEmulators({ host });
  stops.push(emulators.stop);
  await emulators.ready;
  return seedForum();
}

async function start() {
  const options = readOptions();
  const lan = options.lan && findLan();
  await expectFreePorts([APP_PORT, PACKS_PORT]);
  await servePacks(options);
  const [forumNews] = await Promise.all([
    startForum(options).catch((error) => `Everything works but the forum. ${error.message}`),
    startExpo(lan),
  ]);
  if (isStopping) return;
  console.log(`\nNuku is ready: open http://localhost:${APP_PORT}`);
  if (lan) console.log(lan.news);
  console.log(`${forumNews}\nCtrl-C stops everything.`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAll(0));

await start().catch((error) => {
  console.error(error.message);
  return stopAll(1);
});

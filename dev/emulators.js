import { spawn, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { EMULATOR_PORTS, PROJECT_ID } from './forum/emulatorSettings.js';
import { expectFreePorts } from './freePorts.js';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const LOOPBACK = '127.0.0.1';

const TOOLS = {
  java: 'Java',
  firebase: 'the Firebase CLI (npm install --global firebase-tools@14)',
};

const CLI_ENV = {
  METADATA_SERVER_DETECTION: 'none',
  // Stops the CLI checking for updates.
  CI: 'true',
  // In seconds. The default of 10 is too short for a busy machine.
  FUNCTIONS_DISCOVERY_TIMEOUT: '120',
};

/** Rejects with what to install or to stop, if the emulators could not start. */
export async function expectEmulatorsCanStart() {
  const missing = Object.entries(TOOLS)
    .filter(([command]) => spawnSync('which', [command]).status !== 0)
    .map(([, name]) => name);
  if (missing.length) throw new Error(`Install ${missing.join(' and ')}.`);
  await expectFreePorts(Object.values(EMULATOR_PORTS));
}

/** The CLI writes its logs where it runs, so it runs in a folder of its own. */
function prepareFolder(host) {
  const folder = mkdtempSync(path.join(tmpdir(), 'nuku-emulators-'));
  const config = JSON.parse(readFileSync(path.join(ROOT, 'firebase.json'), 'utf8'));
  const emulators = {
    auth: { host, port: EMULATOR_PORTS.auth },
    functions: { host, port: EMULATOR_PORTS.functions },
    // Phones never reach Firestore directly.
    firestore: { host: LOOPBACK, port: EMULATOR_PORTS.firestore },
    ui: { enabled: false },
  };
  writeFileSync(path.join(folder, 'firebase.json'), JSON.stringify({ ...config, emulators }));
  symlinkSync(path.join(ROOT, 'backend'), path.join(folder, 'backend'));
  return folder;
}

/** Starts Auth, Firestore and Functions, empty. If they fail, `ready` rejects with their output. */
export function startEmulators({ host = LOOPBACK } = {}) {
  const folder = prepareFolder(host);
  const only = Object.keys(EMULATOR_PORTS).join();
  // Detached, because a second signal, as from Ctrl-C, makes the CLI quit and leave Java running.
  const cli = spawn('firebase', ['emulators:start', '--only', only, '--project', PROJECT_ID], {
    cwd: folder,
    env: { ...process.env, ...CLI_ENV },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const closed = new Promise((resolve) => cli.on('close', resolve));
  const interrupt = () => cli.killed || cli.kill('SIGINT');
  process.once('exit', interrupt);

  const ready = new Promise((resolve, reject) => {
    let output = '';
    const fail = () => reject(new Error(`The Firebase emulators did not start.\n${output}`));
    function read(chunk) {
      output = (output + chunk).slice(-8000);
      if (output.includes('Failed to load function definition')) fail();
      else if (output.includes('All emulators ready')) resolve();
    }
    cli.stdout.on('data', read);
    cli.stderr.on('data', read);
    cli.on('error', reject);
    closed.then(fail);
  });

  async function stop() {
    ready.catch(() => {});
    process.off('exit', interrupt);
    interrupt();
    await closed;
    rmSync(folder, { recursive: true, force: true });
  }

  return { ready, stop };
}

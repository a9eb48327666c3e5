import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { expectEmulatorsCanStart, startEmulators } from '../../dev/emulators.js';
import { EMULATOR_ENV } from '../../dev/forum/emulatorSettings.js';

const [command, ...args] = process.argv.slice(2);
const isNested = Object.entries(EMULATOR_ENV).every(([name, value]) => process.env[name] === value);
let emulators;
let child;

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => (child ? child.kill(signal) : emulators?.stop()));
}

try {
  if (!command) throw new Error('Usage: node test/support/withEmulators.js COMMAND [ARGS...]');
  if (!isNested) {
    await expectEmulatorsCanStart();
    emulators = startEmulators();
    await emulators.ready;
  }
  child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, ...EMULATOR_ENV } });
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  await emulators?.stop();
}

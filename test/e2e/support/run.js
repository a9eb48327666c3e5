import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { buildForBrowser } from './build.js';

// Usage: npm run test:e2e -- [NAME...] [Playwright's options]
const NEEDS_EMULATORS = /^(forum|screens)/;

const args = process.argv.slice(2);
const firstOption = args.findIndex((arg) => arg.startsWith('-'));
const names = firstOption < 0 ? args : args.slice(0, firstOption);
const specs = readdirSync('test/e2e').filter(
  (file) =>
    file.endsWith('.spec.js') &&
    (!names.length || names.some((name) => `test/e2e/${file}`.includes(name))),
);
if (!specs.length) throw new Error(`No spec in test/e2e is named ${names.join(' or ')}.`);

await buildForBrowser();
const [command, ...rest] = [
  ...(specs.some((spec) => NEEDS_EMULATORS.test(spec))
    ? ['node', 'test/support/withEmulators.js']
    : []),
  ...[
    'npx',
    'playwright',
    'test',
    ...specs.map((spec) => `e2e/${spec}`),
    ...args.slice(names.length),
  ],
];
process.exitCode = spawnSync(command, rest, { stdio: 'inherit' }).status ?? 1;

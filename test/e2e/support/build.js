import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { buildPacks } from '../../../backoffice/packs/buildPacks.js';
import { PACKS_DIR, WEB_DIR } from './folders.js';

/** Runs `expo export` on a project folder. */
export function exportApp(project, outDir, flags, env) {
  execFileSync('npx', ['expo', 'export', ...flags, '--output-dir', outDir, project], {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Builds what browser tests and benchmarks run: the dev entry's web export, and the packs. */
export async function buildForBrowser() {
  exportApp('dev', WEB_DIR, ['--platform', 'web', '--source-maps']);
  await buildPacks({ contentDir: path.resolve('content'), outDir: PACKS_DIR, warn: () => {} });
}

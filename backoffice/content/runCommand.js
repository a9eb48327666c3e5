import fs from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ContentError } from './faults.js';
import { CONTENT_DIR, PROJECT_DIR } from './project.js';

const COMMON = { content: { type: 'string', default: CONTENT_DIR }, help: { type: 'boolean' } };

/**
 * Parses a content command's arguments and runs it. `appDir` is the app whose generated files
 * follow this content: the one named by `--app`, else this project for its own content, else null.
 */
export async function runCommand({ usage, options, allowPositionals = false }, run) {
  try {
    const { values, positionals } = parseArgs({ options: { ...COMMON, ...options }, allowPositionals });
    if (values.help) return console.log(`Usage: ${usage}`);
    const contentDir = path.resolve(values.content);
    if (!fs.existsSync(contentDir)) throw new ContentError(`There is no folder ${contentDir}.`);
    const ownApp = contentDir === CONTENT_DIR ? PROJECT_DIR : null;
    const appDir = values.app ? path.resolve(values.app) : ownApp;
    await run({ ...values, contentDir, appDir, positionals });
  } catch (error) {
    const isUsage = String(error.code).startsWith('ERR_PARSE_ARGS');
    if (!isUsage && !(error instanceof ContentError)) throw error;
    console.error(isUsage ? `${error.message}\nUsage: ${usage}` : error.message);
    process.exitCode = 1;
  }
}

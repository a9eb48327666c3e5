import path from 'node:path';

export const WEB_DIR = path.resolve('dev/.cache/web');
export const PACKS_DIR = path.resolve('.cache/e2e/packs');
export const SHOTS_DIR = path.resolve('.cache/e2e/shots');

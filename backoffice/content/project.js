import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIR = path.resolve(fileURLToPath(import.meta.url), '../../..');
export const CONTENT_DIR = path.join(PROJECT_DIR, 'content');
export const CACHE_DIR = path.join(PROJECT_DIR, '.cache/packs');

export const TOPICS = ['rice', 'cocoa', 'market_gardening'];
export const TRANSLATED_LANGUAGES = ['ee', 'kbp'];
export const LANGUAGES = ['fr', ...TRANSLATED_LANGUAGES];

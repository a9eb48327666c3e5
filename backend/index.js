import { onRequest } from 'firebase-functions/https';
import { FUNCTION_OPTIONS, PACKS } from './config/settings.js';
import { createPackFiles, createPackList } from './routes/packRoutes.js';
import { photoRoutes } from './routes/photoRoutes.js';

export * from './routes/forumRoutes.js';

// A slow line needs far more than the default minute for a file.
const DOWNLOAD_OPTIONS = { ...FUNCTION_OPTIONS, timeoutSeconds: 900 };

export const listPacks = onRequest(FUNCTION_OPTIONS, createPackList(PACKS));
export const packFiles = onRequest(DOWNLOAD_OPTIONS, createPackFiles(PACKS));
export const forumPhoto = onRequest({ ...DOWNLOAD_OPTIONS, memory: '512MiB' }, photoRoutes);

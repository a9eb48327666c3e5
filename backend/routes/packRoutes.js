import { readFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';

const INDEX_FILES = new Map([
  ['opus', 'index.json'],
  ['aac', 'index.aac.json'],
]);

// Packs are public: they need no sign-in and hold nothing of any user's.
const createPublicApp = () =>
  express()
    .disable('x-powered-by')
    .use((request, response, next) => {
      response.set('Access-Control-Allow-Origin', '*');
      next();
    });

/** The pack list in the audio format that the phone plays. `filesUrl` is a CDN's, if there is one. */
export const createPackList = ({ directory, filesUrl }) =>
  createPublicApp().get('/', async (request, response) => {
    const indexFile = INDEX_FILES.get(request.query.audio ?? 'opus');
    if (!indexFile) return response.status(400).json({ error: 'audio must be opus or aac' });
    const { packs } = JSON.parse(await readFile(path.join(directory, indexFile), 'utf8'));
    response.set('Cache-Control', 'no-cache').json({ packs, filesUrl: filesUrl || 'packFiles/' });
  });

/** Files named by their checksum. `no-transform` stops a proxy compressing them, which breaks Range. */
export const createPackFiles = ({ directory }) =>
  createPublicApp()
    .get(
      /^\/[0-9a-f]{64}\.\w+$/,
      express.static(directory, {
        setHeaders: (response) =>
          response.setHeader('Cache-Control', 'public, max-age=31536000, immutable, no-transform'),
      }),
    )
    .use((request, response) => response.sendStatus(404));

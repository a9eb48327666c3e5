import { once } from 'node:events';
import express from 'express';
import { createPackFiles, createPackList } from '../backend/routes/packRoutes.js';

/** The backend's own pack handlers, at the addresses that their functions have. */
export const createPackRouter = (directory) =>
  express
    .Router()
    .use('/listPacks', createPackList({ directory }))
    .use('/packFiles', createPackFiles({ directory }));

export async function serve(handlers, { port = 0, host = '127.0.0.1' } = {}) {
  const server = express().use(handlers).listen(port, host);
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

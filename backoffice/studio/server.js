import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { colors } from '../../src/constants/colors.js';
import { ContentError } from '../content/faults.js';
import { PROJECT_DIR } from '../content/project.js';
import { answerError, Refusal } from './refusals.js';
import { createRoutes } from './routes.js';

const ADDRESS = '127.0.0.1';

/** The project's files that the page uses, by the address that its relative imports resolve to. */
const SHARED_FILES = {
  '/translations/letters.js': 'backoffice/translations/letters.js',
  '/translations/problems.js': 'backoffice/translations/problems.js',
  '/packs/typeset.js': 'backoffice/packs/typeset.js',
  '/src/constants/languages.js': 'src/constants/languages.js',
};

const HEADERS = {
  'Content-Security-Policy': "default-src 'self'; media-src 'self' blob:; frame-ancestors 'none'",
  'Cross-Origin-Resource-Policy': 'same-origin',
  'X-Content-Type-Options': 'nosniff',
  'Cache-Control': 'no-cache',
};

const COLOR_VARIABLES = Object.entries(colors).map(([name, value]) => `--${name}: ${value};`);

/** Any site open in the same browser can send to loopback, or point a name of its own at it. */
function refuseOtherSites(request, response, next) {
  const { host, origin } = request.headers;
  const ownHosts = [ADDRESS, 'localhost'].map(
    (name) => new URL(`http://${name}:${request.socket.localPort}`).host,
  );
  if (!ownHosts.includes(host) || (origin !== undefined && origin !== `http://${host}`)) {
    throw new Refusal(403, 'Le studio ne répond qu’à sa propre page.');
  }
  response.set(HEADERS);
  next();
}

/** Serves the studio on loopback, and gives `{ url, close() }`. Port 0 takes any free port. */
export async function startStudio({ contentDir, appDir = PROJECT_DIR, port = 0 }) {
  const app = express().disable('x-powered-by').use(refuseOtherSites);
  for (const [address, file] of Object.entries(SHARED_FILES)) {
    app.get(address, (request, response) => response.sendFile(file, { root: PROJECT_DIR }));
  }
  const server = app
    .get('/colors.css', (request, response) =>
      response.type('css').send(`:root { ${COLOR_VARIABLES.join(' ')} }`),
    )
    .use('/api', createRoutes({ contentDir, appDir }))
    .use('/fonts', express.static(path.join(PROJECT_DIR, 'assets/fonts')))
    .use(express.static(path.join(PROJECT_DIR, 'backoffice/studio/page')))
    .use(answerError)
    .listen(port, ADDRESS);
  await once(server, 'listening').catch((error) => {
    throw new ContentError(`Could not use port ${port} (${error.code}). Give another with --port.`);
  });
  const bound = server.address();
  return {
    url: `http://${bound.address}:${bound.port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}

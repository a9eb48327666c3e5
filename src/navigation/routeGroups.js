import { farmRoutes } from './routes/farmRoutes.js';
import { forumRoutes } from './routes/forumRoutes.js';
import { gameRoutes } from './routes/gameRoutes.js';
import { homeRoutes } from './routes/homeRoutes.js';
import { learnerRoutes, learnRoutes } from './routes/learnRoutes.js';
import { libraryRoutes } from './routes/libraryRoutes.js';
import { settingsRoutes } from './routes/settingsRoutes.js';

/**
 * Each route's group: { area, slices, titles }. The area exports `<Route>Screen`, the slices are
 * opened first, and a title is a text key, or null for a screen with its own banner.
 */
export const ROUTE_GROUPS = Object.fromEntries(
  [
    homeRoutes,
    learnRoutes,
    learnerRoutes,
    gameRoutes,
    farmRoutes,
    forumRoutes,
    libraryRoutes,
    settingsRoutes,
  ]
    .flat()
    .flatMap((group) => Object.keys(group.titles).map((name) => [name, group])),
);

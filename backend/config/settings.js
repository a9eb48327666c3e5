import { fileURLToPath } from 'node:url';
import { REGION } from '../shared/region.js';

/** Bounds the bill: each instance serves 80 requests at a time. */
export const FUNCTION_OPTIONS = { region: REGION, maxInstances: 10 };

export const PACKS = {
  directory: fileURLToPath(new URL('../packs', import.meta.url)),
  filesUrl: process.env.PACK_FILES_URL,
};

export const TOPICS_PER_PAGE = 20;
export const POSTS_PER_PAGE = 30;

/** How many topics that hold its longest word a search of several words looks at in one call. */
export const SEARCH_WINDOW = 60;

export const REPORTS_TO_HIDE = 3;

/** Calls that one account may make in a clock hour. */
export const HOURLY_CALLS = {
  joinForum: 60,
  getMember: 120,
  listTopics: 600,
  getTopic: 600,
  createTopic: 30,
  createPost: 200,
  reportPost: 100,
};

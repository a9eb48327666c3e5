import { farmSlice } from '../farm/farmSlice.js';
import { forumSlice } from '../forum/forumSlice.js';
import { gamesSlice } from '../games/gamesSlice.js';
import { learnersSlice } from '../learners/learnersSlice.js';
import { packsSlice } from '../packs/packsSlice.js';
import { progressSlice } from '../progress/progressSlice.js';
import { settingsSlice } from '../settings/settingsSlice.js';

/**
 * Every slice that is stored on the phone. To change a slice's shape, append an upgrade from the
 * old state to the new one: its version is one more than its number of upgrades.
 */
export const STORED_SLICES = {
  settings: { slice: settingsSlice, upgrades: [] },
  packs: { slice: packsSlice, upgrades: [] },
  learners: { slice: learnersSlice, upgrades: [] },
  progress: { slice: progressSlice, upgrades: [] },
  farm: { slice: farmSlice, upgrades: [] },
  games: { slice: gamesSlice, upgrades: [] },
  forum: { slice: forumSlice, upgrades: [] },
};

/** Read before the first screen. The others are read after it, or on first use. */
export const LAUNCH_SLICES = ['settings', 'packs', 'learners', 'progress'];

export const sliceVersion = ({ upgrades }) => upgrades.length + 1;

export function upgradeSlice(stored, state, fromVersion) {
  if (!(fromVersion >= 1 && fromVersion <= sliceVersion(stored))) {
    throw new Error(`This release cannot read version ${fromVersion} of ${stored.slice.name}.`);
  }
  return stored.upgrades.slice(fromVersion - 1).reduce((old, upgrade) => upgrade(old), state);
}

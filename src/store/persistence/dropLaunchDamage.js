import { FIRST_LEARNER, LEARNER_SYMBOLS, listOwnerIds } from '../../domain/learn/learners.js';
import { settingsChanged } from '../settings/settingsSlice.js';
import { openSoundSlices, saveChange } from './persistenceThunks.js';
import { LAUNCH_SLICES } from './storedSlices.js';

/** A nameless learner for each one who has progress or a game. */
function recoverLearners({ progress: { _persist, ...tables }, games }) {
  const owners = listOwnerIds(tables, games);
  const all = owners.map((id, at) => ({ ...FIRST_LEARNER, id, symbol: LEARNER_SYMBOLS[at] }));
  return all.length ? { all, currentId: all[0].id } : {};
}

/** Starts the damaged launch slices afresh, so that the app opens on all that is sound. */
export const dropLaunchDamage = () => async (dispatch, getState) => {
  const damaged = await dispatch(openSoundSlices(LAUNCH_SLICES));
  await dispatch(openSoundSlices(['games']));
  const replacements = Object.fromEntries(
    damaged.map((name) => [name, name === 'learners' ? recoverLearners(getState()) : {}]),
  );
  // Without its id, the automatic copy counts as a vanished database's: it is kept, and offered.
  const settings = damaged.includes('progress') ? { databaseId: null } : {};
  await dispatch(saveChange(settingsChanged(settings), replacements));
};

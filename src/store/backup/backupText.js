import { readBackup, writeBackup } from '../../domain/backup/backupFile.js';
import { BACKUP_SLICES } from '../../domain/backup/contents.js';
import { mapValues } from '../../utils/lists.js';
import { openSlices, openSoundSlices } from '../persistence/persistenceThunks.js';
import { sliceVersion, STORED_SLICES, upgradeSlice } from '../persistence/storedSlices.js';

const VERSIONS = mapValues(STORED_SLICES, sliceVersion);

/** Opens all that a restore or an erase may replace, and gives the names of the damaged slices. */
export const openForReplacing = () => openSoundSlices(Object.keys(STORED_SLICES));

/** Rejects while one of its slices is damaged, so a good copy never gives way to a partial one. */
export const composeBackup =
  () =>
  async (dispatch, getState, { clock }) => {
    await dispatch(openSlices(BACKUP_SLICES));
    return writeBackup(getState(), VERSIONS, clock.now());
  };

export const parseBackup = (text) =>
  readBackup(text, VERSIONS, (name, state, version) =>
    upgradeSlice(STORED_SLICES[name], state, version),
  );

import { readBackup, writeBackup } from '../../domain/backup/backupFile.js';
import { BACKUP_SLICES } from '../../domain/backup/contents.js';
import { mapValues } from '../../utils/lists.js';
import { openSlices } from '../persistence/persistenceThunks.js';
import { sliceVersion, STORED_SLICES, upgradeSlice } from '../persistence/storedSlices.js';

const VERSIONS = mapValues(STORED_SLICES, sliceVersion);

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

import { planDeletion, planSave } from '../../domain/farm/changes.js';
import { saveChange } from '../persistence/persistenceThunks.js';
import { recordsChanged, selectFarm } from './farmSlice.js';

const commit = (plan) => (request) => async (dispatch, getState) =>
  dispatch(saveChange(recordsChanged(plan(selectFarm(getState()), request))));

// Each resolves once the change is stored, and rejects with nothing changed if it is refused or fails.
export const saveRecord = commit(planSave);
export const deleteRecord = commit(planDeletion);

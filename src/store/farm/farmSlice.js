import { createSlice, original } from '@reduxjs/toolkit';
import { applyChanges, EMPTY_FARM } from '../../domain/farm/tables.js';
import { localDataErased } from '../persistence/persistenceThunks.js';

export const farmSlice = createSlice({
  name: 'farm',
  initialState: EMPTY_FARM,
  reducers: {
    // Immer walks every record of a result that is not frozen.
    recordsChanged: (state, { payload }) => Object.freeze(applyChanges(original(state), payload)),
  },
  extraReducers: (builder) => builder.addCase(localDataErased, () => EMPTY_FARM),
});

export const { recordsChanged } = farmSlice.actions;

export const selectFarm = (state) => state.farm;

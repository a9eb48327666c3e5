import { createSlice } from '@reduxjs/toolkit';
import { REHYDRATE } from 'redux-persist';

/** The storage answered, but a row is missing or is not JSON. Unlike a failed read, this lasts. */
export class DamageError extends Error {}

export function parseStored(text, subject) {
  try {
    return JSON.parse(text);
  } catch {
    throw new DamageError(`${subject} is not JSON.`);
  }
}

/** Which slices their last read found damaged. Such a slice stays closed until it is replaced. */
export const damageSlice = createSlice({
  name: 'damage',
  initialState: {},
  reducers: {
    readFailed(state, { payload: { name, isDamaged } }) {
      state[name] = isDamaged;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(REHYDRATE, (state, { key }) => {
      delete state[key];
    }),
});

export const { readFailed } = damageSlice.actions;

export const selectHasDamage = (state, names = Object.keys(state.damage)) =>
  names.some((name) => state.damage[name]);

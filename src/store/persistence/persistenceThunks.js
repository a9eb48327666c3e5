import { createAction } from '@reduxjs/toolkit';
import { DamageError } from './damage.js';

/** Replaces whole stored slices, given by name, in one write. */
export const slicesReplaced = createAction('persistence/slicesReplaced');

/** Each slice that holds the user's own data answers this by forgetting it. */
export const localDataErased = createAction('persistence/localDataErased');

export const selectIsOpen = (state, name) => Boolean(state[name]._persist?.rehydrated);

/** Reads the slices from storage, once. Rejects if one cannot be read; calling again retries. */
export const openSlices =
  (names) =>
  (dispatch, getState, { persistence }) =>
    Promise.all(names.map(persistence.open));

/** Like openSlices, but gives the names of the damaged slices rather than reject for them. */
export const openSoundSlices =
  (names) =>
  async (dispatch, getState, { persistence }) => {
    const passDamage = (error) => {
      if (!(error instanceof DamageError)) throw error;
    };
    await Promise.all(names.map((name) => persistence.open(name).catch(passDamage)));
    return names.filter((name) => !selectIsOpen(getState(), name));
  };

export const retrySaving =
  () =>
  (dispatch, getState, { persistence }) =>
    persistence.flush();

function undoFields(before, after, now) {
  const fields = Object.keys(before).filter((field) => now[field] === after[field]);
  return { ...now, ...Object.fromEntries(fields.map((field) => [field, before[field]])) };
}

/**
 * Dispatches a plain action and resolves once its change is stored. If the write fails the change
 * is undone and this rejects, so nothing is shown as saved that is not. `replacements` are states
 * for damaged slices, by name, that go into the same write; a field left out starts afresh.
 */
export const saveChange =
  (action, replacements) =>
  async (dispatch, getState, { persistence }) => {
    const before = getState();
    dispatch(action);
    const after = getState();
    const changed = Object.keys(after).filter(
      (name) =>
        after[name]._persist &&
        Object.keys(after[name]).some((field) => after[name][field] !== before[name][field]),
    );
    try {
      const closed = changed.find((name) => !selectIsOpen(after, name));
      if (closed) throw new Error(`Open the ${closed} slice before changing it.`);
      await persistence.flush(replacements);
    } catch (error) {
      const undone = changed.map((name) => [
        name,
        undoFields(before[name], after[name], getState()[name]),
      ]);
      dispatch(slicesReplaced(Object.fromEntries(undone)));
      throw error;
    }
  };

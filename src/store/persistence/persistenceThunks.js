import { createAction } from '@reduxjs/toolkit';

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
 * is undone and this rejects, so nothing is shown as saved that is not.
 */
export const saveChange =
  (action) =>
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
      await persistence.flush();
    } catch (error) {
      const undone = changed.map((name) => [
        name,
        undoFields(before[name], after[name], getState()[name]),
      ]);
      dispatch(slicesReplaced(Object.fromEntries(undone)));
      throw error;
    }
  };

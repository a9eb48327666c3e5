import { FLUSH, persistReducer } from 'redux-persist';
import { mapValues } from '../../utils/lists.js';
import { DamageError, damageSlice, readFailed } from './damage.js';
import { createGuardedStorage } from './guardedStorage.js';
import { selectIsOpen, slicesReplaced } from './persistenceThunks.js';
import { sliceVersion, STORED_SLICES, upgradeSlice } from './storedSlices.js';

const toStored = (state, name) => ({
  ...STORED_SLICES[name].slice.getInitialState(),
  ...state,
  _persist: { version: sliceVersion(STORED_SLICES[name]), rehydrated: true },
});

/**
 * Joins redux-persist to the guarded storage. redux-persist treats a failed or slow read as an
 * empty slice and overwrites it, so it is handed a slice only once `open` has read and upgraded it.
 */
export function createPersistence(keyValueStorage, onWriteResult) {
  const storage = createGuardedStorage(keyValueStorage, onWriteResult);
  const handOver = {};
  const openings = {};

  const reducers = mapValues(STORED_SLICES, (stored, name) =>
    persistReducer(
      {
        key: name,
        keyPrefix: '',
        version: sliceVersion(stored),
        storage,
        serialize: false,
        timeout: 0,
        getStoredState: () => new Promise((resolve) => (handOver[name] = resolve)),
      },
      (state, action) =>
        (slicesReplaced.match(action) && action.payload[name]) ||
        stored.slice.reducer(state, action),
    ),
  );

  // redux-persist writes on a timer, which Android stops in the background, and a slice at a time.
  const middleware =
    ({ getState }) =>
    (next) =>
    (action) => {
      const before = getState();
      const result = next(action);
      if (Object.keys(reducers).some((name) => getState()[name] !== before[name])) {
        next({ type: FLUSH, result: () => {} });
      }
      return result;
    };

  async function read(name, store) {
    const state = await storage.getItem(name);
    handOver[name](state && upgradeSlice(STORED_SLICES[name], state, state._persist.version));
    await new Promise((resolve) => {
      const unsubscribe = store.subscribe(() => {
        if (selectIsOpen(store.getState(), name)) resolve(unsubscribe());
      });
    });
  }

  function open(name, store) {
    openings[name] ??= read(name, store).catch((error) => {
      delete openings[name];
      store.dispatch(readFailed({ name, isDamaged: error instanceof DamageError }));
      throw error;
    });
    return openings[name];
  }

  const flush = (replacements = {}) => storage.flush(mapValues(replacements, toStored));

  return { reducers: { ...reducers, damage: damageSlice.reducer }, middleware, open, flush };
}

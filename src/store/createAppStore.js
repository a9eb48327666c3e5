import { configureStore } from '@reduxjs/toolkit';
import { persistStore } from 'redux-persist';
import { deviceSlice, writeFinished } from './device/deviceSlice.js';
import { createDownloadQueue } from './packs/downloadQueue.js';
import { downloadsSlice } from './packs/downloadsSlice.js';
import { createPersistence } from './persistence/createPersistence.js';
import { createNarrator } from './playback/narrator.js';
import { playbackChanged, playbackSlice } from './playback/playbackSlice.js';

/** Thunks get the services, and the three long-lived workers built on them, as their extra argument. */
export function createAppStore(services) {
  const persistence = createPersistence(services.storage, ({ isSaved }) => {
    if (isSaved === store.getState().device.hasUnsavedChanges)
      store.dispatch(writeFinished({ isSaved }));
  });
  const extraArgument = { ...services };
  const store = configureStore({
    reducer: {
      ...persistence.reducers,
      device: deviceSlice.reducer,
      downloads: downloadsSlice.reducer,
      playback: playbackSlice.reducer,
    },
    // Both checks walk the whole state at each action, and redux-persist's actions carry functions.
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument },
        immutableCheck: false,
        serializableCheck: false,
      }).concat(persistence.middleware),
  });
  Object.assign(extraArgument, {
    persistence: { open: (name) => persistence.open(name, store), flush: persistence.flush },
    downloadQueue: createDownloadQueue(store, services),
    narrator: createNarrator(services.audio, (playback) =>
      store.dispatch(playbackChanged(playback)),
    ),
  });
  persistStore(store);
  return store;
}

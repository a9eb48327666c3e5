import { createFileStandIns } from '../../dev/standIns/fileStandIns.js';
import { createStorageStandIn } from '../../dev/standIns/storageStandIn.js';
import { createAppStore } from '../../src/store/createAppStore.js';
import { openSlices } from '../../src/store/persistence/persistenceThunks.js';
import { STORED_SLICES } from '../../src/store/persistence/storedSlices.js';

export function createMemoryTable(rows = new Map()) {
  return {
    rows,
    get: async (keys) => keys.map((key) => rows.get(key)),
    set: async (pairs) => pairs.forEach(([key, value]) => rows.set(key, value)),
    remove: async (keys) => keys.forEach((key) => rows.delete(key)),
    keys: async () => [...rows.keys()],
  };
}

/**
 * A phone for tests of the store. Each `launch` gives a new store on the same storage and files,
 * as after a kill. `faults` are those of dev/controls.js, and `request` answers downloads.
 */
export function createTestPhone({ request, ...overrides } = {}) {
  const phone = {
    faults: {},
    now: new Date(2027, 2, 15, 9),
    database: createMemoryTable(),
    disk: createMemoryTable(),
    async launch(slices = Object.keys(STORED_SLICES)) {
      const store = createAppStore(phone.services);
      await store.dispatch(openSlices(slices));
      return store;
    },
  };
  phone.services = {
    clock: { now: () => phone.now },
    display: { watch: () => () => {}, keepOn: (shouldStayOn) => (phone.isKeptOn = shouldStayOn) },
    storage: createStorageStandIn(phone.database, phone.faults),
    ...createFileStandIns(phone.disk, phone.faults, request),
    ...overrides,
  };
  return phone;
}

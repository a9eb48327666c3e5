import { waitFor } from '../controls.js';

const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

const isTooBig = (value) =>
  value?.length * 3 > ANDROID_ROW_BYTES && new Blob([value]).size > ANDROID_ROW_BYTES;

/** AsyncStorage as on Android, where a row over 2 MB is written and then cannot be read. */
export function createStorageStandIn(table, controls) {
  async function actOutFaults() {
    const { readDelayMs } = controls;
    controls.readDelayMs = 0;
    await waitFor(readDelayMs);
    if (controls.failedReads > 0) {
      controls.failedReads -= 1;
      throw new Error('Database Error');
    }
  }

  async function multiGet(keys) {
    if (keys.some((key) => key.includes(controls.faultyKeys ?? ''))) await actOutFaults();
    const values = await table.get(keys);
    if (values.some(isTooBig)) throw new Error('Row too big to fit into CursorWindow');
    return keys.map((key, at) => [key, values[at] ?? null]);
  }

  async function multiSet(pairs) {
    if (controls.isStorageFull) throw new Error('database or disk is full');
    await table.set(pairs);
  }

  return {
    multiGet,
    multiSet,
    multiRemove: (keys) => table.remove(keys),
    getAllKeys: () => table.keys(),
    getItem: async (key) => (await multiGet([key]))[0][1],
    setItem: (key, value) => multiSet([[key, value]]),
    removeItem: (key) => table.remove([key]),
  };
}

import { mapValues } from '../../utils/lists.js';
import { parseStored } from './damage.js';
import { decodeField, encodeField, fieldKeys, ROW_PREFIX } from './rows.js';

const INDEX_KEY = 'nuku/index';
const INDEX_FORMAT = 1;

const sliceKeys = (name, fields = {}) =>
  Object.entries(fields).flatMap(([field, layout]) => fieldKeys(`${name}/${field}`, layout));

/**
 * redux-persist's storage engine, over AsyncStorage. Changed rows are written under new keys, then
 * one write of the index switches every slice to them, so a kill leaves the old state or the new.
 * A slice that has not been read is never written, unless `flush` is told to replace it.
 */
export function createGuardedStorage(storage, onWriteResult = () => {}) {
  const saved = new Map();
  const unsaved = new Map();
  let indexRead;
  let layouts = {};
  let generation = 0;
  let writing = Promise.resolve();
  let nextWrite;
  let hasFailed = false;
  let isBehind = false;
  let hasStrayRows = true;

  async function readIndex() {
    const text = await storage.getItem(INDEX_KEY);
    if (text === null) return;
    const index = parseStored(text, 'The index');
    if (index.format !== INDEX_FORMAT) throw new Error('The stored data has an unknown format.');
    ({ generation, slices: layouts } = index);
  }

  async function removeUnusedRows(replaced) {
    if (replaced.length === 0) return;
    const keys = hasStrayRows ? await storage.getAllKeys() : replaced;
    const used = new Set(
      Object.entries(layouts).flatMap(([name, fields]) => sliceKeys(name, fields)),
    );
    const unused = keys.filter((key) => key.startsWith(ROW_PREFIX) && !used.has(key));
    if (unused.length) await storage.multiRemove(unused);
    hasStrayRows = false;
  }

  async function commit(states) {
    generation += 1;
    const slices = { ...layouts };
    const rows = [];
    for (const [name, state] of states) {
      slices[name] = mapValues(state, (value, field) => {
        const before = saved.has(name) && {
          saved: saved.get(name)[field],
          layout: layouts[name]?.[field],
        };
        const encoded = encodeField({ path: `${name}/${field}`, value, generation, ...before });
        rows.push(...encoded.rows);
        return encoded.layout;
      });
    }
    isBehind = rows.length > 0;
    // A failed write of the index may have landed, so after one the index is always written.
    if (!isBehind && !hasFailed) return [];
    if (isBehind) await storage.multiSet(rows);
    await storage.setItem(INDEX_KEY, JSON.stringify({ format: INDEX_FORMAT, generation, slices }));
    const replaced = states.flatMap(([name]) => sliceKeys(name, layouts[name]));
    layouts = slices;
    return replaced;
  }

  async function writeUnsaved() {
    nextWrite = undefined;
    const states = [...unsaved];
    try {
      const replaced = await commit(states);
      for (const [name, state] of states) {
        saved.set(name, state);
        if (unsaved.get(name) === state) unsaved.delete(name);
      }
      hasFailed = false;
      return replaced;
    } catch (error) {
      hasFailed = true;
      // A replacement gets one try: it must not land later, without the change that it came with.
      for (const [name] of states) if (!saved.has(name)) unsaved.delete(name);
      throw error;
    } finally {
      onWriteResult({ isSaved: !(hasFailed && isBehind) });
    }
  }

  /**
   * Resolves once everything set so far is stored. What is set in one tick is one write.
   * `replacements` are whole states, by name, for slices that are too damaged to be read.
   */
  function flush(replacements = {}) {
    for (const [name, state] of Object.entries(replacements)) unsaved.set(name, state);
    if (!nextWrite) {
      nextWrite = writing.then(writeUnsaved);
      // Nobody waits for the old rows to go, except the next write.
      writing = nextWrite.then(removeUnusedRows).catch(() => (hasStrayRows = true));
    }
    return nextWrite;
  }

  return {
    flush,

    async getItem(name) {
      indexRead ??= readIndex().catch((error) => {
        indexRead = undefined;
        throw error;
      });
      await indexRead;
      const fields = layouts[name];
      const rows = fields && new Map(await storage.multiGet(sliceKeys(name, fields)));
      const state =
        fields &&
        mapValues(fields, (layout, field) => decodeField(`${name}/${field}`, layout, rows));
      saved.set(name, state ?? {});
      return state;
    },

    async setItem(name, state) {
      if (!saved.has(name)) throw new Error(`Refusing to write ${name}, which has not been read.`);
      // redux-persist goes on changing the object that it hands over.
      unsaved.set(name, { ...state });
      flush();
      // Failures reach the app through flush() and onWriteResult; redux-persist would only log them.
      await writing;
    },
  };
}

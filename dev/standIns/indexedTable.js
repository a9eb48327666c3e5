import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

/** A key-value table that outlives the page. Jest hands the stand-ins one in memory instead. */
export function openIndexedTable(name) {
  const store = createStore(name, 'rows');
  return {
    get: (wanted) => getMany(wanted, store),
    set: (pairs) => setMany(pairs, store),
    remove: (unwanted) => delMany(unwanted, store),
    keys: () => keys(store),
  };
}

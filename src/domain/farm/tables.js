/** Each table maps ids to records. A value that was left out is null. */
export const EMPTY_FARM = {
  plots: {},
  cycles: {},
  activities: {},
  sheep: {},
  sheepEvents: {},
  transactions: {},
};

export const TABLES = Object.keys(EMPTY_FARM);

export const put = (table, record) => ({ table, id: record.id, record });
export const drop = (table, id) => ({ table, id, record: null });

/** The farm after a list of `put` and `drop` changes. Other tables and records stay the same objects. */
export function applyChanges(farm, changes) {
  const copies = {};
  for (const { table, id, record } of changes) {
    copies[table] ??= { ...farm[table] };
    if (record) copies[table][id] = record;
    else delete copies[table][id];
  }
  return { ...farm, ...copies };
}

export const listWhere = (table, field, value) =>
  Object.values(table).filter((record) => record[field] === value);

const compare = (a, b) => Number(a > b) - Number(a < b);

export function groupBy(items, keyOf) {
  const groups = new Map();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Latest day first, then latest entered. Sorting day by day takes a fraction of the comparisons. */
export function newestFirst(records, field = 'date') {
  const days = groupBy(records, (record) => record[field]);
  return [...days.keys()]
    .sort()
    .reverse()
    .flatMap((day) =>
      days.get(day).sort((a, b) => b.createdAt - a.createdAt || compare(a.id, b.id)),
    );
}

/** Alphabetical, whatever the case, with T-2 before T-10. */
export const inNameOrder = (records, nameOf) =>
  records
    .map((record) => ({
      record,
      key: nameOf(record)
        .toLowerCase()
        .replace(/\d+/g, (digits) => digits.padStart(10, '0')),
    }))
    .sort((a, b) => compare(a.key, b.key) || compare(a.record.id, b.record.id))
    .map(({ record }) => record);

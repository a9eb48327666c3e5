import { hashText } from '../../utils/random.js';
import { isObject } from '../../utils/shapes.js';
import { DamageError, parseStored } from './damage.js';

// How a slice's fields map to storage rows. A field's layout is
// { isTable, buckets: [[generation, rowCount]] }: see docs/stored-formats.md.

export const ROW_PREFIX = 'nuku/row/';

// At most 450 kB of UTF-8. Android cannot read back a row over 2 MB.
const ROW_CHARACTERS = 150000;

const countBuckets = (size) => (size <= 200 ? 1 : size <= 3200 ? 16 : 128);

function cutIntoRows(text) {
  const rows = [];
  for (let start = 0; start < text.length;) {
    // Half of a surrogate pair does not survive the trip through UTF-8.
    const splitsPair = text.codePointAt(start + ROW_CHARACTERS - 1) > 0xffff;
    const end = start + ROW_CHARACTERS - (splitsPair ? 1 : 0);
    rows.push(text.slice(start, end));
    start = end;
  }
  return rows;
}

const bucketKeys = (path, bucket, [generation, rowCount]) =>
  Array.from(
    { length: rowCount },
    (_, row) => `${ROW_PREFIX}${path}/${bucket}/${generation}/${row}`,
  );

export const fieldKeys = (path, layout) =>
  layout.buckets.flatMap((place, bucket) => bucketKeys(path, bucket, place));

export function decodeField(path, layout, rows) {
  const buckets = layout.buckets.map((place, bucket) => {
    const texts = bucketKeys(path, bucket, place).map((key) => rows.get(key));
    if (texts.some((text) => !text)) throw new DamageError(`A row of ${path} is missing.`);
    return parseStored(texts.join(''), `A row of ${path}`);
  });
  return layout.isTable ? Object.assign({}, ...buckets) : buckets[0];
}

/** One entry per bucket: its records if any of them changed, else undefined. */
function findChangedBuckets(table, saved, layout) {
  const ids = Object.keys(table);
  const count = countBuckets(ids.length);
  const bucketOf = (id) => hashText(id) % count;
  const isSameLayout = layout?.isTable && layout.buckets.length === count;
  const buckets = Array.from({ length: count }, () => (isSameLayout ? undefined : {}));
  if (isSameLayout) {
    for (const id of ids) if (table[id] !== saved[id]) buckets[bucketOf(id)] = {};
    for (const id of Object.keys(saved)) if (table[id] === undefined) buckets[bucketOf(id)] = {};
  }
  if (buckets.some(Boolean)) {
    for (const id of ids) {
      const bucket = buckets[bucketOf(id)];
      if (bucket) bucket[id] = table[id];
    }
  }
  return buckets;
}

/** Gives the field's new layout, and the rows to add for what differs from the saved value. */
export function encodeField({ path, value, saved, layout, generation }) {
  if (layout && value === saved) return { layout, rows: [] };
  const changed = isObject(value) ? findChangedBuckets(value, saved, layout) : [value];
  const rows = [];
  const buckets = changed.map((content, bucket) => {
    if (content === undefined) return layout.buckets[bucket];
    const texts = cutIntoRows(JSON.stringify(content));
    const place = [generation, texts.length];
    rows.push(...bucketKeys(path, bucket, place).map((key, row) => [key, texts[row]]));
    return place;
  });
  return { layout: { isTable: isObject(value), buckets }, rows };
}

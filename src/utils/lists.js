export const sumBy = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

export const indexById = (items) => Object.fromEntries(items.map((item) => [item.id, item]));

export const mapValues = (object, change) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, change(value, key)]));

export const pickKeys = (object, keys) => Object.fromEntries(keys.map((key) => [key, object[key]]));

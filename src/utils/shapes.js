// Checks of stored data's shape, for places where Yup would cost more than the work itself.

export const isText = (value) => typeof value === 'string';
export const isFlag = (value) => typeof value === 'boolean';
export const isWhole = Number.isSafeInteger;
export const isNumber = Number.isFinite;

export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const oneOf = (values) => (value) => values.includes(value);
export const orNull = (isValid) => (value) => value === null || isValid(value);
export const listOf = (isValid) => (value) => Array.isArray(value) && value.every(isValid);
export const tableOf = (isValid) => (value) =>
  isObject(value) && Object.values(value).every(isValid);

/** Each check gets the field's value, then the whole object. */
export function shape(fields) {
  const checks = Object.entries(fields);
  return (value) =>
    isObject(value) && checks.every(([name, isValid]) => isValid(value[name], value));
}

import { array, boolean, lazy, number, object, string } from 'yup';

const REQUIRED = '${path} is missing or empty.';

export const optionalText = () =>
  string()
    .transform((value) => (typeof value === 'string' ? value.normalize('NFC').trim() : value))
    .typeError('${path} must be a text. Put quotes round a text that holds a colon.');

export const text = () => optionalText().required(REQUIRED);

export const name = () =>
  text().matches(/^[a-z][a-z0-9_-]*$/, '${path} takes small letters, digits and hyphens only.');

export const choice = (values) => text().lowercase().oneOf(values);

export const flag = () => boolean().default(false).typeError('${path} must be true or false.');

export const wholeNumber = () => number().integer().typeError('${path} must be a whole number.');

export const list = (item) =>
  array(item)
    .transform((value) => (value === '' ? [] : value))
    .default([])
    .typeError('${path} must be a list.');

/** Named fields. Any other is refused, so that a mistyped `safety` cannot pass unnoticed. */
export const group = (shape) =>
  object(shape)
    .typeError(`\${path} must have the fields ${Object.keys(shape).join(', ')}.`)
    .exact('Unknown field "${properties}". Check its spelling, or quote a text that has a comma.');

/** Entries under keys of the editor's choosing. */
export const entries = (entry) =>
  lazy((value) => {
    const keys = value?.constructor === Object ? Object.keys(value) : [];
    return object(Object.fromEntries(keys.map((key) => [key, entry]))).default({}).typeError(
      '${path} must be lines of the form "key: value".',
    );
  });

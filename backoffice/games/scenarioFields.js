import { number } from 'yup';
import { parseDecimal, parseFrancs } from '../../src/utils/parseNumbers.js';
import { group, list, text } from '../content/fields.js';
import { tiePunctuation } from '../packs/typeset.js';

const MAX_FRANCS = 10_000_000;

const typedNumber = (parse, wanted) =>
  number()
    .transform((value, written) =>
      typeof written === 'string' ? (parse(written).value ?? NaN) : value,
    )
    .typeError(
      ({ path, originalValue }) => `${path} is ${JSON.stringify(originalValue)}. Write ${wanted}.`,
    )
    .required('${path} is missing.');

export const whole = (min, max) =>
  typedNumber(parseFrancs, 'a whole number such as 15000').min(min).max(max);

export const francs = (min = 0) => whole(min, MAX_FRANCS);

export const decimal = (min, max, unit) =>
  typedNumber((written) => parseDecimal(written, { max, unit }), 'a number such as 0.75')
    .min(min)
    .max(max);

export const percent = (min = 0) => decimal(min, 100, '%').integer();

export const hectares = () => decimal(0.05, 100, 'ha');

/** A text that players read. */
export const words = () =>
  text()
    .transform((value) => (typeof value === 'string' ? tiePunctuation(value) : value))
    .max(200);

export const picture = () => group({ name: text(), alt: words() });

export const some = (item, min, max) => list(item).min(min).max(max);

/** A group whose fields all follow one rule. */
export const alike = (names, field) =>
  group(Object.fromEntries(names.map((name) => [name, field])));

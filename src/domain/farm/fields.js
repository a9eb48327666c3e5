import { mixed, number, string } from 'yup';
import { isDay } from '../../utils/dates.js';
import { parseDecimal, parseFrancs } from '../../utils/parseNumbers.js';
import { tidyText } from './text.js';
import { LIMITS } from './vocabulary.js';

// Yup schemas that turn what was typed into what is stored. A blank becomes null, and each
// message is the name of a problem, which the screen puts into words.

const unlessBlank = (read) => (_, typed) => (tidyText(typed ?? '') ? read(tidyText(typed)) : null);

const anyText = () =>
  string()
    .nullable()
    .transform(unlessBlank((typed) => typed));

export const text = (maxLength) => anyText().max(maxLength, 'tooLong');

export const choice = (options) => mixed().oneOf(options, 'notChosen');

export const day = () => anyText().test('day', 'notDay', (value) => !value || isDay(value));

/** A day that is already stored stays valid, so a phone whose clock fell behind can still edit. */
export const pastDay = (today, stored) =>
  day().test('past', 'future', (value) => !value || value <= today || value === stored);

const positive = (parse, limit) =>
  number()
    .nullable()
    .transform(unlessBlank((typed) => parse(typed).value ?? NaN))
    .typeError(({ originalValue }) => parse(tidyText(originalValue)).problem)
    .moreThan(0, 'notPositive')
    .max(LIMITS[limit], `tooLarge.${limit}`);

export const francs = () => positive(parseFrancs, 'amountFcfa');

export const measure = (limit, unit) =>
  positive((typed) => parseDecimal(typed, { unit, max: LIMITS[limit] }), limit);

export const required = (field, isRequired = true) =>
  isRequired ? field.required('missing') : field;

// Each parser gives { value } or { problem }. parseFloat reads '0,5' as 0 and '15.000' as 15.

const MAX_DECIMALS = 4;

const FRANC_SIGN = /\s*(f|fr|frs|francs?|xof)?\.?\s*(cfa)?$/;
const WHOLE = /^-?(\d+|[1-9]\d{0,2}([ .,'’])\d{3}(\2\d{3})*)$/;
const WITH_CENTIMES = /^-?[\d .,]*[.,]\d+$/;
const DECIMAL = /^(-?)(\d*|[1-9]\d{0,2}(?: \d{3})+)(?:[.,](\d*))?$/;
const GROUPED_BY_POINTS = /^[1-9]\d{0,2}(\.\d{3})+(\.\d{3}|,\d+)$/;
// '1.500' and '1,500' are fifteen hundred to some people, and one and a half to others.
const MAYBE_THOUSANDS = /^[1-9]\d{0,2}(\.\d{3}|,\d\d0)$/;

const tidy = (text) => text.toLowerCase().replace(/\s+/g, ' ').replace('\u2212', '-').trim();
const ungroup = (text) => Number(text.replace(/[^\d-]/g, ''));

/** Whole francs, however their thousands are grouped. */
export function parseFrancs(text) {
  const digits = tidy(text).replace(FRANC_SIGN, '');
  if (WHOLE.test(digits)) return { value: ungroup(digits) };
  return { problem: WITH_CENTIMES.test(digits) ? 'notWhole' : 'notFrancs' };
}

/** A measure with a decimal comma or point. `max` rules out readings that are too large to be meant. */
export function parseDecimal(text, { unit, max = Infinity } = {}) {
  let digits = tidy(text).replace(/ ?([.,]) ?/g, '$1');
  if (unit && digits.endsWith(unit)) digits = digits.slice(0, -unit.length).trim();
  if (MAYBE_THOUSANDS.test(digits) && ungroup(digits) <= max) return { problem: 'ambiguous' };
  if (GROUPED_BY_POINTS.test(digits)) digits = digits.replace(/\./g, ' ');

  const [, sign, whole, fraction = ''] = DECIMAL.exec(digits) ?? [];
  if (!whole && !fraction) return { problem: 'notNumber' };
  if (fraction.replace(/0+$/, '').length > MAX_DECIMALS) return { problem: 'tooPrecise' };
  return { value: Number(`${sign}0${whole.replace(/ /g, '')}.${fraction}0`) };
}

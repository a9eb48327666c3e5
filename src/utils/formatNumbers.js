// French formats in every language, written out because phones' Intl data varies.

const GROUP = '\u202f';
const BEFORE_UNIT = '\u00a0';

export function formatNumber(value, maxDecimals = 4) {
  const rounded = Number(Math.abs(value).toFixed(maxDecimals));
  const [whole, fraction] = String(rounded).split('.');
  const sign = value < 0 && rounded > 0 ? '\u2212' : '';
  return sign + whole.replace(/\B(?=(\d{3})+$)/g, GROUP) + (fraction ? `,${fraction}` : '');
}

export const formatQuantity = (value, unit, maxDecimals) =>
  formatNumber(value, maxDecimals) + BEFORE_UNIT + unit;

export const formatFrancs = (amount) => formatQuantity(amount, 'F', 0);

export const formatPercent = (percent) => formatQuantity(percent, '%', 0);

/** Rounds up, so that a download never costs more than it showed. */
export const formatMegabytes = (bytes) => formatQuantity(Math.ceil(bytes / 1e5) / 10, 'Mo', 1);

export function formatDuration(seconds) {
  const whole = Math.floor(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
}

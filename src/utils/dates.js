// A day is 'YYYY-MM-DD' in local time, so days compare and sort as strings.

const DAY_MS = 24 * 60 * 60 * 1000;
const pad = (number) => String(number).padStart(2, '0');

export const toDay = (date) =>
  `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;

/** Local noon, which no change of clocks moves to another day. */
export function fromDay(day) {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

export const isDay = (text) => /^\d{4}-\d\d-\d\d$/.test(text) && toDay(fromDay(text)) === text;

export function addDays(day, count) {
  const date = fromDay(day);
  date.setDate(date.getDate() + count);
  return toDay(date);
}

export const daysBetween = (from, to) => Math.round((fromDay(to) - fromDay(from)) / DAY_MS);

export const formatDay = (day) => day.split('-').reverse().join('/');

export function formatInstant(instant) {
  const date = new Date(instant);
  return `${formatDay(toDay(date))} ${pad(date.getHours())}:${pad(date.getMinutes())}`;
}

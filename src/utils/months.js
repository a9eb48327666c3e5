// A month is 'YYYY-MM', so months compare and sort as strings.

export const monthOf = (day) => day.slice(0, 7);

export function addMonths(month, count) {
  const [year, number] = month.split('-').map(Number);
  const index = year * 12 + number - 1 + count;
  return `${Math.floor(index / 12)}-${String((index % 12) + 1).padStart(2, '0')}`;
}

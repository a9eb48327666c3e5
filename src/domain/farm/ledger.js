import { addMonths, monthOf } from '../../utils/months.js';
import { newestFirst } from './ordering.js';

// A filter is { span, month, from, to, category }. Its span says which of the others set the period.
export const SPANS = ['all', 'month', 'year', 'dates'];

const CHART_MONTHS = { fewest: 6, most: 12 };

export const openFilter = (today) => ({
  span: 'all',
  month: monthOf(today),
  from: `${addMonths(monthOf(today), 1 - CHART_MONTHS.fewest)}-01`,
  to: today,
  category: null,
});

const PERIODS = {
  all: () => ['0000-01-01', '9999-12-31'],
  month: ({ month }) => [`${month}-01`, `${month}-31`],
  year: ({ month }) => [`${month.slice(0, 4)}-01-01`, `${month.slice(0, 4)}-12-31`],
  dates: ({ from, to }) => [from, to].sort(),
};

export function matchFilter(filter) {
  const [first, last] = PERIODS[filter.span](filter);
  return ({ date, category }) =>
    date >= first && date <= last && (!filter.category || category === filter.category);
}

export const isCounted = ({ isPlanned, date }, today) => !isPlanned || date <= today;

/** A single month is drawn beside the five before it, and a long period by its last twelve. */
function listChartMonths(filter, counted, today) {
  const days =
    filter.span === 'all' ? [counted.at(-1)?.date, counted[0]?.date] : PERIODS[filter.span](filter);
  const [first, last] = days.map((day) => monthOf(day ?? today));
  const fewest = filter.span === 'dates' ? 1 : CHART_MONTHS.fewest;
  return Array.from({ length: CHART_MONTHS.most }, (_, back) => addMonths(last, -back))
    .filter((month, back) => month >= first || back < fewest)
    .reverse();
}

function sumByMonth(transactions, months) {
  const bars = new Map(months.map((month) => [month, { month, income: 0, expense: 0 }]));
  for (const { date, kind, amountFcfa } of transactions) {
    const bar = date > months[0] && bars.get(monthOf(date));
    if (bar) bar[kind] += amountFcfa;
  }
  return [...bars.values()];
}

/** The rows, totals and monthly bars for a filter. `upcoming` is planned money, not yet counted. */
export function buildLedger(transactions, filter, today) {
  const rows = newestFirst(transactions.filter(matchFilter(filter)));
  const totals = { income: 0, expense: 0, upcoming: 0 };
  for (const row of rows) totals[isCounted(row, today) ? row.kind : 'upcoming'] += row.amountFcfa;

  const charted = (
    filter.span === 'month' ? transactions.filter(matchFilter({ ...filter, span: 'all' })) : rows
  ).filter((row) => isCounted(row, today));
  const bars = sumByMonth(charted, listChartMonths(filter, charted, today));
  return { rows, bars, ...totals, net: totals.income - totals.expense };
}

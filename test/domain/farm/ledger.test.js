import { buildLedger, openFilter } from '../../../src/domain/farm/ledger.js';
import { TODAY } from '../../support/farmBook.js';

const TRANSACTIONS = [
  ['2027-03-01', 'income', 'crop_sale', 100000],
  ['2025-12-31', 'income', 'support', 7],
  ['2027-03-15', 'expense', 'weeding', 40000, true],
  ['2027-02-28', 'expense', 'weeding', 500],
  ['2027-03-31', 'expense', 'harvest', 9000, true],
].map(([date, kind, category, amountFcfa, isPlanned], id) => ({
  id,
  date,
  kind,
  category,
  amountFcfa,
  isPlanned,
}));

const ledgerFor = (filter) => buildLedger(TRANSACTIONS, { ...openFilter(TODAY), ...filter }, TODAY);

test.each([
  [{}, [4, 2, 0, 3, 1], 59507],
  [{ span: 'month' }, [4, 2, 0], 60000],
  [{ span: 'year' }, [4, 2, 0, 3], 59500],
  [{ span: 'dates', from: '2027-03-01', to: '2027-02-28' }, [0, 3], 99500],
  [{ category: 'weeding' }, [2, 3], -40500],
  [{ span: 'month', month: '2026-05' }, [], 0],
])('the filter %j gives its rows, newest first, and their net', (filter, ids, net) => {
  const ledger = ledgerFor(filter);
  expect(ledger.rows.map(({ id }) => id)).toEqual(ids);
  expect(ledger.net).toBe(net);
});

test('a month is charted beside those before it, without money that is only planned', () => {
  const { bars, upcoming } = ledgerFor({ span: 'month' });
  expect(upcoming).toBe(9000);
  expect(bars[0].month).toBe('2026-10');
  expect(bars.slice(4)).toEqual([
    { month: '2027-02', income: 0, expense: 500 },
    { month: '2027-03', income: 100000, expense: 40000 },
  ]);
});

test('a long period is charted by its last twelve months', () => {
  const months = ledgerFor({}).bars.map(({ month }) => month);
  expect([months.length, months[0], months.at(-1)]).toEqual([12, '2026-04', '2027-03']);
});

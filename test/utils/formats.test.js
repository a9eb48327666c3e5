import fc from 'fast-check';
import { addDays, daysBetween, formatDay, isDay } from '../../src/utils/dates.js';
import {
  formatDuration,
  formatFrancs,
  formatMegabytes,
  formatQuantity,
} from '../../src/utils/formatNumbers.js';

test.each([
  [formatFrancs(100000000), '100 000 000 F'],
  [formatFrancs(-1500), '−1 500 F'],
  [formatQuantity(2.5, 'ha'), '2,5 ha'],
  [formatQuantity(0.1 + 0.2, 'kg'), '0,3 kg'],
  [formatMegabytes(9010000), '9,1 Mo'],
  [formatDuration(125.9), '2:05'],
  [formatDay('2027-03-15'), '15/03/2027'],
])('%j reads as %j', (text, expected) => expect(text.replace(/\s/g, ' ')).toBe(expected));

test('an amount keeps its digits and never breaks across lines', () =>
  fc.assert(
    fc.property(fc.nat(), (amount) => {
      expect(formatFrancs(amount).replace(/\D/g, '')).toBe(String(amount));
      expect(formatFrancs(amount)).not.toContain(' ');
    }),
  ));

test('counting days undoes adding them', () =>
  fc.assert(
    fc.property(fc.integer({ min: -5000, max: 5000 }), (count) => {
      const day = addDays('2027-03-01', count);
      expect([isDay(day), daysBetween('2027-03-01', day)]).toEqual([true, count]);
    }),
  ));

test.each(['2027-02-29', '2027-3-1', '01/03/2027', ''])('%j is not a day', (text) =>
  expect(isDay(text)).toBe(false),
);

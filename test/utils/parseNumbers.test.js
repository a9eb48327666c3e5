import fc from 'fast-check';
import { formatFrancs, formatNumber } from '../../src/utils/formatNumbers.js';
import { parseDecimal, parseFrancs } from '../../src/utils/parseNumbers.js';

test.each([
  '15000',
  '15 000',
  '15.000',
  '15,000',
  '15000 F',
  ' 15\u00a0000 f cfa ',
  '15000FCFA',
  '15 000 francs',
])('reads %j as 15,000 francs', (text) => expect(parseFrancs(text)).toEqual({ value: 15000 }));

test.each([
  ['1500,5', 'notWhole'],
  ['15.00', 'notWhole'],
  ['0.500', 'notWhole'],
  ['1.500,000', 'notWhole'],
  ['15 00', 'notFrancs'],
  ['1e3', 'notFrancs'],
  ['15k', 'notFrancs'],
  ['F', 'notFrancs'],
])('refuses the amount %j', (text, problem) => expect(parseFrancs(text)).toEqual({ problem }));

test.each([
  ['12,5', { value: 12.5 }],
  ['12, 5 Kg', { value: 12.5 }],
  ['0,25', { value: 0.25 }],
  ['0.25', { value: 0.25 }],
  [',5', { value: 0.5 }],
  ['1 200', { value: 1200 }],
  ['1.200,5', { value: 1200.5 }],
  ['1.200', { problem: 'ambiguous' }],
  ['1,200', { problem: 'ambiguous' }],
  ['0,00001', { problem: 'tooPrecise' }],
  ['12 g', { problem: 'notNumber' }],
  ['1,2,3', { problem: 'notNumber' }],
  [',', { problem: 'notNumber' }],
])('reads the weight %j', (text, outcome) =>
  expect(parseDecimal(text, { unit: 'kg' })).toEqual(outcome),
);

test('a limit settles whether a point marks thousands', () => {
  expect(parseDecimal('12.500', { max: 200 })).toEqual({ value: 12.5 });
});

test('whatever the app shows reads back as the same number', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e8 }),
      fc.constantFrom(1, 10, 1e3, 1e4),
      (whole, scale) => {
        expect(parseFrancs(formatFrancs(whole))).toEqual({ value: whole });
        expect(parseDecimal(formatNumber(whole / scale))).toEqual({ value: whole / scale });
      },
    ),
    { numRuns: 1000 },
  );
});

import { describeFields, openForm } from '../../../src/domain/farm/forms.js';
import { applyChanges, put } from '../../../src/domain/farm/tables.js';
import { parseBackup } from '../../../src/store/backup/backupText.js';
import { fillForm, openBook, openSmallFarm, TODAY } from '../../support/farmBook.js';
import { sampleBackup } from '../../support/sampleBackup.js';

const VALID = {
  plots: { name: 'Colline', areaHa: '1' },
  cycles: { parentId: 'plot', crop: 'rice' },
  activities: { parentId: 'cycle', type: 'weeding' },
  sheep: { tag: 'T-02', sex: 'M' },
  sheepEvents: { parentId: 'ewe', type: 'weighing', weightKg: '20' },
  transactions: { kind: 'income', amountFcfa: '500' },
};
const TOMORROW = '2027-03-16';
const { farm } = openSmallFarm();
const fill = (table, typed) => fillForm(farm, table, 'new', { ...VALID[table], ...typed });

test.each([
  ['plots', 'name', '  ', 'missing'],
  ['plots', 'name', 'a'.repeat(61), 'tooLong'],
  ['plots', 'areaHa', '', 'missing'],
  ['plots', 'areaHa', '0', 'notPositive'],
  ['plots', 'areaHa', '1000,1', 'tooLarge.areaHa'],
  ['cycles', 'areaHa', '1,01', 'overPlot'],
  ['cycles', 'sowingDate', TOMORROW, 'future'],
  ['cycles', 'expectedHarvestDate', '2027-03-14', 'beforeSowing'],
  ['activities', 'type', '', 'notChosen'],
  ['activities', 'date', TOMORROW, 'future'],
  ['activities', 'date', '2027-02-30', 'notDay'],
  ['activities', 'costFcfa', '-5', 'notPositive'],
  ['sheep', 'tag', ' t –01\u200b', 'tagTaken'],
  ['sheep', 'birthDate', TOMORROW, 'future'],
  ['sheepEvents', 'weightKg', '', 'missing'],
  ['sheepEvents', 'weightKg', '200,1', 'tooLarge.weightKg'],
  ['sheepEvents', 'date', '2025-05-31', 'beforeBirth'],
  ['transactions', 'amountFcfa', '1500,5', 'notWhole'],
  ['transactions', 'amountFcfa', '100 000 001', 'tooLarge.amountFcfa'],
  ['transactions', 'category', 'weeding', 'notChosen'],
  ['transactions', 'date', TOMORROW, 'future'],
])('%s refuses %s %j', (table, field, typed, problem) => {
  expect(fill(table, { [field]: typed }).problems).toEqual({ [field]: problem });
});

test.each([
  [
    'plots',
    { name: ' Kpe\u0301le\u0301  nord ', areaHa: '1000' },
    { name: 'Kpélé nord', areaHa: 1000, notes: null },
  ],
  ['cycles', { crop: 'Riz ' }, { crop: 'rice', areaHa: 1 }],
  ['cycles', { crop: 'MAÏS' }, { crop: 'maize' }],
  ['cycles', { crop: 'Fonio', expectedHarvestDate: '2027-07-01' }, { crop: 'Fonio' }],
  ['cycles', { status: 'planned', sowingDate: TOMORROW }, { sowingDate: TOMORROW }],
  ['activities', { isPlanned: true, date: TOMORROW }, { date: TOMORROW, costFcfa: null }],
  [
    'activities',
    { type: 'harvest', quantity: '300 kg', unit: 'sacs' },
    { quantity: 300, unit: 'kg' },
  ],
  ['sheepEvents', { weightKg: '200', amountFcfa: 'hidden' }, { weightKg: 200, amountFcfa: null }],
  ['transactions', { amountFcfa: '100.000.000' }, { amountFcfa: 1e8, label: '', date: TODAY }],
])('%s accepts %j', (table, typed, stored) => {
  const { problems, request } = fill(table, typed);
  expect(problems).toEqual({});
  expect(request.record).toMatchObject(stored);
});

test.each([
  ['sheepEvents', 'weightKg', '12,5', 12.5],
  ['plots', 'areaHa', '0,25', 0.25],
  ['plots', 'areaHa', '0.25', 0.25],
  ['transactions', 'amountFcfa', '15 000', 15000],
  ['transactions', 'amountFcfa', '15.000', 15000],
  ['transactions', 'amountFcfa', '15000 F', 15000],
])('%s stores %s %j as %d, and saving it again changes nothing', (table, field, typed, value) => {
  const book = openBook(farm);
  book.save(table, 'new', { ...VALID[table], [field]: typed });
  const saved = book.farm;
  expect(saved[table].new[field]).toBe(value);
  expect(book.save(table, 'new')).toEqual({});
  expect(book.farm).toEqual(saved);
});

test('a record can still be corrected on a phone whose clock has fallen behind', () => {
  expect(fillForm(farm, 'sheep', 'ewe', { today: '2015-01-01', tag: 'T-05' }).problems).toEqual({});
  expect(
    fillForm(farm, 'cycles', 'cycle', { today: '2015-01-01', crop: 'cocoa' }).problems,
  ).toEqual({});
});

test('a plot can shrink below a crop only once that crop is over', () => {
  const book = openSmallFarm();
  expect(book.save('plots', 'plot', { areaHa: '0,5' })).toEqual({ areaHa: 'underCycle' });
  book.save('cycles', 'cycle', { status: 'harvested' });
  expect(book.save('plots', 'plot', { areaHa: '0,5' })).toEqual({});
  expect(book.farm.cycles.cycle.areaHa).toBe(1);
});

test('a crop stored larger than its plot is restored, and both can still be edited', () => {
  const stored = applyChanges(farm, [put('cycles', { ...farm.cycles.cycle, areaHa: 3 })]);
  const book = openBook(parseBackup(sampleBackup({ farm: stored })).slices.farm);
  expect(book.farm).toEqual(stored);
  expect(book.save('cycles', 'cycle', { crop: 'maize' })).toEqual({});
  expect(book.save('plots', 'plot', { name: 'Nord' })).toEqual({});
  expect(book.save('cycles', 'cycle', { areaHa: '2' })).toEqual({ areaHa: 'overPlot' });
});

test('a mother is a ewe, older than her lamb and not its descendant', () => {
  const book = openSmallFarm();
  book.save('sheep', 'ram', { tag: 'B', sex: 'M' });
  book.save('sheep', 'lamb', { tag: 'A', sex: 'F', motherId: 'ewe', birthDate: '2026-06-01' });
  expect(book.save('sheep', 'lamb', { motherId: 'ram' })).toEqual({ motherId: 'notMother' });
  expect(book.save('sheep', 'ewe', { motherId: 'lamb', birthDate: '' })).toEqual({
    motherId: 'notMother',
  });
  expect(book.save('sheep', 'ewe', { sex: 'M' })).toEqual({ sex: 'hasLambs' });
  expect(book.save('sheep', 'lamb', { birthDate: '2025-01-01' })).toEqual({
    birthDate: 'beforeMother',
  });
  expect(book.save('sheep', 'ewe', { birthDate: '2026-07-01' })).toEqual({
    birthDate: 'afterEvents',
  });
});

test('a form shows only the fields that its type needs', () => {
  const form = openForm({ farm, table: 'sheepEvents', id: 'new', parentId: 'ewe', today: TODAY });
  expect(describeFields(form, { ...form.values, type: 'weighing' })).toMatchObject([
    { name: 'type', isOptional: false },
    { name: 'date', isOptional: false },
    { name: 'weightKg', isOptional: false },
    { name: 'notes', isOptional: true, maxLength: 200 },
  ]);
});

test.each(['sale', 'death'])('only notes are dated after a %s', (type) => {
  const book = openSmallFarm();
  const save = (id, typed) => book.save('sheepEvents', id, { parentId: 'ewe', ...typed });
  save('weighing', { type: 'weighing', weightKg: '20', date: '2027-03-10' });
  save('note', { type: 'other', notes: 'Boite', date: TODAY });
  const exit = { type, amountFcfa: '50000' };

  expect(save('exit', { ...exit, date: '2027-03-09' })).toEqual({ date: 'beforeEvents' });
  expect(save('exit', { ...exit, date: '2027-03-12' })).toEqual({});
  expect(save('exit', { date: '2027-03-10' })).toEqual({});
  expect(save('weighing', { date: '2027-03-11' })).toEqual({ date: 'afterExit' });
  expect(save('weighing', { weightKg: '21' })).toEqual({});
  expect(save('note', { date: '2027-03-14' })).toEqual({});
  expect(save('exit', { date: TODAY })).toEqual({});
});

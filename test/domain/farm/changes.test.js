import { describeDeletion, planDeletion, planSave } from '../../../src/domain/farm/changes.js';
import { cycleOn } from '../../../src/domain/farm/crops.js';
import { LIMITS } from '../../../src/domain/farm/vocabulary.js';
import { indexById } from '../../../src/utils/lists.js';
import { openSmallFarm } from '../../support/farmBook.js';

const WEEDING = { parentId: 'cycle', type: 'weeding', costFcfa: '15000' };
const HARVEST = { parentId: 'cycle', type: 'harvest' };
const SALE = { parentId: 'ewe', type: 'sale', amountFcfa: '60000' };

let book;
beforeEach(() => {
  book = openSmallFarm();
});

test('an expense follows its activity and its plot, and cannot be changed by itself', () => {
  book.save('activities', 'work', WEEDING);
  book.save('activities', 'work', { type: 'treatment', date: '2027-02-01', costFcfa: '9000' });
  book.save('plots', 'plot', { name: 'Rizière' });
  const [expense] = book.transactions();
  expect(book.transactions()).toMatchObject([
    {
      kind: 'expense',
      category: 'treatment',
      date: '2027-02-01',
      amountFcfa: 9000,
      label: 'Rizière',
      source: 'activity',
      sourceId: 'work',
    },
  ]);
  expect(() => planSave(book.farm, { table: 'transactions', record: expense })).toThrow('linked');
  expect(() => planDeletion(book.farm, { table: 'transactions', id: expense.id })).toThrow(
    'linked',
  );

  book.save('activities', 'work', { costFcfa: '' });
  expect(book.transactions()).toEqual([]);
});

test('harvests set the status and add up to the yield, until the last is deleted', () => {
  book.save('activities', 'later', {
    ...HARVEST,
    quantity: '900',
    isPlanned: true,
    date: '2027-05-01',
  });
  expect(book.farm.cycles.cycle).toMatchObject({ status: 'growing', yieldKg: null });
  book.save('activities', 'first', { ...HARVEST, quantity: '0,1' });
  book.save('activities', 'second', { ...HARVEST, quantity: '0,2' });
  expect(book.farm.cycles.cycle).toMatchObject({ status: 'harvested', yieldKg: 0.3 });
  book.remove('activities', 'first');
  expect(book.farm.cycles.cycle).toMatchObject({ status: 'harvested', yieldKg: 0.2 });
  book.remove('activities', 'second');
  expect(book.farm.cycles.cycle).toMatchObject({ status: 'growing', yieldKg: null });
});

test('a harvest cannot come before its sowing', () => {
  expect(book.save('activities', 'early', { ...HARVEST, date: '2027-01-09' })).toEqual({
    date: 'beforeSowing',
  });
  book.save('activities', 'harvest', { ...HARVEST, date: '2027-03-01' });
  expect(book.save('cycles', 'cycle', { sowingDate: '2027-03-02' })).toEqual({
    sowingDate: 'afterHarvest',
  });
});

test('a planned cycle is growing from its sowing date', () => {
  const cycle = { status: 'planned', sowingDate: '2027-06-01' };
  expect(cycleOn(cycle, '2027-05-31').status).toBe('planned');
  expect(cycleOn(cycle, '2027-06-01').status).toBe('growing');
});

test('editing or deleting a sale puts the status and the income right', () => {
  book.save('sheepEvents', 'exit', SALE);
  expect(book.farm.sheep.ewe.status).toBe('sold');
  expect(book.transactions()).toMatchObject([{ kind: 'income', amountFcfa: 60000 }]);
  book.save('sheepEvents', 'exit', { type: 'death' });
  expect(book.farm.sheep.ewe.status).toBe('dead');
  expect(book.transactions()).toEqual([]);
  book.remove('sheepEvents', 'exit');
  expect(book.farm.sheep.ewe.status).toBe('active');
});

test('a sold sheep takes notes and corrections, and nothing else', () => {
  book.save('sheepEvents', 'weighing', { parentId: 'ewe', type: 'weighing', weightKg: '20' });
  book.save('sheepEvents', 'exit', SALE);
  expect(book.save('sheepEvents', 'note', { parentId: 'ewe', notes: 'Payé' })).toEqual({});
  expect(book.save('sheepEvents', 'weighing', { weightKg: '21' })).toEqual({});
  expect(book.save('sheepEvents', 'weighing', { type: 'death' })).toHaveProperty('type');
  const record = { ...book.farm.sheepEvents.exit, id: 'again' };
  expect(() => planSave(book.farm, { table: 'sheepEvents', record })).toThrow('notesOnly');
});

test.each([
  ['deleting', (newTag) => book.remove('sheepEvents', 'exit', newTag)],
  ['editing', (newTag) => book.save('sheepEvents', 'exit', { type: 'birth', newTag })],
])('%s a sale asks for a new tag when the old one is in use', (name, undoSale) => {
  book.save('sheepEvents', 'jab', { parentId: 'ewe', type: 'vaccination', amountFcfa: '300' });
  book.save('sheepEvents', 'exit', SALE);
  expect(book.save('sheep', 'new', { tag: 'T-01', sex: 'M' })).toEqual({});
  expect(undoSale('')).toEqual({ newTag: 'missing' });
  expect(undoSale('t-01')).toEqual({ newTag: 'tagTaken' });
  expect(undoSale('T-02')).toEqual({});
  expect(book.farm.sheep.ewe).toMatchObject({ tag: 'T-02', status: 'active' });
  expect(book.transactions()).toMatchObject([{ label: 'T-02', amountFcfa: 300 }]);
});

test('deleting a plot takes exactly what it announced', () => {
  book.save('activities', 'work', WEEDING);
  book.save('activities', 'harvest', HARVEST);
  book.save('sheepEvents', 'exit', SALE);
  expect(describeDeletion(book.farm, 'plots', 'plot')).toEqual({
    counts: { cycles: 1, activities: 2 },
    money: { income: 0, expense: 15000 },
  });
  book.remove('plots', 'plot');
  expect([book.farm.plots, book.farm.cycles, book.farm.activities]).toEqual([{}, {}, {}]);
  expect(book.transactions()).toMatchObject([{ kind: 'income' }]);
});

test('a full book refuses new records and still takes corrections', () => {
  const transactions = indexById(
    Array.from({ length: LIMITS.records - 4 }, (_, at) => ({ id: `t${at}` })),
  );
  book.farm = { ...book.farm, transactions };
  expect(() => book.save('activities', 'work', WEEDING)).toThrow('farmFull');
  expect(book.save('activities', 'work', { ...WEEDING, costFcfa: '' })).toEqual({});
  expect(book.save('plots', 'plot', { name: 'Rizière' })).toEqual({});
});

test('a sale corrected to a vaccination books its cost under the new tag', () => {
  const book = openSmallFarm();
  book.save('sheepEvents', 'event', { parentId: 'ewe', type: 'sale', amountFcfa: '500' });
  book.save('sheep', 'other', { tag: 'T-01', sex: 'M' });
  book.save('sheepEvents', 'event', { type: 'vaccination', newTag: 'T-09' });
  expect(book.transactions()).toMatchObject([{ kind: 'expense', label: 'T-09' }]);
});

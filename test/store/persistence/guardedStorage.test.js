import fc from 'fast-check';
import { createStorageStandIn } from '../../../dev/standIns/storageStandIn.js';
import { createGuardedStorage } from '../../../src/store/persistence/guardedStorage.js';
import { createMemoryTable } from '../../support/testPhone.js';

const manyRecords = (count, label = 'x') =>
  Object.fromEntries(Array.from({ length: count }, (_, n) => [`id${n}`, { id: `id${n}`, label }]));

async function openStorage(table, faults = {}) {
  const storage = createGuardedStorage(createStorageStandIn(table, faults));
  return { storage, state: { a: await storage.getItem('a'), b: await storage.getItem('b') } };
}

function save(storage, state) {
  for (const [name, slice] of Object.entries(state)) storage.setItem(name, slice);
  return storage.flush();
}

/** A table that dies after so many single writes, as iOS's does in the middle of a batch. */
function dieAfter(table, count) {
  let left = count;
  const oneByOne = (write) => async (items) => {
    for (const item of items) {
      if (left-- <= 0) throw new Error('killed');
      await write([item]);
    }
  };
  return { ...table, set: oneByOne(table.set), remove: oneByOne(table.remove) };
}

const slice = fc.record(
  {
    records: fc
      .tuple(fc.constantFrom(0, 3, 200, 201, 450), fc.string())
      .map((args) => manyRecords(...args)),
    list: fc.array(fc.integer()),
    text: fc.option(fc.string({ unit: 'binary' })),
  },
  { noNullPrototype: true },
);
const slices = fc.record({ a: slice, b: slice }, { noNullPrototype: true });

test('a kill at any write leaves every slice old, or every slice new', () =>
  fc.assert(
    fc.asyncProperty(slices, slices, fc.nat(60), async (before, after, writes) => {
      const table = createMemoryTable();
      await save((await openStorage(table)).storage, before);
      const { storage } = await openStorage(dieAfter(table, writes));
      const isSaved = await save(storage, after).then(
        () => true,
        () => false,
      );
      expect((await openStorage(table)).state).toEqual(isSaved ? after : before);
    }),
  ));

test('a slice that has not been read is never written', async () => {
  const table = createMemoryTable();
  await save((await openStorage(table)).storage, { a: { count: 1 } });
  const storage = createGuardedStorage(createStorageStandIn(table, { failedReads: 1 }));

  await expect(storage.getItem('a')).rejects.toThrow();
  await expect(storage.setItem('a', { count: 0 })).rejects.toThrow('has not been read');
  expect(await storage.getItem('a')).toEqual({ count: 1 });
});

test('writing one slice keeps another that was never opened', async () => {
  const table = createMemoryTable();
  await save((await openStorage(table)).storage, { a: { count: 1 }, b: { count: 2 } });
  const storage = createGuardedStorage(createStorageStandIn(table, {}));
  await storage.getItem('a');
  await save(storage, { a: { count: 3 } });
  expect((await openStorage(table)).state).toEqual({ a: { count: 3 }, b: { count: 2 } });
});

test('a missing row is an error, not an empty slice', async () => {
  const table = createMemoryTable();
  await save((await openStorage(table)).storage, { a: { records: manyRecords(500) } });
  table.rows.delete([...table.rows.keys()][3]);
  await expect(openStorage(table)).rejects.toThrow('is missing');
});

test('one change among 20,000 records writes one row and the index, and leaves no old row', async () => {
  const table = createMemoryTable();
  const { storage } = await openStorage(table);
  const records = { ...manyRecords(20000), id7: { label: 'secret' } };
  await save(storage, { a: { records } });
  const set = jest.spyOn(table, 'set');

  await save(storage, { a: { records: { ...records, id7: { label: 'changed' } } } });

  await storage.flush();

  expect(set.mock.calls.flatMap(([pairs]) => pairs)).toHaveLength(2);
  expect([...table.rows.values()].join()).not.toContain('secret');
});

test('a huge value is cut into rows under 500 kB, between characters', async () => {
  const table = createMemoryTable();
  const a = { text: 'ɖ€'.repeat(500000) + '🌾'.repeat(200000) };
  await save((await openStorage(table)).storage, { a });

  for (const [key, row] of table.rows) {
    expect(Buffer.byteLength(row)).toBeLessThan(500000);
    table.rows.set(key, Buffer.from(row).toString());
  }
  expect((await openStorage(table)).state.a.text === a.text).toBe(true);
});

test('a failed write is reported, and goes through when tried again', async () => {
  const table = createMemoryTable();
  const faults = { isStorageFull: true };
  const { storage } = await openStorage(table, faults);
  await expect(save(storage, { a: { count: 1 } })).rejects.toThrow('full');

  faults.isStorageFull = false;
  await storage.flush();
  expect((await openStorage(table)).state.a).toEqual({ count: 1 });
});

import fc from 'fast-check';
import { createSampleFarm } from '../../../dev/sampleFarm.js';
import { EMPTY_FARM } from '../../../src/domain/farm/tables.js';
import { eraseLocalData, restoreBackup } from '../../../src/store/backup/backupThunks.js';
import { deleteRecord, saveRecord } from '../../../src/store/farm/farmThunks.js';
import { openSlices } from '../../../src/store/persistence/persistenceThunks.js';
import { mapValues } from '../../../src/utils/lists.js';
import { fillForm } from '../../support/farmBook.js';
import { farmStep, toRequest } from '../../support/farmSteps.js';
import { LEARNING } from '../../support/sampleBackup.js';
import { createTestPhone } from '../../support/testPhone.js';

const dataOf = (store) => ({
  ...mapValues(EMPTY_FARM, (_, table) => store.getState().farm[table]),
  learners: store.getState().learners.all,
});
const addSheep = (tag) => saveRecord(fillForm(EMPTY_FARM, 'sheep', tag, { tag, sex: 'F' }).request);

function copyPhone(rows) {
  const phone = createTestPhone({
    backupFiles: { clearStaged: jest.fn() },
    photos: { clearOriginals: jest.fn() },
  });
  rows.forEach((value, key) => phone.database.rows.set(key, value));
  return phone;
}

/** Writes land a row at a time, as on iOS, and all fail after `count`. Gives a function that ends this. */
function failAfter({ database }, count) {
  const working = { ...database };
  let attempts = 0;
  for (const method of ['set', 'remove']) {
    database[method] = async (items) => {
      for (const item of items) {
        attempts += 1;
        if (attempts > count) throw new Error('The phone died.');
        await working[method]([item]);
      }
    };
  }
  return () => {
    Object.assign(database, working);
    return { hasFailed: attempts > count };
  };
}

/** Fails a change at each of its writes in turn, and gives the rows once it has gone through. */
async function failEachWrite(rows, change) {
  const healthy = await copyPhone(rows).launch();
  const before = dataOf(healthy);
  await healthy.dispatch(change);

  for (let count = 0; ; count += 1) {
    const phone = copyPhone(rows);
    const store = await phone.launch();
    const stopFailing = failAfter(phone, count);
    const isSaved = await store.dispatch(change).then(
      () => true,
      () => false,
    );
    const expected = isSaved ? dataOf(healthy) : before;
    expect(dataOf(store)).toEqual(expected);
    expect(dataOf(await copyPhone(phone.database.rows).launch())).toEqual(expected);
    if (!stopFailing().hasFailed) return phone.database.rows;
  }
}

async function storeFarm(size) {
  const phone = createTestPhone();
  await (
    await phone.launch()
  ).dispatch(restoreBackup({ slices: { farm: createSampleFarm(size) } }));
  return phone;
}

test('a failure at any write of any change reopens to the old state or the new, as reported', async () => {
  const start = (await storeFarm(100)).database.rows;
  await fc.assert(
    fc.asyncProperty(fc.array(farmStep, { minLength: 4, maxLength: 6 }), async (steps) => {
      let rows = start;
      for (const [at, step] of steps.entries()) {
        const request = toRequest(dataOf(await copyPhone(rows).launch()), step, `id${at}`);
        if (request)
          rows = await failEachWrite(rows, (request.record ? saveRecord : deleteRecord)(request));
      }
    }),
    { numRuns: 8 },
  );
});

test.each([
  [
    'restoring',
    restoreBackup({ slices: { farm: createSampleFarm(400, { seed: 2 }), ...LEARNING } }),
  ],
  ['erasing', eraseLocalData()],
])('%s is all or nothing, whichever write fails', async (name, change) => {
  await failEachWrite((await storeFarm(100)).database.rows, change);
});

test('20,000 records fit Android’s row limit, and one more rewrites a sliver of them', async () => {
  const phone = await storeFarm(20000);
  const store = await phone.launch();
  const writes = jest.spyOn(phone.database, 'set');
  await store.dispatch(
    saveRecord(
      fillForm(EMPTY_FARM, 'transactions', 'new', { kind: 'income', amountFcfa: '5' }).request,
    ),
  );
  expect(JSON.stringify(writes.mock.calls).length).toBeLessThan(60000);
  expect(dataOf(await phone.launch())).toEqual(dataOf(store));
});

test.each([
  ['throws once', { failedReads: 1 }],
  ['takes 5.5 s', { readDelayMs: 5500 }],
])('a sheep survives a restart whose read %s', async (name, fault) => {
  const phone = createTestPhone();
  await (await phone.launch()).dispatch(addSheep('T-01'));

  jest.useFakeTimers();
  try {
    const store = await phone.launch([]);
    Object.assign(phone.faults, fault);
    const opening = store.dispatch(openSlices(['farm'])).catch(() => {});
    await jest.advanceTimersByTimeAsync(5200);
    await expect(store.dispatch(addSheep('T-02'))).rejects.toThrow();
    await jest.advanceTimersByTimeAsync(400);
    await opening;
    await store.dispatch(openSlices(['farm']));
    expect(Object.keys(dataOf(store).sheep)).toEqual(['T-01']);
  } finally {
    jest.useRealTimers();
  }
  expect(Object.keys(dataOf(await phone.launch()).sheep)).toEqual(['T-01']);
});

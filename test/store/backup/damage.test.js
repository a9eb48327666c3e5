import { createSampleFarm } from '../../../dev/sampleFarm.js';
import { hasContents } from '../../../src/domain/backup/contents.js';
import { resumeSave } from '../../../src/domain/games/games.js';
import { readRescue, writeCopy } from '../../../src/store/backup/automaticCopy.js';
import { parseBackup } from '../../../src/store/backup/backupText.js';
import { eraseLocalData, restoreBackup } from '../../../src/store/backup/backupThunks.js';
import { findRescue } from '../../../src/store/backup/copyFiles.js';
import { learnerChosen } from '../../../src/store/learners/learnersSlice.js';
import { DamageError, selectHasDamage } from '../../../src/store/persistence/damage.js';
import { retrySaving, saveChange } from '../../../src/store/persistence/persistenceThunks.js';
import { LAUNCH_SLICES } from '../../../src/store/persistence/storedSlices.js';
import { mapValues } from '../../../src/utils/lists.js';
import { LEARNING, sampleBackup } from '../../support/sampleBackup.js';
import { createTestPhone } from '../../support/testPhone.js';

const FIRST = { farm: createSampleFarm(600), ...LEARNING };
const OTHER = {
  farm: createSampleFarm(20),
  ...LEARNING,
  learners: { ...LEARNING.learners, currentId: 'first' },
};

const HARMS = {
  lost: (rows, key) => rows.delete(key),
  cut: (rows, key) => rows.set(key, rows.get(key).slice(0, -1)),
  newer: (rows, key) => rows.set(key, '{"version":99,"rehydrated":true}'),
};

/** A phone with its automatic copy, relaunched after one row of the field at `path` was harmed. */
async function harmPhone(harm, path) {
  const phone = createTestPhone({
    backupFiles: { clearStaged: jest.fn() },
    photos: { clearOriginals: jest.fn() },
  });
  const first = await phone.launch();
  await first.dispatch(restoreBackup({ slices: FIRST }));
  await first.dispatch(writeCopy());
  await first.dispatch(retrySaving());
  const { rows } = phone.database;
  const listRows = (start) => [...rows].filter(([key]) => key.startsWith(`nuku/row/${start}/`));
  HARMS[harm](rows, listRows(path)[0][0]);
  const store = await phone.launch(LAUNCH_SLICES);
  await store.dispatch(retrySaving());
  return { phone, store, listRows };
}

describe.each([
  ['lost', 'farm/transactions'],
  ['cut', 'farm/plots'],
  ['lost', 'games/_persist'],
  ['cut', 'forum/outbox'],
])('with a %s row of %s', (harm, path) => {
  test('a restore replaces it along with the rest, in one write', async () => {
    const { phone, store } = await harmPhone(harm, path);
    await store.dispatch(readRescue());
    await store.dispatch(retrySaving());
    const writeIndex = jest.spyOn(phone.services.storage, 'setItem');
    await store.dispatch(restoreBackup({ slices: OTHER }));
    const rowsOf = (name) => JSON.parse(writeIndex.mock.calls[0][1]).slices[name];
    const [name, field] = path.split('/');
    expect(rowsOf(name)[field].buckets).toEqual(rowsOf('learners').currentId.buckets);
    expect(selectHasDamage(store.getState())).toBe(false);
    for (const { getState } of [store, await phone.launch()]) {
      expect(getState()).toMatchObject(OTHER);
      expect(getState().farm.transactions).toEqual(OTHER.farm.transactions);
    }
  });

  test('an erase empties it', async () => {
    const { phone, store } = await harmPhone(harm, path);
    await store.dispatch(eraseLocalData());
    expect([...phone.database.rows.values()].join()).not.toMatch(/Champ|Ɛsɔ/);
    expect(hasContents((await phone.launch()).getState())).toBe(false);
  });

  test('the phone’s own copy repairs it, and undoes no later change elsewhere', async () => {
    const { phone, store } = await harmPhone(harm, path);
    await store.dispatch(saveChange(learnerChosen('first')));
    await store.dispatch(restoreBackup(await store.dispatch(readRescue())));
    expect((await phone.launch()).getState()).toMatchObject({ ...FIRST, learners: OTHER.learners });
    expect([phone.disk.rows.size, await store.dispatch(findRescue())]).toEqual([1, undefined]);
  });
});

test('damaged rows and the copy stay as they are until a restore is stored', async () => {
  const { phone, store, listRows } = await harmPhone('cut', 'farm/plots');
  const before = [listRows('farm'), [...phone.disk.rows.keys()]];
  const copy = await store.dispatch(readRescue());
  await expect(store.dispatch(writeCopy())).rejects.toThrow(DamageError);

  phone.faults.isStorageFull = true;
  await expect(store.dispatch(restoreBackup(copy))).rejects.toThrow('full');
  phone.faults.isStorageFull = false;
  await store.dispatch(saveChange(learnerChosen('first')));
  await store.dispatch(retrySaving());
  await expect(store.dispatch(writeCopy())).rejects.toThrow(DamageError);
  expect([listRows('farm'), [...phone.disk.rows.keys()]]).toEqual(before);
});

test.each([
  ['a failed read', 99, 'Database Error'],
  ['a newer version', 0, 'version 99'],
])('%s is not damage, and nothing replaces it', async (_, failedReads, message) => {
  const { phone, store, listRows } = await harmPhone('newer', 'farm/_persist');
  const before = [listRows('farm'), [...phone.disk.rows.keys()]];
  phone.faults.failedReads = failedReads;
  for (const thunk of [restoreBackup({ slices: OTHER }), eraseLocalData()])
    await expect(store.dispatch(thunk)).rejects.toThrow(message);
  expect(selectHasDamage(store.getState())).toBe(false);
  expect([listRows('farm'), [...phone.disk.rows.keys()]]).toEqual(before);
});

test('a backup with one unreadable game is restored, with that slot damaged', async () => {
  const saves = mapValues(LEARNING.games.saves, (save) => ({ ...save, stateJson: '{"phase' }));
  const store = await createTestPhone().launch();
  await store.dispatch(
    restoreBackup(parseBackup(sampleBackup({ ...OTHER, games: { ...LEARNING.games, saves } }))),
  );
  const { farm, games } = store.getState();
  expect(farm).toMatchObject(OTHER.farm);
  expect(Object.values(games.saves).map((save) => resumeSave(save))).toEqual([null]);
});

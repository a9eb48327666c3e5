import { createSampleFarm } from '../../../dev/sampleFarm.js';
import { readRescue, writeCopy } from '../../../src/store/backup/automaticCopy.js';
import { composeBackup, parseBackup } from '../../../src/store/backup/backupText.js';
import { restoreBackup } from '../../../src/store/backup/backupThunks.js';
import { findRescue } from '../../../src/store/backup/copyFiles.js';
import { dropLaunchDamage } from '../../../src/store/persistence/dropLaunchDamage.js';
import { openSoundSlices, retrySaving } from '../../../src/store/persistence/persistenceThunks.js';
import { LAUNCH_SLICES } from '../../../src/store/persistence/storedSlices.js';
import { LEARNING } from '../../support/sampleBackup.js';
import { createTestPhone } from '../../support/testPhone.js';

const DATA = { farm: createSampleFarm(50), ...LEARNING };

/** A phone with its automatic copy, relaunched after the first key with this start was cut short. */
async function harmPhone(start) {
  const phone = createTestPhone();
  const first = await phone.launch();
  for (const thunk of [restoreBackup({ slices: DATA }), writeCopy(), retrySaving()])
    await first.dispatch(thunk);
  const { rows } = phone.database;
  const [key, text] = [...rows].find(([name]) => name.startsWith(start));
  rows.set(key, text.slice(0, -1));

  const store = await phone.launch([]);
  const listDamaged = () => store.dispatch(openSoundSlices(LAUNCH_SLICES));
  expect(await listDamaged()).not.toEqual([]);
  return { phone, store, listDamaged };
}

async function repairPhone(start) {
  const { phone, store, listDamaged } = await harmPhone(start);
  await store.dispatch(dropLaunchDamage());
  expect(await listDamaged()).toEqual([]);
  await store.dispatch(writeCopy());
  await store.dispatch(retrySaving());
  return phone.launch();
}

test('dropping damaged packs keeps all of the user’s data, and offers no copy', async () => {
  const store = await repairPhone('nuku/row/packs/');
  expect(store.getState()).toMatchObject(DATA);
  expect(await store.dispatch(findRescue())).toBeUndefined();
});

test('dropping damaged settings keeps all of the user’s data', async () => {
  expect((await repairPhone('nuku/row/settings/')).getState()).toMatchObject(DATA);
});

test('damaged learners lose only their names, and a backup still restores', async () => {
  const store = await repairPhone('nuku/row/learners/all');
  const { learners, ...others } = DATA;
  expect(parseBackup(await store.dispatch(composeBackup())).slices).toMatchObject(others);
  expect(store.getState().learners.all.map(({ id }) => id)).toContain(learners.currentId);
});

test.each(['nuku/row/progress/', 'nuku/index'])(
  'after damage to %s is dropped, the automatic copy is kept and brings everything back',
  async (start) => {
    const store = await repairPhone(start);
    expect(store.getState().progress.lessons).toEqual({});
    await store.dispatch(restoreBackup(await store.dispatch(readRescue())));
    expect(store.getState()).toMatchObject(DATA);
  },
);

test('a damaged index is left as it is until dropping it is stored', async () => {
  const { phone, store, listDamaged } = await harmPhone('nuku/index');
  const before = [...phone.database.rows];
  await store.dispatch(retrySaving());
  phone.faults.isStorageFull = true;
  await expect(store.dispatch(dropLaunchDamage())).rejects.toThrow('full');
  expect(await listDamaged()).toEqual(LAUNCH_SLICES);
  expect([...phone.database.rows]).toEqual(before);
});

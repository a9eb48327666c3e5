import { selectHasUnsavedChanges } from '../../../src/store/device/deviceSlice.js';
import { learnerSaved, selectLearners } from '../../../src/store/learners/learnersSlice.js';
import {
  openSlices,
  retrySaving,
  saveChange,
} from '../../../src/store/persistence/persistenceThunks.js';
import { STORED_SLICES } from '../../../src/store/persistence/storedSlices.js';
import { selectLanguage, settingsChanged } from '../../../src/store/settings/settingsSlice.js';
import { createTestPhone } from '../../support/testPhone.js';

const SECOND = { id: 'second', name: 'Deux', symbol: 'star' };

async function phoneWithSecondLearner() {
  const phone = createTestPhone();
  await (await phone.launch()).dispatch(saveChange(learnerSaved(SECOND)));
  return phone;
}

const storedLearners = async (phone) => selectLearners((await phone.launch()).getState());

afterEach(() => {
  jest.useRealTimers();
  STORED_SLICES.learners.upgrades = [];
});

test('after a read that throws, nothing is overwritten and Retry opens the data', async () => {
  const phone = await phoneWithSecondLearner();
  phone.faults.failedReads = 1;
  const store = await phone.launch([]);

  await expect(store.dispatch(openSlices(['learners']))).rejects.toThrow();
  await expect(store.dispatch(saveChange(learnerSaved({ id: 'third' })))).rejects.toThrow(
    'Open the learners',
  );
  await store.dispatch(openSlices(['learners']));

  expect(selectLearners(store.getState())).toEqual([expect.anything(), SECOND]);
});

test('a read that takes 5.5 s is waited for', async () => {
  const phone = await phoneWithSecondLearner();
  jest.useFakeTimers();
  phone.faults.readDelayMs = 5500;
  const launching = storedLearners(phone);
  await jest.advanceTimersByTimeAsync(5500);
  expect(await launching).toContainEqual(SECOND);
});

test('launching writes nothing', async () => {
  const phone = await phoneWithSecondLearner();
  const set = jest.spyOn(phone.database, 'set');
  await (await phone.launch()).dispatch(retrySaving());
  expect(set).not.toHaveBeenCalled();
});

test('a change that cannot be saved is undone, and stays undone', async () => {
  const phone = createTestPhone();
  const store = await phone.launch();
  phone.faults.isStorageFull = true;
  await expect(store.dispatch(saveChange(learnerSaved(SECOND)))).rejects.toThrow('full');
  expect(selectLearners(store.getState())).toHaveLength(1);

  phone.faults.isStorageFull = false;
  await store.dispatch(retrySaving());
  expect(await storedLearners(phone)).toHaveLength(1);
});

test('a background change that cannot be saved is flagged until it is', async () => {
  const phone = createTestPhone();
  const store = await phone.launch();
  phone.faults.isStorageFull = true;
  store.dispatch(settingsChanged({ language: 'ee' }));
  await expect(store.dispatch(retrySaving())).rejects.toThrow();
  expect(selectHasUnsavedChanges(store.getState())).toBe(true);

  phone.faults.isStorageFull = false;
  await store.dispatch(retrySaving());
  expect(selectHasUnsavedChanges(store.getState())).toBe(false);
  expect(selectLanguage((await phone.launch()).getState())).toBe('ee');
});

describe('upgrades', () => {
  const suffix = (text) => (state) => ({
    ...state,
    all: state.all.map((one) => ({ ...one, name: one.name + text })),
  });

  test('run in order and once, and an older release refuses their result', async () => {
    const phone = await phoneWithSecondLearner();
    STORED_SLICES.learners.upgrades = [suffix('-2'), suffix('-3')];
    await (await phone.launch()).dispatch(retrySaving());
    expect((await storedLearners(phone))[1].name).toBe('Deux-2-3');

    STORED_SLICES.learners.upgrades = [];
    await expect(phone.launch()).rejects.toThrow('cannot read version 3');
  });

  test('one that throws leaves the stored data as it was', async () => {
    const phone = await phoneWithSecondLearner();
    STORED_SLICES.learners.upgrades = [(state) => state.missing.field];
    await expect(phone.launch()).rejects.toThrow();

    STORED_SLICES.learners.upgrades = [];
    expect(await storedLearners(phone)).toContainEqual(SECOND);
  });
});

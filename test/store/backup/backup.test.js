import { createSampleFarm } from '../../../dev/sampleFarm.js';
import { countContents, hasContents } from '../../../src/domain/backup/contents.js';
import { readRescue, writeCopy } from '../../../src/store/backup/automaticCopy.js';
import {
  eraseLocalData,
  exportBackup,
  pickBackup,
  restoreBackup,
} from '../../../src/store/backup/backupThunks.js';
import { findRescue } from '../../../src/store/backup/copyFiles.js';
import { QUIET_MS, scheduleCopies } from '../../../src/store/backup/copySchedule.js';
import { progressActions } from '../../../src/store/progress/progressSlice.js';
import { settingsChanged } from '../../../src/store/settings/settingsSlice.js';
import { LEARNING } from '../../support/sampleBackup.js';
import { createTestPhone } from '../../support/testPhone.js';

const fill = (size) => restoreBackup({ slices: { farm: createSampleFarm(size), ...LEARNING } });

async function startPhone(overrides) {
  let text;
  const backupFiles = {
    saveToFolder: async (name, content) => Boolean((text = content)),
    pick: async () => ({ text }),
    clearStaged: jest.fn(),
    ...overrides,
  };
  const phone = createTestPhone({ backupFiles, photos: { clearOriginals: jest.fn() } });
  const store = await phone.launch();
  await store.dispatch(fill(100));
  return { phone, store, listFiles: () => [...phone.disk.rows.keys()] };
}

function loseDatabase(phone) {
  phone.database.rows.clear();
  return phone.launch();
}

afterEach(() => jest.useRealTimers());

test('export, erase and restore give back the same data, even from slices not yet opened', async () => {
  const { phone, store } = await startPhone();
  const lesson = {
    learnerId: 'first',
    lessonId: 'cocoa-shade',
    now: phone.now.toISOString(),
    today: '2027-03-15',
  };
  store.dispatch(progressActions.lessonListened(lesson));
  store.dispatch(progressActions.quizStarted({ ...lesson, seed: 'seed' }));
  store.dispatch(
    progressActions.quizAnswered({
      ...lesson,
      questionId: 'q',
      optionId: 'a',
      isRight: true,
      isSafety: false,
    }),
  );
  store.dispatch(settingsChanged({ language: 'ee' }));
  await store.dispatch(writeCopy());
  const { farm, learners, progress, games } = store.getState();

  expect(await (await phone.launch([])).dispatch(exportBackup())).toBe(
    'nuku-2027-03-15-09h00m00.json',
  );
  await (await phone.launch([])).dispatch(eraseLocalData());
  const erased = (await phone.launch()).getState();
  expect([hasContents(erased), erased.settings.language]).toEqual([false, 'ee']);
  expect([...phone.database.rows.values()].join()).not.toMatch(/Champ|cocoa-shade|Ɛsɔ/);

  const fresh = await phone.launch([]);
  await fresh.dispatch(restoreBackup(await fresh.dispatch(pickBackup())));
  expect((await phone.launch()).getState()).toEqual(
    expect.objectContaining({ farm, learners, progress, games }),
  );
});

test.each([
  [async () => null, null],
  [async (maxBytes) => ({ isTooLarge: maxBytes === 50e6 }), { problem: 'tooLarge' }],
  [() => Promise.reject(new Error('No access')), { problem: 'unreadable' }],
])('picking tells a cancel from a failure (%#)', async (pick, outcome) => {
  const { store } = await startPhone({ pick });
  expect(await store.dispatch(pickBackup())).toEqual(outcome);
});

test('the copy of a vanished database outlives new records until it is restored', async () => {
  const { phone, store, listFiles } = await startPhone();
  await store.dispatch(writeCopy());
  await store.dispatch(writeCopy());
  expect([listFiles().length, await store.dispatch(findRescue())]).toEqual([1, undefined]);

  const emptied = await loseDatabase(phone);
  await emptied.dispatch(fill(3));
  await emptied.dispatch(writeCopy());
  await emptied.dispatch(restoreBackup(await emptied.dispatch(readRescue())));
  expect(emptied.getState().farm).toEqual(store.getState().farm);
  expect([listFiles().length, await emptied.dispatch(findRescue())]).toEqual([1, undefined]);
});

test('an older copy that a kill left behind is not offered after the newer one', async () => {
  const { phone, store, listFiles } = await startPhone();
  await store.dispatch(writeCopy());
  await store.dispatch(fill(200));
  jest.spyOn(phone.services.files, 'remove').mockRejectedValueOnce(new Error('Killed'));
  await expect(store.dispatch(writeCopy())).rejects.toThrow('Killed');
  expect(listFiles()).toHaveLength(2);

  const emptied = await loseDatabase(phone);
  await emptied.dispatch(restoreBackup(await emptied.dispatch(readRescue())));
  expect(emptied.getState().farm).toEqual(store.getState().farm);
  expect([listFiles().length, await emptied.dispatch(findRescue())]).toEqual([1, undefined]);
});

test('a change to something that no backup holds makes no copy', async () => {
  const { store } = await startPhone();
  const copy = jest.fn(async () => {});
  let leave;
  scheduleCopies(store, { copy, onLeaving: (listener) => (leave = listener) });
  store.dispatch(settingsChanged({ speechRate: 0.8 }));
  leave();
  expect(copy).not.toHaveBeenCalled();
});

test('a copy that does not fit on the disk leaves the older one', async () => {
  const { phone, store } = await startPhone();
  const counts = countContents(store.getState());
  await store.dispatch(writeCopy());
  await store.dispatch(fill(200));
  phone.faults.diskBytes = 0;
  await expect(store.dispatch(writeCopy())).rejects.toThrow('No space');
  const { slices } = await (await loseDatabase(phone)).dispatch(readRescue());
  expect(countContents(slices)).toEqual(counts);
});

test('erasing while copies are being written leaves no file', async () => {
  const { phone, store, listFiles } = await startPhone();
  await Promise.all(
    [writeCopy(), eraseLocalData(), writeCopy()].map((thunk) => store.dispatch(thunk)),
  );
  expect(listFiles()).toEqual([]);
  expect(phone.services.backupFiles.clearStaged).toHaveBeenCalled();
  expect(phone.services.photos.clearOriginals).toHaveBeenCalled();
});

test('no copy is made with a save: one follows a pause, or leaving the app', async () => {
  const { store } = await startPhone();
  const copy = jest.fn(async () => {});
  let leave;
  jest.useFakeTimers();
  scheduleCopies(store, { copy, onLeaving: (listener) => (leave = listener) });

  await store.dispatch(fill(5));
  jest.advanceTimersByTime(QUIET_MS - 1);
  expect(copy).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(copy).toHaveBeenCalledTimes(1);

  await store.dispatch(fill(6));
  leave();
  expect(copy).toHaveBeenCalledTimes(2);
  leave();
  jest.advanceTimersByTime(QUIET_MS);
  expect(copy).toHaveBeenCalledTimes(2);
});

/** @jest-environment node */
import { resumeSave } from '../../../src/domain/games/games.js';
import { composeBackup, parseBackup } from '../../../src/store/backup/backupText.js';
import { selectBestScore, selectSave } from '../../../src/store/games/gameSelectors.js';
import { playMove, startGame } from '../../../src/store/games/gameThunks.js';
import { learnerRemoved, learnerSaved } from '../../../src/store/learners/learnersSlice.js';
import { localDataErased, saveChange } from '../../../src/store/persistence/persistenceThunks.js';
import { listMoves } from '../../support/gameMoves.js';
import { SCENARIOS } from '../../support/gameScenarios.js';
import { createTestPhone } from '../../support/testPhone.js';

const SOW = { type: 'sow', cropId: 'maize', areaHa: 1, inputsId: 'full' };
const at = (game, slot) => ({ game, slot, scenario: SCENARIOS[game] });
const saveIn = (store, { game, slot }) => selectSave(store.getState(), game, slot);

/** Plays a new game to its end, always taking the first (0) or last (-1) move on offer. */
async function finish(store, place, choice) {
  await store.dispatch(startGame(place, 'seed'));
  let state = resumeSave(saveIn(store, place), place.scenario);
  while (state.phase !== 'over') {
    state = await store.dispatch(
      playMove(place, listMoves(place.game, place.scenario, state).at(choice)),
    );
  }
  return saveIn(store, place).score;
}

test('a turn is on disk when it resolves, and touches no other slot', async () => {
  const phone = createTestPhone();
  const store = await phone.launch();
  const places = [at('simulation', 1), at('simulation', 2), at('cooperative', 2)];
  for (const place of places) await store.dispatch(startGame(place));
  const state = await store.dispatch(playMove(places[1], SOW));

  const reopened = await phone.launch();
  expect(places.map((place) => saveIn(reopened, place).score)).toEqual([300000, 1500, 0]);
  expect(saveIn(reopened, places[1])).toEqual({
    id: expect.any(String),
    learnerId: store.getState().learners.currentId,
    game: 'simulation',
    slot: 2,
    stateJson: JSON.stringify(state),
    score: 1500,
    updatedAt: phone.now.toISOString(),
  });
});

test('a turn that cannot be stored is undone, and can be played again', async () => {
  const phone = createTestPhone();
  const store = await phone.launch();
  const place = at('simulation', 1);
  await store.dispatch(startGame(place));
  const before = saveIn(store, place);

  phone.faults.isStorageFull = true;
  await expect(store.dispatch(playMove(place, SOW))).rejects.toThrow();
  expect(saveIn(store, place)).toEqual(before);
  phone.faults.isStorageFull = false;
  expect((await store.dispatch(playMove(place, SOW))).history).toHaveLength(1);
});

test('only a finished game sets the best score, which outlives its slot', async () => {
  const store = await createTestPhone().launch();
  const place = at('cooperative', 3);
  await store.dispatch(startGame(at('simulation', 1)));
  const scores = [];
  for (const choice of [0, -1, 0, -1]) {
    scores.push(await finish(store, place, choice));
    expect(selectBestScore(store.getState(), 'cooperative')).toBe(Math.max(...scores));
  }
  expect(scores[0]).not.toBe(scores[1]);
  expect(selectBestScore(store.getState(), 'simulation')).toBeUndefined();
  expect(Object.keys(store.getState().games.saves)).toHaveLength(2);
});

test('saves and best scores belong to their learner, and go with them or with an erase', async () => {
  const phone = createTestPhone();
  const store = await phone.launch();
  const place = at('cooperative', 1);
  await finish(store, place, 0);
  const own = store.getState().games;

  await store.dispatch(saveChange(learnerSaved({ id: 'second', name: 'Afi' })));
  expect([saveIn(store, place), selectBestScore(store.getState(), place.game)]).toEqual([
    undefined,
    undefined,
  ]);
  await finish(store, place, -1);
  await store.dispatch(saveChange(learnerRemoved('second')));
  expect((await phone.launch()).getState().games).toEqual(own);

  await store.dispatch(saveChange(localDataErased()));
  const { saves, bestScores } = (await phone.launch()).getState().games;
  expect([saves, bestScores]).toEqual([{}, {}]);
});

test('a backup carries the saves of every game, and the best scores', async () => {
  const store = await createTestPhone().launch();
  await finish(store, at('simulation', 1), 0);
  await finish(store, at('cooperative', 2), 0);
  await store.dispatch(startGame(at('accounting', 3)));
  const { saves, bestScores } = store.getState().games;
  expect(parseBackup(await store.dispatch(composeBackup())).slices.games).toEqual({
    saves,
    bestScores,
  });
});

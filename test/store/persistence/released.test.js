/** @jest-environment node */
import { readdirSync, readFileSync } from 'node:fs';
import { BACKUP_SLICES } from '../../../src/domain/backup/contents.js';
import { resumeSave } from '../../../src/domain/games/games.js';
import { parseBackup } from '../../../src/store/backup/backupText.js';
import { restoreBackup } from '../../../src/store/backup/backupThunks.js';
import { selectPacks } from '../../../src/store/packs/packSelectors.js';
import { STORED_SLICES, upgradeSlice } from '../../../src/store/persistence/storedSlices.js';
import { mapValues } from '../../../src/utils/lists.js';
import { SCENARIOS } from '../../support/gameScenarios.js';
import { createTestPhone } from '../../support/testPhone.js';

const FOLDER = 'test/store/persistence/released';

describe.each(readdirSync(FOLDER))('what %s stored', (release) => {
  const read = (name) => readFileSync(`${FOLDER}/${release}/${name}.json`, 'utf8');
  const expected = mapValues(JSON.parse(read('slices')), ({ version, state }, name) =>
    upgradeSlice(STORED_SLICES[name], state, version),
  );

  test('opens whole, with its packs ready and its games playable', async () => {
    const phone = createTestPhone();
    await phone.database.set(Object.entries(JSON.parse(read('rows'))));
    const state = (await phone.launch()).getState();

    expect(state).toMatchObject(expected);
    const ready = selectPacks(state).filter(({ status }) => status === 'ready');
    expect(ready.map(({ id }) => id).sort()).toEqual(Object.keys(expected.packs.installed).sort());
    const playable = Object.values(state.games.saves).filter((save) =>
      resumeSave(save, SCENARIOS[save.game]),
    );
    expect(playable.map(({ game }) => game).sort()).toEqual([
      'accounting',
      'cooperative',
      'simulation',
    ]);
  });

  test('is restored whole from its backup', async () => {
    const phone = createTestPhone();
    await (await phone.launch()).dispatch(restoreBackup(parseBackup(read('backup'))));
    const state = (await phone.launch()).getState();
    for (const name of BACKUP_SLICES) expect(state[name]).toMatchObject(expected[name]);
  });
});

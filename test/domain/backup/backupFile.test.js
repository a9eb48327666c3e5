import fc from 'fast-check';
import { createSampleFarm } from '../../../dev/sampleFarm.js';
import { MAX_BACKUP_BYTES, readBackup } from '../../../src/domain/backup/backupFile.js';
import { SLICE_SHAPES } from '../../../src/domain/backup/shapes.js';
import { countRecords } from '../../../src/domain/farm/changes.js';
import { LIMITS } from '../../../src/domain/farm/vocabulary.js';
import { parseBackup } from '../../../src/store/backup/backupText.js';
import { STORED_SLICES } from '../../../src/store/persistence/storedSlices.js';
import { fillForm, openSmallFarm } from '../../support/farmBook.js';
import { FIRST_VERSIONS, LEARNING, sampleBackup } from '../../support/sampleBackup.js';

const book = openSmallFarm();
book.save('activities', 'work', { parentId: 'cycle', type: 'weeding', costFcfa: '15000' });
book.save('sheep', 'ram', { tag: 'T-02', sex: 'M' });
const SLICES = { farm: book.farm, ...LEARNING };
const TEXT = sampleBackup(SLICES);

/** The backup with the value at a dotted path replaced, or removed if it is undefined. */
function tamper(path, value) {
  const file = JSON.parse(TEXT);
  const names = path.replace(/^(farm|learners|progress|games)\./, 'slices.$1.state.').split('.');
  names.slice(0, -1).reduce((node, name) => node[name], file)[names.at(-1)] = value;
  return JSON.stringify(file);
}

test('a backup reads back, also after a Windows editor has saved it', () => {
  const edited = `\ufeff${JSON.stringify(JSON.parse(TEXT), null, 2).replace(/\n/g, '\r\n')}\r\n`;
  expect(parseBackup(TEXT).slices).toEqual(SLICES);
  expect(parseBackup(edited).slices).toEqual(SLICES);
});

test('a field that another program added to a record is left out', () => {
  expect(parseBackup(tamper('farm.sheep.ram.remarks', 'checked')).slices).toEqual(SLICES);
});

test.each(Object.keys(SLICE_SHAPES))('a backup holds every field of the %s slice', (name) => {
  expect(Object.keys(SLICE_SHAPES[name]).sort()).toEqual(
    Object.keys(STORED_SLICES[name].slice.getInitialState()).sort(),
  );
});

test.each([
  ['app', 'other', 'foreign'],
  ['format', 2, 'newer'],
  ['slices.games.version', 99, 'newer'],
  ['slices.progress', undefined, 'damaged'],
  ['exportedAt', 'yesterday', 'damaged'],
  ['exportedAt', '01/02/2027', 'damaged'],
  ['farm.plots', [], 'badValue'],
  ['farm.plots.plot.areaHa', '1', 'badValue'],
  ['farm.plots.plot.id', 'other', 'badValue'],
  ['farm.cycles.cycle.plotId', 'constructor', 'badValue'],
  ['farm.activities.work.date', '2027-02-30', 'badValue'],
  ['farm.activities.work.costFcfa', 0.5, 'badValue'],
  ['progress.lessons.second.rice-seed.bestQuizScore', 101, 'badValue'],
  ['games.saves.one', { slot: 1 }, 'badValue'],
  ['farm.plots.plot', undefined, 'orphan'],
  ['farm.sheep.ram.motherId', 'gone', 'orphan'],
  ['learners.currentId', 'gone', 'orphan'],
  ['progress.lessons.gone', {}, 'orphan'],
  ['farm.sheep.ram.tag', 't-01', 'duplicateTag'],
  ['farm.activities.work.costFcfa', 16000, 'wrongMoney'],
  ['farm.activities.work', undefined, 'wrongMoney'],
  ['farm.transactions', {}, 'wrongMoney'],
  ['farm.sheep.ram.status', 'sold', 'wrongHistory'],
  ['farm.cycles.cycle.yieldKg', 5, 'wrongHistory'],
])('%s set to %j is refused as %s', (path, value, problem) => {
  expect(parseBackup(tamper(path, value))).toEqual({ problem });
});

test('a file cut short is damaged, and anything else is foreign', () => {
  fc.assert(
    fc.property(fc.integer({ min: 13, max: TEXT.length - 1 }), fc.json(), (length, other) => {
      expect(parseBackup(TEXT.slice(0, length))).toEqual({ problem: 'damaged' });
      expect(parseBackup(other)).toEqual({ problem: 'foreign' });
    }),
  );
  expect(parseBackup('')).toEqual({ problem: 'damaged' });
  expect(parseBackup('%PDF-1.7')).toEqual({ problem: 'foreign' });
});

test('an older slice is upgraded before it is checked', () => {
  const upgrade = (name, state, version) =>
    name === 'games' && version === 1 ? { ...state, saves: LEARNING.games.saves } : state;
  const { slices } = readBackup(
    tamper('games.saves', undefined),
    { ...FIRST_VERSIONS, games: 2 },
    upgrade,
  );
  expect(slices).toEqual(SLICES);
});

test('a full book restores, with days far ahead of the clock, and one more record does not', () => {
  const farm = createSampleFarm(LIMITS.records, { today: '2090-01-01' });
  expect(countRecords(parseBackup(sampleBackup({ farm })).slices.farm)).toBe(LIMITS.records);
  farm.plots.plot = book.farm.plots.plot;
  expect(parseBackup(sampleBackup({ farm }))).toEqual({ problem: 'tooManyRecords' });
});

test('a book full of the longest record is still small enough to restore', () => {
  const id = 'x'.repeat(21);
  const typed = {
    name: 'ẽ'.repeat(LIMITS.name),
    notes: 'ẽ'.repeat(LIMITS.notes),
    areaHa: '999,9999',
  };
  const record = { ...fillForm(book.farm, 'plots', id, typed).request.record, createdAt: 2e12 };
  const otherSlicesBytes = 3e6;
  expect(Buffer.byteLength(JSON.stringify({ [id]: record })) * LIMITS.records).toBeLessThan(
    MAX_BACKUP_BYTES - otherSlicesBytes,
  );
});

import assert from 'node:assert/strict';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { compareStrategies } from '../../backoffice/games/balance.js';
import { checkGames, listGamePacks } from '../../backoffice/games/gamePacks.js';
import { readScenarios } from '../../backoffice/games/readScenarios.js';
import { composePicture } from '../../backoffice/pictures/composePicture.js';
import { SCENARIOS } from '../support/gameScenarios.js';

/** A copy of the scenarios with one file rewritten. */
function editScenario(t, name, change) {
  const contentDir = fs.mkdtempSync(path.join(os.tmpdir(), 'nuku-games-'));
  t.after(() => fs.rmSync(contentDir, { recursive: true }));
  fs.cpSync('content/scenarios', path.join(contentDir, 'scenarios'), { recursive: true });
  const file = path.join(contentDir, 'scenarios', `${name}.yaml`);
  const before = fs.readFileSync(file, 'utf8');
  assert.notEqual(change(before), before);
  fs.writeFileSync(file, change(before));
  return { contentDir, file };
}

async function buildGames(contentDir) {
  const faults = [];
  const pictures = new Set();
  const [pack] = listGamePacks({ contentDir, report: (fault) => faults.push(fault) });
  const { content } = await pack.build({
    addJson: JSON.stringify,
    async addPicture(name) {
      composePicture('content', name);
      pictures.add(`${path.basename(name)}.svg`);
      return name;
    },
  });
  return { pack, content, faults, pictures };
}

test('the pack holds three scenarios and every games picture, without notes for editors', async () => {
  const { pack, content, faults, pictures } = await buildGames('content');
  assert.deepEqual([pack.id, pack.kind, faults], ['games-fr', 'game', []]);
  assert.deepEqual(Object.keys(content.scenarios), ['simulation', 'cooperative', 'accounting']);
  assert.deepEqual([...pictures].sort(), fs.readdirSync('content/pictures/games').sort());
  assert.doesNotMatch(JSON.stringify(content), /estimate|https:/);
  assert.deepEqual(checkGames('content'), []);
});

test('a missing picture is reported, and the pack is built without it', async (t) => {
  const { contentDir, file } = editScenario(t, 'accounting', (text) =>
    text.replace('games/accounting', 'games/none'),
  );
  const { content, faults } = await buildGames(contentDir);
  assert.deepEqual(
    faults.map((fault) => fault.file),
    [file],
  );
  assert.equal(JSON.parse(content.scenarios.accounting).picture, null);
});

test('over 1,000 seeds good practice wins on average, and no fixed choice wins half the games', () => {
  const { 'good practice': good, ...others } = compareStrategies(SCENARIOS.simulation, 1000);
  assert.ok(good.ruinPercent < 2 && good.leadPercent < 100);
  for (const [name, { meanScore, leadPercent }] of Object.entries(others)) {
    assert.ok(good.meanScore > 2 * meanScore && leadPercent < 50, name);
  }
});

test('numbers as editors type them, CRLF and a BOM read as the clean file does', (t) => {
  const { contentDir } = editScenario(t, 'simulation', (text) =>
    `\ufeff${text}`
      .replace('startingCash: 300000', 'startingCash: 300.000')
      .replace('livingCost: 40000', 'livingCost: 40 000 F')
      .replace('costFactor: 0.55', 'costFactor: 0,55')
      .replace('habitKeptPercent: 75', 'habitKeptPercent: 75 %')
      .replaceAll('\n', '\r\n'),
  );
  assert.deepEqual(readScenarios(contentDir).scenarios, SCENARIOS);
});

for (const [name, from, to, message] of [
  ['farm', 'drought: 0.55', 'drought: 0.4', /greater than or equal to 0.5/],
  ['farm', 'pricePerKg: 170', 'pricePerKg: 170,5', /"170,5". Write a whole number/],
  ['farm', 'normal: 45', 'normal: 40', /add up to 95/],
  ['farm', 'pests: 12', 'hail: 12', /"hail" is not among the weathers/],
  ['simulation', 'crop: soybean', 'crop: yam', /"yam" is not among the crops/],
  ['simulation', '1.5, 2]', '1,5, 2]', /twice|smallest to largest/],
  ['simulation', 'fromCash: 900000', 'fromCash: 9000', /more cash than the one before/],
  ['simulation', 'seasons: 8', 'seasons: 800', /less than or equal to 12/],
  ['cooperative', 'soybean, cowpea', 'soybean, yam', /"yam" is not among the crops/],
  ['accounting', 'id: canteen', 'id: market # again', /"market" is in this list twice/],
  ['accounting', 'amount: 100000', 'amount: -5', /greater than or equal to 1/],
]) {
  test(`${name}.yaml with "${to}" is refused at its line`, (t) => {
    const { contentDir, file } = editScenario(t, name, (text) => text.replace(from, to));
    const [fault] = checkGames(contentDir);
    assert.equal(fault.file, file);
    assert.match(fault.message, message);
    assert.ok(fs.readFileSync(file, 'utf8').split('\n')[fault.line - 1].includes(to));
    assert.deepEqual(listGamePacks({ contentDir, report() {} }), []);
  });
}

for (const [name, from, to, message] of [
  ['farm', 'pricePerKg: 400', 'pricePerKg: 4000', /"always cowpea, full inputs" beats every other/],
  ['simulation', 'yieldFactor: 0.45', 'yieldFactor: 0.99', /low inputs" beats good practice/],
  ['simulation', 'startingCash: 300000', 'startingCash: 300', /no more than startingCash/],
]) {
  test(`figures that teach the wrong lesson are refused: ${to}`, (t) => {
    const { contentDir } = editScenario(t, name, (text) => text.replace(from, to));
    assert.match(
      checkGames(contentDir)
        .map((fault) => fault.message)
        .join(),
      message,
    );
  });
}

import { GAMES_PACK_ID } from '../../src/domain/games/games.js';
import { checkBalance } from './balance.js';
import { readScenarios } from './readScenarios.js';

async function buildGamePack({ scenarios, sources }, files, report) {
  async function withPicture(item, source, at) {
    const { name, alt } = item.picture;
    try {
      return { ...item, picture: { path: await files.addPicture(name), alt } };
    } catch (error) {
      report(source.faultAt([...at, 'picture'], error.message));
      return { ...item, picture: null };
    }
  }

  const names = {};
  for (const [game, scenario] of Object.entries(scenarios)) {
    const weathers =
      scenario.weathers &&
      (await Promise.all(
        scenario.weathers.map((weather, at) =>
          withPicture(weather, sources.farm, ['weathers', at]),
        ),
      ));
    names[game] = files.addJson(await withPicture({ ...scenario, weathers }, sources[game], []));
  }
  return { entry: { title: 'Les jeux' }, content: { scenarios: names } };
}

/** The pack source for the games. packs/assemblePacks.js describes the interface. */
export function listGamePacks({ contentDir, report }) {
  const read = readScenarios(contentDir);
  read.faults.forEach((fault) => report(fault));
  if (!read.scenarios) return [];
  const build = (files) => buildGamePack(read, files, report);
  return [{ id: GAMES_PACK_ID, kind: 'game', language: 'fr', build }];
}

/** The faults of content/scenarios/, with the balance, which is too slow for every build. */
export function checkGames(contentDir) {
  const { scenarios, sources, faults } = readScenarios(contentDir);
  if (!scenarios) return faults;
  return [...checkBalance(scenarios.simulation)].map((message) =>
    sources.simulation.faultAt([], message),
  );
}

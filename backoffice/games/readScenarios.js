import fs from 'node:fs';
import path from 'node:path';
import { findById } from '../../src/domain/games/season.js';
import { mapValues } from '../../src/utils/lists.js';
import { readYaml } from '../content/readYaml.js';
import { checkScenario } from './scenarioRules.js';
import { SCENARIO_SCHEMAS } from './scenarioSchemas.js';

/** Notes on sources are for editors, and stay out of the pack. */
const withoutNotes = ({ source, references, ...rest }) => rest;

/**
 * Reads content/scenarios/ into `{ scenarios, sources, faults }`. `scenarios` holds each game's
 * data as the app gets it. It is undefined if there are faults, or no such folder.
 */
export function readScenarios(contentDir) {
  const directory = path.join(contentDir, 'scenarios');
  if (!fs.existsSync(directory)) return { faults: [] };
  const sources = mapValues(SCENARIO_SCHEMAS, (schema, name) =>
    readYaml(path.join(directory, `${name}.yaml`), schema),
  );
  const faults = Object.entries(sources).flatMap(([name, source]) =>
    source.data && sources.farm.data
      ? checkScenario(name, source, sources.farm.data)
      : source.faults,
  );
  if (faults.length > 0) return { sources, faults };

  const { farm, simulation, cooperative, accounting } = mapValues(sources, ({ data }) =>
    withoutNotes(data),
  );
  const crops = farm.crops.map(withoutNotes);
  const scenarios = {
    simulation: { ...farm, ...simulation, crops },
    cooperative: {
      ...farm,
      ...cooperative,
      crops: cooperative.crops.map((id) => findById(crops, id)),
    },
    accounting,
  };
  return { scenarios, sources, faults };
}

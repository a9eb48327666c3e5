import fs from 'node:fs';
import { throwIfFaults } from '../content/faults.js';
import { listUnits } from '../content/loadContent.js';
import { LANGUAGES } from '../content/project.js';
import { localizeUnit } from '../translations/localize.js';
import { Refusal } from './refusals.js';

const changeTime = ({ file }) => fs.statSync(file, { throwIfNoEntry: false })?.ctimeMs;

function found(value) {
  if (!value) throw new Refusal(404, 'Ce texte n’existe pas ou plus. Revenez à la liste.');
  return value;
}

/**
 * Turns the names in a request into localized units and texts. Only names that the content has
 * get through, so none of a request's own reaches a file path.
 */
export function openCatalogue({ contentDir, appDir }) {
  let known = new Map();

  function readUnits() {
    const units = listUnits(contentDir, appDir);
    known = new Map(units.map((unit) => [unit.id, { unit, changedAt: changeTime(unit) }]));
    return units;
  }

  function localize(unit, language) {
    found(LANGUAGES.includes(language));
    return localizeUnit(contentDir, unit, language);
  }

  // Reading every lesson is too slow for each save, so it waits until this unit's file changes.
  function findUnit({ language, unitId }) {
    const last = known.get(unitId);
    if (!last || last.changedAt !== changeTime(last.unit)) readUnits();
    const localized = localize(found(known.get(unitId)).unit, language);
    throwIfFaults(localized.source?.faults ?? []);
    return localized;
  }

  return {
    listUnits: (language) => readUnits().map((unit) => localize(unit, language)),
    findUnit,
    findText(place) {
      const localized = findUnit(place);
      return { localized, text: found(localized.texts.find(({ key }) => key === place.key)) };
    },
  };
}

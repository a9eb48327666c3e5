import { LANGUAGE_NAMES } from '../../../src/constants/languages.js';
import { byId, element, pageUrl, pill, workPills } from './dom.js';
import { nameUnit } from './wording.js';

const TASKS = {
  ee: 'Corriger, approuver et enregistrer l’éwé',
  kbp: 'Corriger, approuver et enregistrer le kabyè',
  fr: 'Remplacer la voix de synthèse par la vôtre',
};

export function showLanguages() {
  const links = Object.entries(TASKS).map(([language, task]) =>
    element(
      'a',
      { className: 'card', href: pageUrl({ language }) },
      element('strong', { lang: language }, LANGUAGE_NAMES[language]),
      task,
    ),
  );
  byId('languages').append(...links);
  byId('languages').hidden = false;
}

const unitRow = (language, unit) =>
  element(
    'a',
    { className: 'unit', href: pageUrl({ language, unit: unit.id }) },
    element('span', { className: 'grow' }, nameUnit(unit)),
    ...(unit.isDamaged ? [pill('Fichier à réparer', 'error')] : workPills(unit)),
    element('progress', { max: unit.total, value: unit.finished, ariaHidden: 'true' }),
  );

export function showUnits(language, units) {
  const sum = (field) => units.reduce((total, unit) => total + unit[field], 0);
  byId('work').append(...workPills({ toApprove: sum('toApprove'), toRecord: sum('toRecord') }));
  for (const topic of new Set(units.map((unit) => unit.topic))) {
    const group = units.filter((unit) => unit.topic === topic);
    const course = group.find(({ kind }) => kind === 'course');
    const rows = group.filter(({ total }) => total > 0).map((unit) => unitRow(language, unit));
    byId('units').append(
      element('h2', {}, course?.title ?? 'Dans toute l’application'),
      element('div', { className: 'card rows' }, ...rows),
    );
  }
  byId('units').hidden = false;
}

// What a schema cannot see: how the parts of the scenarios fit together.
import { findById } from '../../src/domain/games/season.js';
import { listKinds } from '../../src/domain/games/statement.js';
import { sumBy } from '../../src/utils/lists.js';
import { findRepeats } from '../content/structure.js';

function* findRepeatedIds(faultAt, value, at = []) {
  if (typeof value !== 'object') return;
  for (const item of Array.isArray(value) ? findRepeats(value, (each) => each.id ?? each) : []) {
    yield faultAt([...at, value.lastIndexOf(item)], `"${item.id ?? item}" is in this list twice.`);
  }
  for (const [key, child] of Object.entries(value))
    yield* findRepeatedIds(faultAt, child, [...at, key]);
}

function createRules({ faultAt }, farm) {
  const unless = (isMet, at, message) => (isMet ? [] : [faultAt(at, message)]);
  return {
    unless,
    known: (table, id, at) =>
      unless(findById(farm[table], id), at, `"${id}" is not among the ${table} of farm.yaml.`),
    rising: (values, at, message) =>
      values.flatMap((value, index) =>
        unless(index === 0 || value > values[index - 1], [...at, index], message),
      ),
    hundred(chances, at) {
      const total = sumBy(chances, Number);
      return unless(total === 100, at, `These chances add up to ${total}. They must make 100.`);
    },
  };
}

const RULES = {
  *farm({ crops, weathers, forecasts }, { unless, known, hundred }) {
    for (const [index, { weatherFactors }] of crops.entries()) {
      const at = ['crops', index, 'weatherFactors'];
      for (const id of Object.keys(weatherFactors)) yield* known('weathers', id, [...at, id]);
      for (const { id } of weathers)
        yield* unless(
          Object.hasOwn(weatherFactors, id),
          at,
          `Add a factor for the weather "${id}".`,
        );
    }
    yield* hundred(
      forecasts.map(({ chance }) => chance),
      ['forecasts'],
    );
    for (const [index, { weatherChances }] of forecasts.entries()) {
      const at = ['forecasts', index, 'weatherChances'];
      for (const id of Object.keys(weatherChances)) yield* known('weathers', id, [...at, id]);
      yield* hundred(Object.values(weatherChances), at);
    }
  },

  *simulation({ areasHa, maxAreasHa, news, ranks }, { unless, known, rising }) {
    yield* rising(
      areasHa,
      ['areasHa'],
      'List the areas from smallest to largest, with a decimal point.',
    );
    for (const [id, areaHa] of Object.entries(maxAreasHa)) {
      yield* known('crops', id, ['maxAreasHa', id]);
      yield* unless(areaHa >= areasHa[0], ['maxAreasHa', id], 'This is below the smallest area.');
    }
    for (const [index, { crop }] of news.entries())
      yield* known('crops', crop, ['news', index, 'crop']);
    yield* unless(ranks[0].fromCash === 0, ['ranks', 0], 'The first rank starts from 0.');
    yield* rising(
      ranks.map(({ fromCash }) => fromCash),
      ['ranks'],
      'Each rank needs more cash than the one before.',
    );
  },

  *cooperative({ crops, seasons }, { unless, known }) {
    for (const [index, id] of crops.entries()) yield* known('crops', id, ['crops', index]);
    for (const [index, { choices }] of seasons.entries()) {
      const hasWiseChoice = choices.some(({ hasBonus, hasSaving }) => hasBonus && hasSaving);
      yield* unless(
        hasWiseChoice,
        ['seasons', index, 'choices'],
        'One choice must keep both the bonus and the saving.',
      );
    }
  },

  *accounting({ exercises }, { unless }) {
    for (const [index, exercise] of exercises.entries()) {
      for (const kind of ['income', 'expense']) {
        yield* unless(
          listKinds(exercise).includes(kind),
          ['exercises', index],
          `This exercise has no ${kind}.`,
        );
      }
    }
  },
};

/** The faults of one file that has passed its schema. `farm` is the data of farm.yaml. */
export const checkScenario = (name, source, farm) => [
  ...findRepeatedIds(source.faultAt, source.data),
  ...RULES[name](source.data, createRules(source, farm)),
];

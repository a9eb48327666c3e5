import { isDay } from '../../utils/dates.js';
import {
  ACTIVITY_TYPES,
  CATEGORIES,
  CYCLE_STATUSES,
  EVENT_TYPES,
  KINDS,
  LIMITS,
  SEXES,
  SHEEP_STATUSES,
} from '../farm/vocabulary.js';
import { LEARNER_SYMBOLS, MAX_LEARNERS } from '../learn/learners.js';

// Plain predicates rather than Yup: a backup can hold half a million values.

export const isObject = (value) =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
export const isInstant = (value) =>
  (isString(value) || Number.isFinite(value)) && !Number.isNaN(new Date(value).getTime());

const isString = (value) => typeof value === 'string';
const isBoolean = (value) => typeof value === 'boolean';
const isDate = (value) => isString(value) && isDay(value);
// Ids are used as keys of plain objects, where 'constructor' would always be found.
const isId = (value) => isString(value) && /^[\w:-]{1,80}$/.test(value) && !(value in {});

const optional = (check) => (value) => value === null || check(value);
const oneOf = (options) => (value) => options.includes(value);
const text = (max) => (value) => isString(value) && value.length > 0 && value.length <= max;
const upTo = (max) => (value) => Number.isFinite(value) && value > 0 && value <= max;
const isAmount = (value) => Number.isInteger(value) && value > 0 && value <= LIMITS.amountFcfa;

function shape(fields) {
  const checks = Object.entries(fields);
  return (value) => isObject(value) && checks.every(([name, check]) => check(value[name], value));
}

const mapOf = (check) => (value) =>
  isObject(value) && Object.keys(value).every((key) => !(key in {}) && check(value[key], key));

function tableOf(fields) {
  const isRecord = shape({ id: isId, createdAt: Number.isFinite, ...fields });
  return mapOf((record, key) => isRecord(record) && record.id === key);
}

function isJsonObject(value) {
  try {
    return isString(value) && isObject(JSON.parse(value));
  } catch {
    return false;
  }
}

const isNotes = optional(text(LIMITS.notes));
const isWeight = upTo(LIMITS.weightKg);
const isLearner = shape({ id: isId, name: isString, symbol: oneOf(LEARNER_SYMBOLS) });

/** Each field of each slice that a backup holds, at the slice's current version. */
export const SLICE_SHAPES = {
  farm: {
    plots: tableOf({ name: text(LIMITS.name), areaHa: upTo(LIMITS.areaHa), notes: isNotes }),
    cycles: tableOf({
      plotId: isId,
      crop: text(LIMITS.name),
      areaHa: upTo(LIMITS.areaHa),
      sowingDate: isDate,
      expectedHarvestDate: optional(isDate),
      status: oneOf(CYCLE_STATUSES),
      yieldKg: optional(upTo(Infinity)),
    }),
    activities: tableOf({
      cycleId: isId,
      type: oneOf(ACTIVITY_TYPES),
      date: isDate,
      isPlanned: isBoolean,
      quantity: optional(upTo(LIMITS.quantity)),
      unit: optional(text(LIMITS.shortText)),
      costFcfa: optional(isAmount),
      transactionId: optional(isId),
    }),
    sheep: tableOf({
      tag: text(LIMITS.shortText),
      sex: oneOf(SEXES),
      birthDate: optional(isDate),
      motherId: optional(isId),
      status: oneOf(SHEEP_STATUSES),
      notes: isNotes,
    }),
    sheepEvents: tableOf({
      sheepId: isId,
      type: oneOf(EVENT_TYPES),
      date: isDate,
      weightKg: (value, { type }) => isWeight(value) || (value === null && type !== 'weighing'),
      amountFcfa: optional(isAmount),
      notes: isNotes,
      transactionId: optional(isId),
    }),
    transactions: tableOf({
      date: isDate,
      kind: oneOf(KINDS),
      category: (value, { kind }) => CATEGORIES[kind].includes(value),
      amountFcfa: isAmount,
      label: (value) => isString(value) && value.length <= LIMITS.name,
      source: oneOf(['manual', 'activity', 'sheep_event']),
      sourceId: optional(isId),
      isPlanned: (value, { source }) =>
        value === false || (value === true && source === 'activity'),
    }),
  },
  learners: {
    all: (all) =>
      Array.isArray(all) &&
      all.length <= MAX_LEARNERS &&
      all.every(isLearner) &&
      new Set(all.map(({ id }) => id)).size === all.length,
    currentId: isId,
  },
  progress: {
    lessons: mapOf(
      mapOf(
        shape({
          lessonId: isString,
          completed: isBoolean,
          bestQuizScore: optional((score) => Number.isFinite(score) && score >= 0 && score <= 100),
          isListened: isBoolean,
          isTaskDone: isBoolean,
          updatedAt: isInstant,
        }),
      ),
    ),
    places: mapOf(shape({ lessonId: isString, sentenceId: optional(isString) })),
    attempts: mapOf(mapOf(shape({ answers: mapOf(isString) }))),
    reviews: mapOf(
      mapOf(
        shape({
          lessonId: isString,
          questionId: isString,
          step: Number.isInteger,
          isMissed: isBoolean,
          dueOn: optional(isDate),
        }),
      ),
    ),
  },
  games: {
    saves: mapOf(
      shape({
        id: isString,
        learnerId: isId,
        game: oneOf(['simulation', 'cooperative', 'accounting']),
        slot: Number.isInteger,
        stateJson: isJsonObject,
        score: Number.isFinite,
        updatedAt: isInstant,
      }),
    ),
    bestScores: mapOf(mapOf(Number.isFinite)),
  },
};

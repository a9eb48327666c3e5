import { isDay } from '../../utils/dates.js';
import { mapValues, pickKeys } from '../../utils/lists.js';
import { isFlag, isObject, isText, oneOf, orNull, shape } from '../../utils/shapes.js';
import { applyChanges, put } from '../farm/tables.js';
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

// Date would read '01/02/2027' as the second of January.
export const isInstant = (value) =>
  (isText(value) ? isDay(value.slice(0, 10)) : Number.isFinite(value)) &&
  !Number.isNaN(new Date(value).getTime());

const isDate = (value) => isText(value) && isDay(value);
// Ids are used as keys of plain objects, where 'constructor' would always be found.
const isId = (value) => isText(value) && /^[\w:-]{1,80}$/.test(value) && !(value in {});

const text = (max) => (value) => isText(value) && value.length > 0 && value.length <= max;
const upTo = (max) => (value) => Number.isFinite(value) && value > 0 && value <= max;
const isAmount = (value) => Number.isInteger(value) && value > 0 && value <= LIMITS.amountFcfa;

const mapOf = (check) => (value) =>
  isObject(value) && Object.keys(value).every((key) => !(key in {}) && check(value[key], key));

function recordsOf(fields) {
  const isRecord = shape(fields);
  return mapOf((record, key) => isRecord(record) && record.id === key);
}

const isNotes = orNull(text(LIMITS.notes));
const isWeight = upTo(LIMITS.weightKg);
const isLearner = shape({ id: isId, name: isText, symbol: oneOf(LEARNER_SYMBOLS) });

const IDENTITY = { id: isId, createdAt: Number.isFinite };

const RECORD_FIELDS = {
  plots: { ...IDENTITY, name: text(LIMITS.name), areaHa: upTo(LIMITS.areaHa), notes: isNotes },
  cycles: {
    ...IDENTITY,
    plotId: isId,
    crop: text(LIMITS.name),
    areaHa: upTo(LIMITS.areaHa),
    sowingDate: isDate,
    expectedHarvestDate: orNull(isDate),
    status: oneOf(CYCLE_STATUSES),
    yieldKg: orNull(upTo(Infinity)),
  },
  activities: {
    ...IDENTITY,
    cycleId: isId,
    type: oneOf(ACTIVITY_TYPES),
    date: isDate,
    isPlanned: isFlag,
    quantity: orNull(upTo(LIMITS.quantity)),
    unit: orNull(text(LIMITS.shortText)),
    costFcfa: orNull(isAmount),
    transactionId: orNull(isId),
  },
  sheep: {
    ...IDENTITY,
    tag: text(LIMITS.shortText),
    sex: oneOf(SEXES),
    birthDate: orNull(isDate),
    motherId: orNull(isId),
    status: oneOf(SHEEP_STATUSES),
    notes: isNotes,
  },
  sheepEvents: {
    ...IDENTITY,
    sheepId: isId,
    type: oneOf(EVENT_TYPES),
    date: isDate,
    weightKg: (value, { type }) => isWeight(value) || (value === null && type !== 'weighing'),
    amountFcfa: orNull(isAmount),
    notes: isNotes,
    transactionId: orNull(isId),
  },
  transactions: {
    ...IDENTITY,
    date: isDate,
    kind: oneOf(KINDS),
    category: (value, { kind }) => CATEGORIES[kind].includes(value),
    amountFcfa: isAmount,
    label: (value) => isText(value) && value.length <= LIMITS.name,
    source: oneOf(['manual', 'activity', 'sheep_event']),
    sourceId: orNull(isId),
    isPlanned: (value, { source }) => value === false || (value === true && source === 'activity'),
  },
};

/** A well-formed farm, less any field that Nuku does not write: no limit would bound its size. */
export const dropUnknownFields = (farm) =>
  applyChanges(
    farm,
    Object.entries(RECORD_FIELDS).flatMap(([table, fields]) => {
      const count = Object.keys(fields).length;
      return Object.values(farm[table])
        .filter((record) => Object.keys(record).length > count)
        .map((record) => put(table, pickKeys(record, Object.keys(fields))));
    }),
  );

/** Each field of each slice that a backup holds, at the slice's current version. */
export const SLICE_SHAPES = {
  farm: mapValues(RECORD_FIELDS, recordsOf),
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
          lessonId: isText,
          completed: isFlag,
          bestQuizScore: orNull((score) => Number.isFinite(score) && score >= 0 && score <= 100),
          isListened: isFlag,
          isTaskDone: isFlag,
          updatedAt: isInstant,
        }),
      ),
    ),
    places: mapOf(shape({ lessonId: isText, sentenceId: orNull(isText) })),
    attempts: mapOf(mapOf(shape({ answers: mapOf(isText) }))),
    reviews: mapOf(
      mapOf(
        shape({
          lessonId: isText,
          questionId: isText,
          step: Number.isInteger,
          isMissed: isFlag,
          dueOn: orNull(isDate),
        }),
      ),
    ),
  },
  games: {
    saves: mapOf(
      shape({
        id: isText,
        learnerId: isId,
        game: oneOf(['simulation', 'cooperative', 'accounting']),
        slot: Number.isInteger,
        stateJson: isText,
        score: Number.isFinite,
        updatedAt: isInstant,
      }),
    ),
    bestScores: mapOf(mapOf(Number.isFinite)),
  },
};

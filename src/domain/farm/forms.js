import { object } from 'yup';
import { formatNumber } from '../../utils/formatNumbers.js';
import { mapValues } from '../../utils/lists.js';
import { findDeleteConflicts, findSaveConflicts } from './conflicts.js';
import { cycleOn } from './crops.js';
import { choice, day, francs, measure, pastDay, required, text } from './fields.js';
import { isEventAllowed, isNewTagNeeded } from './flock.js';
import { recogniseCrop } from './text.js';
import {
  ACTIVITY_TYPES,
  CATEGORIES,
  CYCLE_STATUSES,
  EVENT_BOOKINGS,
  EVENT_TYPES,
  KINDS,
  LIMITS,
  SEXES,
} from './vocabulary.js';

const blank = (...names) => Object.fromEntries(names.map((name) => [name, null]));
const area = () => required(measure('areaHa', 'ha'));
const tag = () => required(text(LIMITS.shortText));

const NEW_RECORDS = {
  plots: () => blank('name', 'areaHa', 'notes'),
  cycles: ({ farm, parentId, today }) => ({
    ...blank('crop', 'expectedHarvestDate', 'yieldKg'),
    plotId: parentId,
    areaHa: farm.plots[parentId].areaHa,
    sowingDate: today,
    status: 'growing',
  }),
  activities: ({ parentId, today }) => ({
    ...blank('type', 'quantity', 'unit', 'costFcfa', 'transactionId'),
    cycleId: parentId,
    date: today,
    isPlanned: false,
  }),
  sheep: () => ({ ...blank('tag', 'sex', 'birthDate', 'motherId', 'notes'), status: 'active' }),
  sheepEvents: ({ farm, parentId, today }) => ({
    ...blank('weightKg', 'amountFcfa', 'notes', 'transactionId'),
    sheepId: parentId,
    type: farm.sheep[parentId].status === 'active' ? null : 'other',
    date: today,
  }),
  transactions: ({ today }) => ({
    ...blank('kind', 'amountFcfa', 'sourceId'),
    category: 'other',
    label: '',
    date: today,
    source: 'manual',
    isPlanned: false,
  }),
};

// Each form's fields in the order shown. A field is false while the other answers leave it out.
const FIELDS = {
  plots: () => ({
    name: required(text(LIMITS.name)),
    areaHa: area(),
    notes: text(LIMITS.notes),
  }),
  cycles({ status, sowingDate }, { record, today }) {
    const isDayKept = record.status === status || status === 'abandoned';
    return {
      crop: required(text(LIMITS.name)).transform((name) => name && recogniseCrop(name)),
      areaHa: area(),
      status: choice(CYCLE_STATUSES),
      sowingDate: required(
        status === 'planned' ? day() : pastDay(today, isDayKept && record.sowingDate),
      ),
      expectedHarvestDate: day().test(
        'order',
        'beforeSowing',
        (value) => !value || value >= sowingDate,
      ),
    };
  },
  activities: ({ type, isPlanned }, { record, today }) => ({
    type: choice(ACTIVITY_TYPES),
    isPlanned: choice([false, true]),
    date: required(isPlanned ? day() : pastDay(today, !record.isPlanned && record.date)),
    costFcfa: francs(),
    quantity: measure('quantity', type === 'harvest' && 'kg'),
    unit: type !== 'harvest' && text(LIMITS.shortText),
  }),
  sheep: (values, { record, today }) => ({
    tag: tag(),
    sex: choice(SEXES),
    birthDate: pastDay(today, record.birthDate),
    motherId: text(Infinity),
    notes: text(LIMITS.notes),
  }),
  sheepEvents({ type }, { farm, record, today }) {
    const before = farm.sheepEvents[record.id];
    return {
      type: choice(
        EVENT_TYPES.filter((each) => isEventAllowed(farm.sheep[record.sheepId], each, before)),
      ),
      newTag: isNewTagNeeded(farm.sheep, { before, after: { type } }) && tag(),
      date: required(pastDay(today, record.date)),
      weightKg:
        ['birth', 'weighing'].includes(type) &&
        required(measure('weightKg', 'kg'), type === 'weighing'),
      amountFcfa: type in EVENT_BOOKINGS && francs(),
      notes: required(text(LIMITS.notes), type === 'other'),
    };
  },
  transactions: ({ kind }, { record, today }) => ({
    kind: choice(KINDS),
    amountFcfa: required(francs()),
    category: KINDS.includes(kind) && choice(CATEGORIES[kind]),
    date: required(pastDay(today, record.date)),
    label: text(LIMITS.name).transform((label) => label ?? ''),
  }),
};

const toTyped = (value) => (typeof value === 'number' ? formatNumber(value) : (value ?? ''));

/** The form of the record with this id, or of a new one under `parentId` if there is none. */
export function openForm({ farm, table, id, parentId, today, createdAt }) {
  const stored = farm[table][id];
  const record = stored ?? { id, createdAt, ...NEW_RECORDS[table]({ farm, parentId, today }) };
  const shown = table === 'cycles' ? cycleOn(record, today) : record;
  return {
    farm,
    table,
    today,
    record,
    isNew: !stored,
    values: { ...mapValues(shown, toTyped), newTag: '' },
  };
}

const onlyShown = (fields) =>
  Object.fromEntries(Object.entries(fields).filter(([, schema]) => schema));

/** What a screen needs to draw each field. */
export const describeFields = (form, values) =>
  Object.entries(onlyShown(FIELDS[form.table](values, form))).map(([name, schema]) => {
    const { nullable, oneOf, tests } = schema.describe();
    const maxLength =
      schema.type === 'string'
        ? tests.find((test) => test.name === 'max')?.params.max
        : LIMITS.shortText;
    return { name, isOptional: nullable, options: oneOf, maxLength };
  });

function cast(fields, values) {
  try {
    return {
      answers: object(fields).validateSync(values, { abortEarly: false, stripUnknown: true }),
    };
  } catch (error) {
    if (!error.inner) throw error;
    return {
      problems: Object.fromEntries(
        error.inner.map(({ path, message }) => [path, message]).reverse(),
      ),
    };
  }
}

/** Gives `problems` by field and, when there are none, the `request` for planSave. */
export function readForm(form, values) {
  const { farm, table } = form;
  const fields = FIELDS[table](values, form);
  const { answers, problems } = cast(onlyShown(fields), values);
  if (problems) return { problems };
  const { newTag, ...record } = { ...form.record, ...blank(...Object.keys(fields)), ...answers };
  if (record.type === 'harvest') record.unit = 'kg';
  const request = { table, record, newTag };
  return { request, problems: findSaveConflicts(farm, request) };
}

export const isTagAskedOnDeletion = (farm, table, id) =>
  table === 'sheepEvents' && isNewTagNeeded(farm.sheep, { before: farm[table][id] });

/** The same as readForm, for planDeletion. */
export function readDeletion(farm, table, id, values) {
  const { answers, problems } = cast(
    isTagAskedOnDeletion(farm, table, id) ? { newTag: tag() } : {},
    values,
  );
  if (problems) return { problems };
  const request = { table, id, ...answers };
  return { request, problems: findDeleteConflicts(farm, request) };
}

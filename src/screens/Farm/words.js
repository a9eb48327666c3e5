import { CROPS, LIMITS } from '../../domain/farm/vocabulary.js';
import { formatNumber } from '../../utils/formatNumbers.js';
import { mapValues } from '../../utils/lists.js';

// The icon of each value that a record's lists can take. Its name is farm.words.<value>.
const ICONS = {
  planned: 'time',
  growing: 'leaf',
  harvested: 'basket',
  abandoned: 'close-circle',
  done: 'checkmark-done',
  ploughing: 'reorder-four',
  sowing: 'apps',
  weeding: 'hoe',
  fertilising: 'bag',
  treatment: 'bug',
  harvest: 'basket',
  other: 'ellipsis-horizontal-circle',
  F: 'female',
  M: 'male',
  active: 'home',
  sold: 'cash',
  dead: 'close-circle',
  birth: 'heart',
  vaccination: 'eyedrop',
  deworming: 'flask',
  weighing: 'scale',
  sale: 'cash',
  death: 'close-circle',
  note: 'document-text',
  income: 'add-circle',
  expense: 'remove-circle',
  crop_sale: 'storefront',
  sheep_sale: 'sheep',
  support: 'gift',
  labour: 'people',
  transport: 'bus',
  tools: 'hammer',
  animal_purchase: 'sheep',
  animal_care: 'medkit',
};

const TONES = {
  planned: 'warning',
  growing: 'success',
  active: 'success',
  abandoned: 'error',
  dead: 'error',
};

/** A value as an option of ChoiceChips, or as the props of a Pill. */
export const word = (t, value) => ({
  value,
  label: t(`farm.words.${value}`),
  icon: CROPS.includes(value) ? value : ICONS[value],
  tone: TONES[value],
});

export const cropWord = (t, crop) =>
  CROPS.includes(crop) ? word(t, crop) : { label: crop, icon: 'leaf' };

export const eventWord = (t, type) => ({
  ...word(t, type === 'other' ? 'note' : type),
  value: type,
});

export const planningWord = (t, isPlanned) => ({
  ...word(t, isPlanned ? 'planned' : 'done'),
  value: isPlanned,
});

export const nameMonth = (t, month) =>
  t(`farm.months.m${month.slice(5)}`, { year: month.slice(0, 4) });

const LIMIT_TEXTS = mapValues(LIMITS, (limit) => formatNumber(limit));

export const explain = (t, problem) => problem && t(`farm.problems.${problem}`, LIMIT_TEXTS);

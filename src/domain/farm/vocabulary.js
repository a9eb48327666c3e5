export const LIMITS = {
  amountFcfa: 100_000_000,
  areaHa: 1000,
  weightKg: 200,
  quantity: 10_000_000,
  shortText: 20,
  name: 60,
  notes: 200,
  // With the lengths above, this keeps the largest possible backup small enough to restore.
  records: 50_000,
};

/** Each known crop, with the French names under which it may be typed. */
export const CROP_NAMES = {
  rice: ['riz', 'paddy', 'riz paddy'],
  cocoa: ['cacao', 'cacaoyer'],
  maize: ['mais'],
  tomato: ['tomate'],
  chilli: ['piment'],
  onion: ['oignon'],
  okra: ['gombo'],
  cassava: ['manioc'],
  yam: ['igname'],
  soya: ['soja'],
};

export const CROPS = Object.keys(CROP_NAMES);
export const CYCLE_STATUSES = ['planned', 'growing', 'harvested', 'abandoned'];
export const ACTIVITY_TYPES = [
  'ploughing',
  'sowing',
  'weeding',
  'fertilising',
  'treatment',
  'harvest',
  'other',
];
export const SEXES = ['F', 'M'];
export const SHEEP_STATUSES = ['active', 'sold', 'dead'];

/** An event of type `other` is a note. */
export const EVENT_TYPES = [
  'birth',
  'vaccination',
  'deworming',
  'weighing',
  'sale',
  'death',
  'other',
];

/** The events that can carry an amount, and what it is booked as. */
export const EVENT_BOOKINGS = {
  sale: { kind: 'income', category: 'sheep_sale' },
  vaccination: { kind: 'expense', category: 'animal_care' },
  deworming: { kind: 'expense', category: 'animal_care' },
};

export const CATEGORIES = {
  income: ['crop_sale', 'sheep_sale', 'support', 'other'],
  expense: [
    ...ACTIVITY_TYPES.filter((type) => type !== 'other'),
    ...['labour', 'transport', 'tools', 'animal_purchase', 'animal_care', 'other'],
  ],
};

export const KINDS = Object.keys(CATEGORIES);

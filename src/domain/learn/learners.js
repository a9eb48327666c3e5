export const LEARNER_SYMBOLS = [
  'sunny',
  'leaf',
  'water',
  'star',
  'fish',
  'flower',
  'moon',
  'heart',
  'bicycle',
  'football',
  'musical-notes',
  'umbrella',
];

export const MAX_LEARNERS = LEARNER_SYMBOLS.length;
export const MAX_NAME_LENGTH = 40;

/** The learner whom every phone starts with, so that first launch asks for no name. */
export const FIRST_LEARNER = { id: 'first', name: '', symbol: LEARNER_SYMBOLS[0] };

/** A symbol stands for one learner only, since it is all that a non-reader goes by. */
export const listFreeSymbols = (learners, learnerId) =>
  LEARNER_SYMBOLS.filter(
    (symbol) => !learners.some((other) => other.id !== learnerId && other.symbol === symbol),
  );

/** The ids of the learners who have progress or a game, each once. */
export const listOwnerIds = (progress, games) => [
  ...new Set([
    ...[...Object.values(progress), games.bestScores].flatMap(Object.keys),
    ...Object.values(games.saves).map(({ learnerId }) => learnerId),
  ]),
];

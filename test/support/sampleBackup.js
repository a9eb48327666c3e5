import { writeBackup } from '../../src/domain/backup/backupFile.js';
import { FIRST_LEARNER } from '../../src/domain/learn/learners.js';

export const FIRST_VERSIONS = { farm: 1, learners: 1, progress: 1, games: 1 };

const NEW_PHONE = {
  learners: { all: [FIRST_LEARNER], currentId: FIRST_LEARNER.id },
  progress: { lessons: {}, places: {}, attempts: {}, reviews: {} },
  games: { saves: {}, bestScores: {} },
};

/** The text of a backup that holds a farm, and any other slices given. */
export const sampleBackup = (slices) =>
  writeBackup({ ...NEW_PHONE, ...slices }, FIRST_VERSIONS, new Date('2027-01-01T12:00:00Z'));

const updatedAt = '2027-01-01T08:00:00.000Z';
const lessonId = 'rice-seed';

/** A second learner, part-way through a course. */
export const LEARNING = {
  learners: {
    all: [FIRST_LEARNER, { id: 'second', name: 'Ɛsɔ', symbol: 'star' }],
    currentId: 'second',
  },
  progress: {
    lessons: {
      second: {
        [lessonId]: {
          lessonId,
          completed: true,
          bestQuizScore: 80,
          isListened: true,
          isTaskDone: false,
          updatedAt,
        },
      },
    },
    places: { second: { lessonId, sentenceId: null } },
    attempts: {},
    reviews: {},
  },
  games: {
    saves: {
      'second/simulation/1': {
        id: 'second/simulation/1',
        learnerId: 'second',
        game: 'simulation',
        slot: 1,
        stateJson: '{}',
        score: 0,
        updatedAt,
      },
    },
    bestScores: { second: { accounting: 90 } },
  },
};

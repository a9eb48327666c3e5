import { mapValues, sumBy } from '../../utils/lists.js';
import { EMPTY_FARM } from '../farm/tables.js';

export const BACKUP_SLICES = ['farm', 'learners', 'progress', 'games'];

const sizeOf = (table) => Object.keys(table).length;

/** How many of each thing the slices hold. */
export const countContents = ({ farm, learners, progress, games }) => ({
  ...mapValues(EMPTY_FARM, (_, table) => sizeOf(farm[table])),
  learners: learners.all.length,
  lessons: sumBy(Object.values(progress.lessons), sizeOf),
  saves: sizeOf(games.saves),
});

/** A new phone already has one learner. */
export const hasContents = (slices) => sumBy(Object.values(countContents(slices)), Number) > 1;

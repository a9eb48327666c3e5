import { isHarvest, isUnderWay } from './crops.js';
import {
  isEventAllowed,
  isExit,
  isNewTagNeeded,
  isTagTaken,
  listPossibleMothers,
} from './flock.js';
import { listWhere } from './tables.js';

const isBefore = (day, other) => Boolean(day && other) && day < other;

const isTagClash = (flock, edit, newTag) =>
  isNewTagNeeded(flock, edit) &&
  (!newTag || isTagTaken(flock, { id: edit.before.sheepId, tag: newTag }));

function checkSheep(farm, sheep) {
  const { id, motherId, birthDate } = sheep;
  const lambs = listWhere(farm.sheep, 'motherId', id);
  const isMotherWrong =
    motherId && !listPossibleMothers(farm.sheep, id).some((ewe) => ewe.id === motherId);
  const laterDays = [
    ...lambs.map((lamb) => lamb.birthDate),
    ...listWhere(farm.sheepEvents, 'sheepId', id).map(({ date }) => date),
  ];
  return [
    ['tag', 'tagTaken', sheep.status === 'active' && isTagTaken(farm.sheep, sheep)],
    ['sex', 'hasLambs', sheep.sex === 'M' && lambs.length > 0],
    ['motherId', 'notMother', isMotherWrong],
    ['birthDate', 'beforeMother', isBefore(birthDate, farm.sheep[motherId]?.birthDate)],
    ['birthDate', 'afterEvents', laterDays.some((day) => isBefore(day, birthDate))],
  ];
}

const isAfterExit = (event, exit) =>
  isExit(exit) && event.type !== 'other' && isBefore(exit.date, event.date);

function checkEvent(farm, event, newTag) {
  const sheep = farm.sheep[event.sheepId];
  const before = farm.sheepEvents[event.id];
  const isAllowed = isEventAllowed(sheep, event.type, before);
  const others = listWhere(farm.sheepEvents, 'sheepId', sheep.id).filter(
    ({ id }) => id !== event.id,
  );
  return [
    ['type', 'notesOnly', !isAllowed],
    ['date', 'beforeEvents', isAllowed && others.some((other) => isAfterExit(other, event))],
    ['date', 'afterExit', isAllowed && others.some((other) => isAfterExit(event, other))],
    ['date', 'beforeBirth', isBefore(event.date, sheep.birthDate)],
    ['newTag', 'tagTaken', isTagClash(farm.sheep, { before, after: event }, newTag)],
  ];
}

const isEarlyHarvest = (activity, cycle) => isHarvest(activity) && activity.date < cycle.sowingDate;

// An area that is already stored stays valid: a plot may have shrunk since an old crop.
const isAreaNew = (table, { id, areaHa }) => areaHa !== table[id]?.areaHa;

function checkPlot(farm, plot) {
  const isTooSmall = listWhere(farm.cycles, 'plotId', plot.id).some(
    (cycle) => isUnderWay(cycle) && cycle.areaHa > plot.areaHa,
  );
  return [['areaHa', 'underCycle', isTooSmall && isAreaNew(farm.plots, plot)]];
}

function checkCycle(farm, cycle) {
  const isTooLarge = cycle.areaHa > farm.plots[cycle.plotId].areaHa;
  const activities = listWhere(farm.activities, 'cycleId', cycle.id);
  return [
    ['areaHa', 'overPlot', isTooLarge && isAreaNew(farm.cycles, cycle)],
    ['sowingDate', 'afterHarvest', activities.some((each) => isEarlyHarvest(each, cycle))],
  ];
}

const CHECKS = {
  plots: checkPlot,
  cycles: checkCycle,
  activities: (farm, activity) => [
    ['date', 'beforeSowing', isEarlyHarvest(activity, farm.cycles[activity.cycleId])],
  ],
  sheep: checkSheep,
  sheepEvents: checkEvent,
  transactions: () => [],
};

const toProblems = (checks) => Object.fromEntries(checks.filter(([, , isBroken]) => isBroken));

/** What stands between a well-formed record and the rest of the farm, as { field: problem }. */
export const findSaveConflicts = (farm, { table, record, newTag }) =>
  toProblems(CHECKS[table](farm, record, newTag));

export const findDeleteConflicts = (farm, { table, id, newTag }) =>
  table === 'sheepEvents' && isTagClash(farm.sheep, { before: farm[table][id] }, newTag)
    ? { newTag: 'tagTaken' }
    : {};

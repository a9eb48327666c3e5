import { sumBy } from '../../utils/lists.js';
import { findDeleteConflicts, findSaveConflicts } from './conflicts.js';
import { isHarvest, settleCycle } from './crops.js';
import { isExit, statusAfter } from './flock.js';
import { deriveTransaction } from './linkedTransactions.js';
import { applyChanges, drop, listWhere, put, TABLES } from './tables.js';
import { LIMITS } from './vocabulary.js';

// One save or deletion becomes one list of changes, with all that follows from it.

const refusal = (problem) => Object.assign(new Error(`Refused: ${problem}`), { problem });

function refuseIfBroken(record, conflicts) {
  if (record.sourceId) throw refusal('linked');
  const [problem] = Object.values(conflicts);
  if (problem) throw refusal(problem);
}

const dropLinked = (record) =>
  record?.transactionId ? [drop('transactions', record.transactionId)] : [];

const dropSource = (table) => (record) => [drop(table, record.id), ...dropLinked(record)];

const putSource = (farm, table) => (record) => {
  const transaction = deriveTransaction(farm, table, record);
  return [
    put(table, { ...record, transactionId: transaction?.id ?? null }),
    ...(transaction ? [put('transactions', transaction)] : dropLinked(farm[table][record.id])),
  ];
};

const activitiesOnPlot = (farm, plotId) =>
  Object.values(farm.activities).filter(({ cycleId }) => farm.cycles[cycleId].plotId === plotId);

const eventsOfSheep = (farm, sheepId) => listWhere(farm.sheepEvents, 'sheepId', sheepId);

function followHarvest(farm, edit) {
  if (!isHarvest(edit.before) && !isHarvest(edit.after)) return [];
  const { id, cycleId } = edit.after ?? edit.before;
  const others = listWhere(farm.activities, 'cycleId', cycleId).filter((other) => other.id !== id);
  return [put('cycles', settleCycle(farm.cycles[cycleId], [...others, edit.after], edit))];
}

function followExit(farm, { before, after }, newTag) {
  if (!isExit(before) && !isExit(after)) return [];
  const sheep = farm.sheep[(after ?? before).sheepId];
  return SAVES.sheep(farm, { ...sheep, status: statusAfter(after), tag: newTag ?? sheep.tag });
}

/** Saves a plot or a sheep, whose name is the label of the transactions that come from it. */
const saveNamed = (table, field, sourceTable, listSources) => (farm, record) => {
  const change = put(table, record);
  const before = farm[table][record.id];
  if (!before || before[field] === record[field]) return [change];
  const sources = listSources(farm, record.id).filter(({ transactionId }) => transactionId);
  return [change, ...sources.flatMap(putSource(applyChanges(farm, [change]), sourceTable))];
};

const SAVES = {
  plots: saveNamed('plots', 'name', 'activities', activitiesOnPlot),
  cycles: (farm, cycle) => [put('cycles', cycle)],
  activities: (farm, after) => [
    ...followHarvest(farm, { before: farm.activities[after.id], after }),
    ...putSource(farm, 'activities')(after),
  ],
  sheep: saveNamed('sheep', 'tag', 'sheepEvents', eventsOfSheep),
  // The event's own changes come last, so that they win over a relabelling of its old self.
  sheepEvents(farm, after, newTag) {
    const followed = followExit(farm, { before: farm.sheepEvents[after.id], after }, newTag);
    return [...followed, ...putSource(applyChanges(farm, followed), 'sheepEvents')(after)];
  },
  transactions: (farm, transaction) => [put('transactions', transaction)],
};

const DELETIONS = {
  plots: (farm, { id }) => [
    drop('plots', id),
    ...listWhere(farm.cycles, 'plotId', id).map((cycle) => drop('cycles', cycle.id)),
    ...activitiesOnPlot(farm, id).flatMap(dropSource('activities')),
  ],
  cycles: (farm, { id }) => [
    drop('cycles', id),
    ...listWhere(farm.activities, 'cycleId', id).flatMap(dropSource('activities')),
  ],
  activities: (farm, before) => [
    ...followHarvest(farm, { before }),
    ...dropSource('activities')(before),
  ],
  sheep: (farm, { id }) => [
    drop('sheep', id),
    ...listWhere(farm.sheep, 'motherId', id).map((lamb) =>
      put('sheep', { ...lamb, motherId: null }),
    ),
    ...eventsOfSheep(farm, id).flatMap(dropSource('sheepEvents')),
  ],
  sheepEvents: (farm, before, newTag) => [
    ...followExit(farm, { before }, newTag),
    ...dropSource('sheepEvents')(before),
  ],
  transactions: (farm, { id }) => [drop('transactions', id)],
};

export const countRecords = (farm) => sumBy(TABLES, (table) => Object.keys(farm[table]).length);

/** Throws an error with a `problem` if the farm's rules refuse the record. */
export function planSave(farm, request) {
  const { table, record, newTag } = request;
  refuseIfBroken(record, findSaveConflicts(farm, request));
  const changes = SAVES[table](farm, record, newTag);
  const added = changes.filter((change) => change.record && !farm[change.table][change.id]).length;
  if (added && countRecords(farm) + added > LIMITS.records) throw refusal('farmFull');
  return changes;
}

export function planDeletion(farm, request) {
  const { table, id, newTag } = request;
  const record = farm[table][id];
  if (!record) return [];
  refuseIfBroken(record, findDeleteConflicts(farm, request));
  return DELETIONS[table](farm, record, newTag);
}

/** What would go with a record: how many others of each table, and the money of each kind. */
export function describeDeletion(farm, table, id) {
  const counts = {};
  const money = { income: 0, expense: 0 };
  for (const change of DELETIONS[table](farm, farm[table][id])) {
    if (change.record) continue;
    if (change.table === 'transactions') {
      const { kind, amountFcfa } = farm.transactions[change.id];
      money[kind] += amountFcfa;
    } else if (change.table !== table) {
      counts[change.table] = (counts[change.table] ?? 0) + 1;
    }
  }
  return { counts, money };
}

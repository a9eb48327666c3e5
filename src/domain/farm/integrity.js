import { sumYield } from './crops.js';
import { isExit, statusAfter } from './flock.js';
import { deriveTransaction, SOURCE_TABLES } from './linkedTransactions.js';
import { groupBy } from './ordering.js';
import { listWhere } from './tables.js';
import { tagKey } from './text.js';

const REFERENCES = [
  ['cycles', 'plotId', 'plots'],
  ['activities', 'cycleId', 'cycles'],
  ['sheep', 'motherId', 'sheep'],
  ['sheepEvents', 'sheepId', 'sheep'],
];

const hasNoOrphan = (farm) =>
  REFERENCES.every(([table, field, parents]) =>
    Object.values(farm[table]).every(
      (record) => record[field] === null || farm[parents][record[field]],
    ),
  );

function hasUniqueTags(farm) {
  const tags = listWhere(farm.sheep, 'status', 'active').map(({ tag }) => tagKey(tag));
  return new Set(tags).size === tags.length;
}

function isBooked(farm, table, record) {
  const derived = deriveTransaction(farm, table, record);
  if (!derived) return record.transactionId === null;
  const stored = farm.transactions[record.transactionId];
  return Object.keys(derived).every((field) => derived[field] === stored?.[field]);
}

const hasSource = (farm, { id, source, sourceId }) =>
  source === 'manual'
    ? sourceId === null
    : farm[SOURCE_TABLES[source]][sourceId]?.transactionId === id;

const hasMatchingMoney = (farm) =>
  Object.values(farm.transactions).every((transaction) => hasSource(farm, transaction)) &&
  Object.values(SOURCE_TABLES).every((table) =>
    Object.values(farm[table]).every((record) => isBooked(farm, table, record)),
  );

function hasMatchingHistory(farm) {
  const exitsOf = groupBy(Object.values(farm.sheepEvents).filter(isExit), ({ sheepId }) => sheepId);
  const activitiesOf = groupBy(Object.values(farm.activities), ({ cycleId }) => cycleId);
  return (
    Object.values(farm.sheep).every(({ id, status }) => {
      const [exit, secondExit] = exitsOf.get(id) ?? [];
      return !secondExit && status === statusAfter(exit);
    }) &&
    Object.values(farm.cycles).every(
      ({ id, yieldKg }) => yieldKg === sumYield(activitiesOf.get(id) ?? []),
    )
  );
}

// In order: the later checks follow references.
const CHECKS = {
  orphan: hasNoOrphan,
  duplicateTag: hasUniqueTags,
  wrongMoney: hasMatchingMoney,
  wrongHistory: hasMatchingHistory,
};

/** The first way in which well-formed records contradict each other, or undefined. */
export const findInconsistency = (farm) => Object.keys(CHECKS).find((name) => !CHECKS[name](farm));

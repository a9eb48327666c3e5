import fc from 'fast-check';
import { readDeletion } from '../../src/domain/farm/forms.js';
import { ACTIVITY_TYPES, CYCLE_STATUSES, EVENT_TYPES } from '../../src/domain/farm/vocabulary.js';
import { fillForm } from './farmBook.js';

const any = fc.constantFrom;
const day = any('2026-11-30', '2027-02-01', '2027-03-01', '2027-03-15', '2027-03-20');
const amount = any('', '500', '15 000', '100.000.000');
const tag = any('T-01', ' t-01', 'T-02', 'T -02', 'Ɛsɔ');

const TYPING = {
  plots: { name: any('Nord', 'Sud "2"\\'), areaHa: any('0,25', '3') },
  cycles: { crop: any('Riz ', 'Fonio'), status: any(...CYCLE_STATUSES), sowingDate: day },
  activities: {
    type: any(...ACTIVITY_TYPES, 'harvest', 'harvest'),
    isPlanned: fc.boolean(),
    date: day,
    costFcfa: amount,
    quantity: any('', '0,1', '1,125'),
  },
  sheep: { tag, sex: any('F', 'F', 'M'), notes: fc.string({ unit: 'binary' }) },
  sheepEvents: {
    type: any(...EVENT_TYPES, 'sale', 'sale'),
    date: day,
    amountFcfa: amount,
    weightKg: any('12,5'),
    notes: any('Vu'),
    newTag: tag,
  },
  transactions: { kind: any('income', 'expense'), amountFcfa: amount, date: day },
};

const PARENTS = { cycles: 'plots', activities: 'cycles', sheepEvents: 'sheep' };

export const farmStep = fc.oneof(
  ...Object.entries(TYPING).map(([table, fields]) =>
    fc.record({
      table: any(table),
      verb: any('add', 'add', 'add', 'edit', 'edit', 'delete'),
      pick: fc.noBias(fc.nat(1000)),
      typed: fc.record(fields),
    }),
  ),
);

/** The request that a step makes of a farm, or null if the screens would not offer it or would refuse it. */
export function toRequest(farm, { table, verb, pick, typed }, newId) {
  function choose(from) {
    const ids = Object.keys(farm[from])
      .filter((id) => !farm[from][id].sourceId)
      .sort();
    return ids[pick % ids.length];
  }
  const id = verb === 'add' ? newId : choose(table);
  const parentId = PARENTS[table] && choose(PARENTS[table]);
  if (!id || (PARENTS[table] && !parentId)) return null;
  const motherId = (pick % 3 === 0 && choose('sheep')) || '';
  const { request, problems } =
    verb === 'delete'
      ? readDeletion(farm, table, id, { ...typed })
      : fillForm(farm, table, id, { ...typed, parentId, motherId });
  return Object.keys(problems).length ? null : request;
}

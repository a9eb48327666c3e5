import { countRecords } from '../src/domain/farm/changes.js';
import { openForm } from '../src/domain/farm/forms.js';
import { deriveTransaction } from '../src/domain/farm/linkedTransactions.js';
import { EMPTY_FARM } from '../src/domain/farm/tables.js';
import { ACTIVITY_TYPES, CATEGORIES, CROPS, KINDS, SEXES } from '../src/domain/farm/vocabulary.js';
import { addDays } from '../src/utils/dates.js';
import { mapValues } from '../src/utils/lists.js';
import { createRandom } from '../src/utils/random.js';

const DAYS = 5 * 365;
const WORK = ACTIVITY_TYPES.filter((type) => type !== 'harvest');

/** A consistent farm of exactly `size` records over five years, about two thirds of them transactions. */
export function createSampleFarm(size, { seed = 1, today = '2027-01-01' } = {}) {
  const random = createRandom(seed);
  const upTo = (max) => 1 + Math.floor(random() * max);
  const pick = (items) => items[upTo(items.length) - 1];
  const anyDay = () => addDays(today, 1 - upTo(DAYS));
  const farm = mapValues(EMPTY_FARM, () => ({}));
  let createdAt = Date.parse(today);

  function add(table, fields, parent) {
    const id = Array.from({ length: 21 }, () => upTo(35).toString(36)).join('');
    createdAt -= 1;
    const { record } = openForm({
      farm,
      table,
      id,
      parentId: parent?.id,
      today: anyDay(),
      createdAt,
    });
    farm[table][id] = { ...record, ...fields };
    return farm[table][id];
  }

  function addWithMoney(table, fields, parent) {
    const record = add(table, fields, parent);
    const transaction = deriveTransaction(farm, table, record);
    record.transactionId = transaction.id;
    farm.transactions[transaction.id] = transaction;
  }

  const repeat = (count, make) =>
    Array.from({ length: Math.floor(count) }, (_, at) => make(at + 1));

  // About half of each hundred records, which leaves the rest to manual transactions.
  repeat(size / 100, (number) => {
    const plot = add('plots', { name: `Champ ${number}`, areaHa: upTo(12) / 4 });
    repeat(2, () => {
      const cycle = add('cycles', { crop: pick(CROPS) }, plot);
      repeat(7, () =>
        addWithMoney('activities', { type: pick(WORK), costFcfa: 500 * upTo(60) }, cycle),
      );
    });
    repeat(3, (rank) => {
      const sheep = add('sheep', { tag: `T-${number}-${rank}`, sex: pick(SEXES) });
      repeat(3, () => add('sheepEvents', { type: 'weighing', weightKg: 10 + upTo(50) / 2 }, sheep));
      addWithMoney('sheepEvents', { type: 'vaccination', amountFcfa: 100 * upTo(10) }, sheep);
    });
  });
  repeat(size - countRecords(farm), () => {
    const kind = pick(KINDS);
    add('transactions', {
      kind,
      category: pick(CATEGORIES[kind]),
      amountFcfa: 500 * upTo(200),
      label: 'Marché',
    });
  });
  return farm;
}

import fc from 'fast-check';
import { planDeletion, planSave } from '../../../src/domain/farm/changes.js';
import { buildLedger, openFilter } from '../../../src/domain/farm/ledger.js';
import { applyChanges, EMPTY_FARM } from '../../../src/domain/farm/tables.js';
import { parseBackup } from '../../../src/store/backup/backupText.js';
import { sumBy } from '../../../src/utils/lists.js';
import { openBook, TODAY } from '../../support/farmBook.js';
import { farmStep, toRequest } from '../../support/farmSteps.js';
import { sampleBackup } from '../../support/sampleBackup.js';

const all = Object.values;

const listOrphans = (farm) => [
  ...all(farm.cycles).filter(({ plotId }) => !farm.plots[plotId]),
  ...all(farm.activities).filter(({ cycleId }) => !farm.cycles[cycleId]),
  ...all(farm.sheep).filter(({ motherId }) => motherId && !farm.sheep[motherId]),
  ...all(farm.sheepEvents).filter(({ sheepId }) => !farm.sheep[sheepId]),
  ...all(farm.transactions).filter(
    ({ sourceId }) => sourceId && !farm.activities[sourceId] && !farm.sheepEvents[sourceId],
  ),
];

/** Worked out from the source records, without their linked transactions. */
const expectedNet = (farm) =>
  sumBy(all(farm.transactions), ({ source, kind, amountFcfa }) =>
    source !== 'manual' ? 0 : kind === 'income' ? amountFcfa : -amountFcfa,
  ) +
  sumBy(all(farm.sheepEvents), ({ type, amountFcfa }) => (type === 'sale' ? 1 : -1) * amountFcfa) -
  sumBy(all(farm.activities), ({ date, costFcfa }) => (date <= TODAY ? costFcfa : 0));

test('random adds, edits and deletions leave no orphan, duplicate active tag or wrong net', () => {
  const exercised = new Set();
  fc.assert(
    fc.property(fc.array(farmStep, { minLength: 80, maxLength: 120 }), (steps) => {
      let farm = EMPTY_FARM;
      steps.forEach((step, at) => {
        const request = toRequest(farm, step, `id${at}`);
        if (!request) return;
        exercised.add(`${step.verb} ${step.table}${request.newTag ? ' with a new tag' : ''}`);
        farm = applyChanges(farm, (request.record ? planSave : planDeletion)(farm, request));

        const tags = all(farm.sheep)
          .filter(({ status }) => status === 'active')
          .map(({ tag }) => tag.toUpperCase().replaceAll(' ', ''));
        expect(tags).toEqual([...new Set(tags)]);
        expect(listOrphans(farm)).toEqual([]);
        expect(buildLedger(all(farm.transactions), openFilter(TODAY), TODAY).net).toBe(
          expectedNet(farm),
        );
      });

      expect(parseBackup(sampleBackup({ farm })).slices.farm).toStrictEqual(farm);

      const book = openBook(farm);
      for (const table of ['plots', 'activities', 'sheep', 'sheepEvents']) {
        for (const id of Object.keys(farm[table])) expect(book.save(table, id)).toEqual({});
      }
      expect(book.farm).toStrictEqual(farm);
    }),
    { numRuns: 60 },
  );
  // Three verbs on six tables, and a sale undone both ways.
  expect(exercised.size).toBe(20);
});

import { planDeletion, planSave } from '../../src/domain/farm/changes.js';
import { openForm, readDeletion, readForm } from '../../src/domain/farm/forms.js';
import { applyChanges, EMPTY_FARM } from '../../src/domain/farm/tables.js';

export const TODAY = '2027-03-15';

/** Types into a record's form, and gives what readForm makes of it. */
export function fillForm(farm, table, id, { parentId, today = TODAY, ...typed } = {}) {
  const form = openForm({ farm, table, id, parentId, today, createdAt: 1 });
  return readForm(form, { ...form.values, ...typed });
}

/** A farm kept through its forms. `save` and `remove` give the problems, and change nothing if there are any. */
export function openBook(farm = EMPTY_FARM) {
  function commit(plan, { request, problems }) {
    if (!Object.keys(problems).length)
      book.farm = applyChanges(book.farm, plan(book.farm, request));
    return problems;
  }
  const book = {
    farm,
    save: (...args) => commit(planSave, fillForm(book.farm, ...args)),
    remove: (table, id, newTag = '') =>
      commit(planDeletion, readDeletion(book.farm, table, id, { newTag })),
    transactions: () => Object.values(book.farm.transactions),
  };
  return book;
}

/** A book with the plot `plot`, its rice `cycle`, and the `ewe` T-01. */
export function openSmallFarm() {
  const book = openBook();
  book.save('plots', 'plot', { name: 'Bas-fond', areaHa: '1' });
  book.save('cycles', 'cycle', { parentId: 'plot', crop: 'rice', sowingDate: '2027-01-10' });
  book.save('sheep', 'ewe', { tag: 'T-01', sex: 'F', birthDate: '2025-06-01' });
  return book;
}

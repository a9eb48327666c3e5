import fc from 'fast-check';
import { arrangeShelves, shouldOpenOnKept } from '../../../src/domain/library/shelves.js';

const item = (id, fields) => ({
  id,
  kind: 'media',
  type: 'pdf',
  theme: 'rice',
  status: 'not_downloaded',
  ...fields,
});
const idsOf = (items) => items.map(({ id }) => id);

test('shelves follow the themes, videos first, and leave out what cannot be opened', () => {
  const shelves = arrangeShelves([
    item('bees', { theme: 'beekeeping' }),
    item('sheet', { status: 'ready' }),
    item('film', { type: 'video', status: 'failed' }),
    item('radio', { type: 'podcast' }),
    item('course', { kind: 'module' }),
  ]);
  expect(shelves.map(({ id, items }) => [id, idsOf(items)])).toEqual([
    ['rice', ['film', 'sheet']],
    ['other', ['bees']],
    ['kept', ['film', 'sheet']],
  ]);
  expect(arrangeShelves([item('course', { kind: 'module' })])).toEqual([]);
});

test('every item is under exactly one theme', () => {
  const fields = fc.record({
    type: fc.constantFrom('pdf', 'video'),
    theme: fc.constantFrom('rice', 'cocoa', 'market_gardening', 'other', 'kept', undefined),
  });
  fc.assert(
    fc.property(fc.array(fields), (all) => {
      const items = all.map((some, index) => item(index, some));
      const shelved = arrangeShelves(items)
        .slice(0, -1)
        .flatMap((shelf) => idsOf(shelf.items));
      expect(shelved.sort((a, b) => a - b)).toEqual(idsOf(items));
    }),
  );
});

test('the Library opens on downloads only when offline with something to open', () => {
  const kept = [item('sheet', { isInstalled: true })];
  expect(shouldOpenOnKept(kept, false)).toBe(true);
  expect(shouldOpenOnKept(kept, true)).toBe(false);
  expect(shouldOpenOnKept([item('rice', { kind: 'module', isInstalled: true })], false)).toBe(
    false,
  );
});

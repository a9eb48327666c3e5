import { aTopic, clearDatabase, newMember, times } from './support/forum.js';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { beforeEach, test } from 'node:test';
import { Query, Timestamp } from 'firebase-admin/firestore';
import { addTopic } from '../../backend/models/posting.js';
import { FILTERS } from '../../backend/shared/forumLimits.js';

let member;
beforeEach(async () => {
  await clearDatabase();
  member = await newMember();
});

async function readAllPages(search) {
  const pages = [];
  let cursor;
  do {
    const page = await member.call('listTopics', { ...search, cursor });
    pages.push(page.topics.map(({ title }) => title));
    ({ cursor } = page);
  } while (cursor);
  return pages;
}

test('topics are listed newest first, by category and filter', async () => {
  const other = await newMember();
  const mine = await member.ask({ title: 'Mon riz' });
  const answered = await other.ask({ title: 'Sa brebis', category: 'livestock' });
  await other.ask({ title: 'Son cacao' });
  await member.reply(answered.id);
  await member.reply(mine.id, { body: 'Personne ?' });

  assert.deepEqual(await member.titles(), ['Son cacao', 'Sa brebis', 'Mon riz']);
  assert.deepEqual(await member.titles({ category: 'livestock' }), ['Sa brebis']);
  assert.deepEqual(await member.titles({ filter: 'mine' }), ['Mon riz']);
  assert.deepEqual(await member.titles({ filter: 'unanswered' }), ['Son cacao', 'Mon riz']);
  assert.deepEqual(await other.titles({ filter: 'mine', category: 'crops', query: 'cac' }), [
    'Son cacao',
  ]);
});

test('search forgives case, accents, plurals, word order and special letters', async () => {
  const queries = {
    'Récolte de la tomate': ['RECOLTE', 'tomates', ' tom  récol ?', 'récolte du tomate', 'cageot'],
    'Mɔlu ƒe ɖɔléle le Eʋe': ['molu', 'dolele', 'ƉƆLÉLE', 'eve', 'ewe', 'fe'],
    'Haɖaʋ kɩbaŋʋ ñɩnɩɣ': ['hadau', 'hadaou', 'kibanu', 'nini'],
  };
  for (const title of Object.keys(queries)) {
    await member.ask({ title, body: title.startsWith('R') ? 'Dix cageots.' : '?' });
  }
  for (const [title, typed] of Object.entries(queries)) {
    for (const query of typed) assert.deepEqual(await member.titles({ query }), [title], query);
  }
  assert.deepEqual(await member.titles({ query: 'récolte cacao' }), []);
});

test('pages neither skip nor repeat topics made in the same millisecond', async (t) => {
  const now = Timestamp.now();
  t.mock.method(Timestamp, 'now', () => now);
  await times(40, (at) => addTopic(member, aTopic({ title: `Sujet commun ${at}` })));
  for (const query of ['', 'sujet', 'sujet commun']) {
    const pages = await readAllPages({ query });
    assert.deepEqual(
      pages.map(({ length }) => length),
      [20, 20],
    );
    assert.equal(new Set(pages.flat()).size, 40);
  }
});

test('a search of several words goes on past a stretch with no match', async () => {
  await member.ask({ title: 'Maladie du riz' });
  await times(70, () => addTopic(member, aTopic({ title: 'Maladie du cacao' })));
  assert.deepEqual(await readAllPages({ query: 'maladie riz' }), [[], ['Maladie du riz']]);
});

test('every query has its index in the shipped file, which the emulator does not check', async (t) => {
  const { indexes } = JSON.parse(readFileSync('backend/config/firestore.indexes.json', 'utf8'));
  const { id } = await member.ask();
  const where = t.mock.method(Query.prototype, 'where').mock;
  const orderBy = t.mock.method(Query.prototype, 'orderBy').mock;
  const calls = [() => member.read(id)];
  for (const filter of FILTERS)
    for (const category of [null, 'crops'])
      for (const query of ['', 'riz']) calls.push(() => member.titles({ filter, category, query }));

  const needed = [];
  for (const call of calls) {
    where.resetCalls();
    orderBy.resetCalls();
    await call();
    const [field, direction] = orderBy.calls[0].arguments;
    const filters = where.calls.map(
      ({ arguments: [name, operator] }) =>
        `${name} ${operator === '==' ? 'ASCENDING' : 'CONTAINS'}`,
    );
    needed.push([...filters, `${field} ${direction.toUpperCase()}ENDING`].join());
  }
  const shipped = indexes.map(({ fields }) =>
    fields
      .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`)
      .join(),
  );
  assert.deepEqual(needed.sort(), shipped.sort());
});

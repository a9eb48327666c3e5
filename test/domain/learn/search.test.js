import fc from 'fast-check';
import { indexLessons, searchLessons } from '../../../src/domain/learn/search.js';
import { sampleLesson } from '../../support/sampleLessons.js';

const index = indexLessons([
  sampleLesson('water', {
    title: 'Gérer l’eau',
    sentences: ['Fermez la diguette.', 'Arrosez la pépinière.'],
  }),
  sampleLesson('nursery', {
    title: 'La pépinière',
    sentences: ['Trempez la semence.', 'Mettez l’urée hors de la pépinière.'],
  }),
  sampleLesson('draft', {
    sentences: [
      { text: 'Ƒã mɔlu ɖe agble me.', french: 'Semez le riz au champ.' },
      'Lɩm wɛ tɛtʋ taa.',
    ],
  }),
]);
const find = (query) => searchLessons(index, query)?.map(({ id }) => id);

test.each([
  ['  PEPINIERE ', ['nursery/c1', 'water/c1', 'nursery/c0']],
  ["l'uree", ['nursery/c1']],
  ['trempage', ['nursery/c0']],
  ['semences', ['nursery/c0']],
  ['diguete eau', ['water/c0']],
  ['fa molu', ['draft/c0']],
  ['mɔlu', ['draft/c0']],
  ['champ', ['draft/c0']],
  ['tetou', ['draft/c1']],
  ['cacao', []],
  ['.* (', undefined],
])('%j finds %j', (query, ids) => expect(find(query)).toEqual(ids));

test('another word never finds more', () =>
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (word) => {
      expect(find('pepiniere')).toEqual(expect.arrayContaining(find(`pepiniere ${word}`)));
    }),
  ));

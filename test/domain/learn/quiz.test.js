import fc from 'fast-check';
import { arrangeOptions } from '../../../src/domain/learn/quiz.js';
import { sampleLesson } from '../../support/sampleLessons.js';

const [question] = sampleLesson('a').quiz;
const order = (seed) => arrangeOptions(question, seed).map(({ id }) => id);

test('a seed always gives the same arrangement of the same options', () =>
  fc.assert(
    fc.property(fc.string(), (seed) => {
      expect(order(seed)).toEqual(order(seed));
      expect(order(seed).sort()).toEqual(['a', 'b', 'c']);
    }),
  ));

test('the right answer falls in each place about a third of the time', () => {
  const counts = [0, 0, 0];
  for (let seed = 0; seed < 3000; seed += 1) counts[order(seed).indexOf('b')] += 1;
  for (const count of counts) expect(Math.abs(count - 1000)).toBeLessThan(80);
});

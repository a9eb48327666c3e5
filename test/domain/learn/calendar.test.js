import { listTimelyLessons } from '../../../src/domain/learn/calendar.js';

const course = (topic, calendar) => ({
  topic,
  calendar: calendar.map((entry) => ({ ...entry, id: entry.lessonId })),
  lessons: calendar.map(({ lessonId }) => ({ id: lessonId })),
});
const COURSES = [
  course('rice', [
    { lessonId: 'seed', fromDay: -30, toDay: -1 },
    { lessonId: 'weeds', fromDay: 14, toDay: 33 },
  ]),
  course('cocoa', [
    { lessonId: 'pruning', month: 3 },
    { lessonId: 'shade', month: 4 },
  ]),
];
const suggest = (...cycles) =>
  listTimelyLessons(COURSES, cycles, '2027-03-15').map(({ lessonId }) => lessonId);

test.each([
  ['rice', '2027-03-16', 'planned', ['seed']],
  ['rice', '2027-03-02', 'growing', []],
  ['rice', '2027-03-01', 'growing', ['weeds']],
  ['rice', '2027-02-10', 'growing', ['weeds']],
  ['rice', '2027-02-09', 'growing', []],
  ['rice', '2027-03-01', 'harvested', []],
  ['cocoa', '2015-05-01', 'harvested', ['pruning']],
  ['cocoa', '2015-05-01', 'abandoned', []],
  ['maize', '2027-03-01', 'growing', []],
])('two cycles of %s sown on %s and %s suggest %j', (crop, sowingDate, status, lessons) => {
  const cycle = { crop, sowingDate, status };
  expect(suggest(cycle, cycle)).toEqual(lessons);
});

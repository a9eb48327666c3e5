/** @jest-environment node */
import { readFileSync } from 'node:fs';
import { parse } from 'yaml';
import { listTimelyLessons } from '../../../src/domain/learn/calendar.js';
import { addDays } from '../../../src/utils/dates.js';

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

describe('the rice course’s own calendar', () => {
  const { calendar } = parse(readFileSync('content/courses/rice/course.yaml', 'utf8'));
  const rice = course(
    'rice',
    calendar.map((entry) => ({ ...entry, lessonId: entry.id })),
  );
  const sowingDate = '2027-04-10';

  function remind(length, day, status = 'growing') {
    const expectedHarvestDate = length === null ? null : addDays(sowingDate, length);
    const cycle = { crop: 'rice', sowingDate, expectedHarvestDate, status };
    return listTimelyLessons([rice], [cycle], addDays(sowingDate, day)).map(
      ({ lessonId }) => lessonId,
    );
  }

  test.each([90, 100, 120, 130, 150])('counts back from the harvest of a %i-day crop', (length) => {
    const days = [12, length - 65, length - 30, length - 10, length, length + 3, length + 17];
    expect(days.flatMap((day) => remind(length, day))).toEqual([
      'emergence',
      'panicle',
      'flowering',
      'draining',
      'harvest',
      'drying',
      'accounts',
    ]);
  });

  test.each([90, 100, 150])('gives a %i-day crop every reminder, in order', (length) => {
    const season = Array.from({ length: 300 }, (_, at) => remind(length, at - 100)).flat();
    expect([...new Set(season)]).toEqual(calendar.map(({ id }) => id));
  });

  test.each([null, 0, 465])('takes an expected length of %s for 120 days', (length) => {
    expect(remind(length, 120)).toEqual(['harvest']);
  });

  test('turns to drying once the harvest is logged, then to the accounts, then stops', () => {
    expect([100, 140, 151].map((day) => remind(null, day, 'harvested'))).toEqual([
      ['drying'],
      ['accounts'],
      [],
    ]);
  });
});

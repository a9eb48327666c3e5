import path from 'node:path';
import { listFiles } from '../content/files.js';
import { checkLesson } from './checkLesson.js';
import { checkQuiz, scoreGuessing } from './checkQuiz.js';
import { checkCount } from './standards.js';

const SPRAYING =
  /pulvéris|(?<!\p{L})trait(?:e[rz]|ements?)(?!\p{L})|(?:pest|fong|insect|herb)icide/iu;

function* checkDays({ data: { calendar }, faultAt }, { calendarDays }) {
  let nextDay = calendarDays.min;
  for (const [index, { fromDay, toDay, month }] of calendar.entries()) {
    if (month || !(fromDay <= toDay)) {
      yield faultAt(['calendar', index], 'This entry needs a fromDay, a later toDay and no month.');
      return;
    }
    if (fromDay !== nextDay) {
      yield faultAt(['calendar', index], `To leave no gap or overlap, start on day ${nextDay}.`);
    }
    nextDay = toDay + 1;
  }
  if (nextDay !== calendarDays.max + 1) {
    yield faultAt(['calendar'], `The calendar must end on day ${calendarDays.max}.`);
  }
}

function* checkMonths({ data: { calendar }, faultAt }) {
  for (let month = 1; month <= 12; month += 1) {
    const { length } = calendar.filter((entry) => entry.month === month);
    if (length !== 1) yield faultAt(['calendar'], `Month ${month} needs one entry, not ${length}.`);
  }
}

function* checkNoCalendar({ data: { calendar }, faultAt }) {
  if (calendar.length > 0) yield faultAt(['calendar'], 'This course takes no calendar.');
}

const CALENDARS = { days: checkDays, months: checkMonths, none: checkNoCalendar };

export function* checkCourse(course, standards) {
  const { data, faultAt, topic } = course;
  const standard = standards.courses[topic];
  if (!standard) {
    yield faultAt(['topic'], `Add ${topic} to the courses in standards.yaml.`);
    return;
  }
  const lessonIds = data.modules.flatMap((entry) => entry.lessons);
  yield* checkCount(course, ['modules'], 'Modules', data.modules.length, { min: standard.modules });
  yield* checkCount(course, ['modules'], 'Lessons', lessonIds.length, { min: standard.lessons });

  const directory = path.join(path.dirname(course.file), 'lessons');
  for (const name of listFiles(directory)) {
    if (lessonIds.some((id) => name === `${id}.yaml`)) continue;
    yield {
      file: path.join(directory, name),
      message: 'No module of course.yaml lists this file.',
    };
  }

  yield* CALENDARS[standard.calendar](course, standards);
  for (const [index, { lesson, text }] of data.calendar.entries()) {
    const at = ['calendar', index];
    if (!lessonIds.includes(lesson)) yield faultAt(at, `This course has no lesson "${lesson}".`);
    if (SPRAYING.test(text))
      yield faultAt(at, 'A calendar sends the farmer to look, never to spray.');
  }

  for (const lesson of course.lessons) {
    yield* checkLesson(lesson, standards);
    yield* checkQuiz(lesson, standards);
  }
  const limit = standards.guessingPercent;
  for (const { habit, percent } of scoreGuessing(course).filter((s) => s.percent >= limit)) {
    const score = `Always picking the ${habit} option scores ${Math.round(percent)}%`;
    yield faultAt(['modules'], `${score}. It must be under ${limit}%.`);
  }
}

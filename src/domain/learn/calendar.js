import { daysBetween, fromDay } from '../../utils/dates.js';

// Cocoa goes on after a harvest and follows the months. Rice counts days from its sowing.
function isTimely(entry, cycle, today) {
  if (cycle.status === 'abandoned') return false;
  if (entry.month) return entry.month === fromDay(today).getMonth() + 1;
  const day = daysBetween(cycle.sowingDate, today);
  return cycle.status !== 'harvested' && day >= entry.fromDay && day <= entry.toDay;
}

/** The calendar entries that fit these crop cycles today, each once, with their lesson's title. */
export const listTimelyLessons = (courses, cycles, today) =>
  courses.flatMap(({ topic, calendar, lessons }) => {
    const ofCrop = cycles.filter(({ crop }) => crop === topic);
    return calendar
      .filter((entry) => ofCrop.some((cycle) => isTimely(entry, cycle, today)))
      .map(({ id, lessonId, line }) => {
        const { title, picture } = lessons.find((lesson) => lesson.id === lessonId);
        return { id: `${topic}/${id}`, lessonId, line, title, picture };
      });
  });

import { daysBetween, fromDay } from '../../utils/dates.js';

// The rice calendar is written for a 120-day crop. Varieties differ between young plants and the
// birth of the panicle, which comes 65 days before any harvest.
const RICE_DAYS = { youngPlants: 14, panicle: 55, harvest: 120, drying: 123 };
const BELIEVABLE_LENGTH = { min: 80, max: 180 };

function cycleLength({ sowingDate, expectedHarvestDate }) {
  const length = daysBetween(sowingDate, expectedHarvestDate ?? sowingDate);
  const isBelievable = length >= BELIEVABLE_LENGTH.min && length <= BELIEVABLE_LENGTH.max;
  return isBelievable ? length : RICE_DAYS.harvest;
}

/** The day on which the calendar's crop is at the stage that this one has reached. */
function calendarDay(cycle, today) {
  const { youngPlants, panicle, harvest } = RICE_DAYS;
  const day = daysBetween(cycle.sowingDate, today);
  const lead = harvest - cycleLength(cycle);
  const share = (day - youngPlants) / (panicle - lead - youngPlants);
  return day + Math.round(lead * Math.min(1, Math.max(0, share)));
}

// Cocoa goes on after a harvest and follows the months. Rice, once cut, is drying or in store.
function isTimely(entry, cycle, today) {
  if (cycle.status === 'abandoned') return false;
  if (entry.month) return entry.month === fromDay(today).getMonth() + 1;
  const earliest = cycle.status === 'harvested' ? RICE_DAYS.drying : -Infinity;
  const day = Math.max(earliest, calendarDay(cycle, today));
  return day >= entry.fromDay && day <= entry.toDay;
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
